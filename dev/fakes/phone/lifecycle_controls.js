import {DISMISS_REASONS} from '../../../src/utils/service_outcomes';
import {PACKAGES} from './packages';
import {createRuntime} from './runtime';

const RUNTIME_STATE = {
  requestedZone: null,
  requestedCapsule: null,
  card: null,
  toast: null,
  dialog: null,
  isCaptureEnabled: false,
};

const LAUNCHER_STATE = {
  foregroundApp: PACKAGES.launcher,
  intent: null,
  backStack: [],
};

export function createLifecycleControls(phone) {
  function replaceRuntime() {
    phone.runtime.stopRuntime();
    phone.runtime = createRuntime();
  }

  function getStateWithoutActivity() {
    const isInFront = phone.state.foregroundApp === PACKAGES.brim;
    return {hasActivity: false, dialog: null, ...(isInFront && LAUNCHER_STATE)};
  }

  function endProcess(patch) {
    replaceRuntime();
    phone.updateState({
      ...RUNTIME_STATE,
      ...getStateWithoutActivity(),
      isProcessRunning: false,
      processId: phone.state.processId + 1,
      ...patch,
    });
  }

  return {
    startRuntime() {
      replaceRuntime();
      phone.updateState({...RUNTIME_STATE, isProcessRunning: true});
      return phone.runtime;
    },

    /** Destroys the Activity and leaves the process running. */
    closeFromRecents() {
      phone.dismissCard(DISMISS_REASONS.systemAction);
      phone.updateState(getStateWithoutActivity());
    },

    /** An enabled accessibility service then starts a new process. */
    killProcess: () => endProcess(),

    forceStopApp: () => endProcess({isAccessibilityEnabled: false}),

    /** Ends on the launcher, unlocked, after downtimeMs. */
    rebootDevice(downtimeMs = 0) {
      phone.clock.advanceTime(downtimeMs);
      phone.clock.recordBoot();
      endProcess({
        ...LAUNCHER_STATE,
        isServiceCrashed: false,
        isLocked: false,
        isShadeOpen: false,
        torch: phone.state.torch === 'missing' ? 'missing' : 'off',
        clip: null,
      });
    },

    /** Clears storage and permissions. The Play purchase stays. */
    reinstallApp() {
      phone.storageRows.clear();
      endProcess({
        isAccessibilityEnabled: false,
        isServiceCrashed: false,
        canDrawOverlays: false,
        canReadContacts: false,
        contactsDenialCount: 0,
        hasUnsettledPurchase: false,
      });
    },

    /** Android kills a process that loses a runtime permission. */
    revokeContactsPermission: () => endProcess({canReadContacts: false}),
  };
}
