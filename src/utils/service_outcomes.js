// The ids that the Kotlin modules report. test/contract/ids.test.js compares them.

/** The values of overlay.addCardDismissListener. */
export const DISMISS_REASONS = {
  lock: 'lock',
  systemAction: 'system_action',
  blocked: 'blocked',
  failed: 'failed',
};

/** The results of apps.launchApp. */
export const LAUNCH_OUTCOMES = {
  launched: 'launched',
  notFound: 'not_found',
  failed: 'failed',
};

/** The results of contacts.openContact. */
export const CONTACT_OUTCOMES = {
  opened: 'opened',
  notFound: 'not_found',
  failed: 'failed',
};

/** The results of device.toggleFlashlight. */
export const FLASHLIGHT_OUTCOMES = {
  on: 'on',
  off: 'off',
  busy: 'busy',
  missing: 'missing',
};

/** The status of a result of the billing service. */
export const PURCHASE_STATUSES = {
  purchased: 'purchased',
  pending: 'pending',
  notOwned: 'not_owned',
  cancelled: 'cancelled',
  refused: 'refused',
  unavailable: 'unavailable',
};
