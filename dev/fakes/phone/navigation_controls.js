import {DISMISS_REASONS} from '../../../src/utils/service_outcomes';
import {PACKAGES} from './packages';

export function createNavigationControls(phone) {
  function showLauncher() {
    phone.update({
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
      phone.update({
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
        phone.update({...backStack.at(-1), backStack: backStack.slice(0, -1)});
      }
    },

    dismissCard(reason) {
      if (phone.state.card !== null) {
        phone.update({card: null});
        phone.runtime.emit('cardDismiss', reason);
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
      phone.update({isShadeOpen: true, shadePage}),

    pressBack() {
      const {state, runtime} = phone;
      if (state.isLocked) {
        return;
      }
      if (state.isShadeOpen) {
        phone.update({isShadeOpen: false});
      } else if (state.card !== null) {
        runtime.emit('cardBack');
      } else if (state.dialog !== null) {
        dismissDialog();
      } else if (
        state.foregroundApp === PACKAGES.brim &&
        runtime.hasListener('backPress')
      ) {
        runtime.emit('backPress');
      } else {
        phone.leaveApp();
      }
    },

    lock: () => phone.update({isLocked: true, isShadeOpen: false, toast: null}),

    unlock: () => phone.update({isLocked: false}),

    rotate: (rotation = phone.state.rotation === 0 ? 90 : 0) =>
      phone.update({rotation}),
  };
}
