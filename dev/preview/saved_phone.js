import {PACKAGES} from '../fakes';

const STORAGE_KEY = 'brim-preview';

const SAVED_FIELDS = [
  'isAccessibilityEnabled',
  'canDrawOverlays',
  'canReadContacts',
  'contactsDenialCount',
  'purchaseStatus',
];

/** Saves what survives a reboot, so that reloading the page acts as one. */
export function savePhone({state, storageRows, clock}) {
  const options = {
    ...Object.fromEntries(SAVED_FIELDS.map(name => [name, state[name]])),
    storageRows: Object.fromEntries(storageRows),
    clock: {isRealTime: true, bootCount: clock.getBootCount() + 1},
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(options));
}

/** Returns the options of the saved phone, or those of a fresh install. */
export function loadPhoneOptions() {
  return {
    foregroundApp: PACKAGES.brim,
    isAccessibilityEnabled: false,
    canDrawOverlays: false,
    isDarkMode: matchMedia('(prefers-color-scheme: dark)').matches,
    storeOutcome: 'prompt',
    clock: {isRealTime: true},
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}
