import {DISMISS_REASONS} from '../../../src/utils/service_outcomes';
import {PACKAGES} from './packages';

export function createNavigationControls(phone) {
  function showLauncher() {
    phone.updateState({
      foregroundApp: PACKAGES.launcher,
      intent: null,
      backStack: [],
      isShadeOpen: false,
    });
  }

  function dismissDialog() {
    if (phone.state.dialog !== null) {
      phone.answerDialog(null);
    }
  }

  return {
    openApp(packageName, intent = null) {
      const {state} = phone;
      const backStack = [
        ...state.backStack,
        {foregroundApp: state.foregroundApp, intent: state.intent},
      ].filter(
        entry => ![packageName, PACKAGES.recents].includes(entry.foregroundApp),
      );
      phone.updateState({
        foregroundApp: packageName,
        intent,
        backStack,
        isShadeOpen: false,
      });
    },

    openBrim: () => phone.openApp(PACKAGES.brim),

    /** Returns to the app that opened the one in front. */
    leaveApp() {
      const {backStack} = phone.state;
      if (backStack.length === 0) {
        showLauncher();
      } else {
        phone.updateState({
          ...backStack.at(-1),
          backStack: backStack.slice(0, -1),
        });
      }
    },

    dismissCard(reason) {
      if (phone.state.card !== null) {
        phone.updateState({card: null});
        phone.runtime.emitEvent('cardDismiss', reason);
      }
    },

    pressHome() {
      if (!phone.state.isLocked) {
        phone.dismissCard(DISMISS_REASONS.systemAction);
        showLauncher();
        dismissDialog();
      }
    },

    /** A second press returns to the app that was in front. */
    pressRecents() {
      if (phone.state.foregroundApp === PACKAGES.recents) {
        phone.leaveApp();
      } else if (!phone.state.isLocked) {
        phone.dismissCard(DISMISS_REASONS.systemAction);
        phone.openApp(PACKAGES.recents);
        dismissDialog();
      }
    },

    openShade: (shadePage = 'notifications') =>
      phone.updateState({isShadeOpen: true, shadePage}),

    pressBack() {
      const {state, runtime} = phone;
      if (state.isLocked) {
        return;
      }
      if (state.isShadeOpen) {
        phone.updateState({isShadeOpen: false});
      } else if (state.card !== null) {
        runtime.emitEvent('cardBack');
      } else if (state.dialog !== null) {
        dismissDialog();
      } else if (
        state.foregroundApp === PACKAGES.brim &&
        runtime.hasListener('backPress')
      ) {
        runtime.emitEvent('backPress');
      } else {
        phone.leaveApp();
      }
    },

    lockScreen: () =>
      phone.updateState({isLocked: true, isShadeOpen: false, toast: null}),

    unlockScreen: () => phone.updateState({isLocked: false}),

    rotateScreen: (rotation = phone.state.rotation === 0 ? 90 : 0) =>
      phone.updateState({rotation}),
  };
}
