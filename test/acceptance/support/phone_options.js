import {PACKAGES} from '../../../dev/fakes';
import {
  buildShortcuts,
  buildStorageRows,
  PREMIUM_ENTITLEMENT,
} from '../../../dev/sample_data';

/**
 * Returns the options of createPhone. By default Brim is in front, past
 * onboarding, with both permissions granted and the clock running.
 *
 * - isOnboarded: false stores no settings of its own, as on a fresh install.
 * - isPremium: owns the purchase and stores the entitlement.
 * - gestures, slots: the arguments of buildShortcuts.
 * - collections: the argument of buildStorageRows.
 * - storageRows: raw strings, which replace rows of the same key.
 * - Any other option is passed to createPhone.
 */
export function buildPhoneOptions({
  isOnboarded = true,
  isPremium = false,
  gestures,
  slots,
  collections = {},
  storageRows,
  clock,
  ...state
}) {
  const rows = buildStorageRows({
    ...(isPremium && {entitlement: PREMIUM_ENTITLEMENT}),
    ...collections,
    ...((gestures || slots) && buildShortcuts({gestures, slots})),
    ...(isOnboarded && {
      settings: {onboardingDone: true, ...collections.settings},
    }),
  });
  return {
    foregroundApp: PACKAGES.brim,
    purchaseStatus: isPremium ? 'purchased' : 'not_owned',
    storageRows: {...rows, ...storageRows},
    clock: {isRealTime: true, ...clock},
    ...state,
  };
}
