import {SAMPLE_APPS} from '../../sample_data/apps';
import {SAMPLE_CONTACTS} from '../../sample_data/contacts';
import {PACKAGES} from './packages';

/** Any field can be an option of createPhone or be set with phone.updateState. */
export const DEFAULT_STATE = {
  screenSize: 'phone', // A key of SCREEN_SIZES.
  cutoutShape: 'center_hole', // A key of CUTOUT_SHAPES.
  rotation: 0, // 0, 90 (cutout on the left) or 270.
  isDarkMode: false,
  isLocked: false,
  isShadeOpen: false,
  shadePage: 'notifications', // Or 'quick_settings'.
  isAirplaneMode: false,

  isAccessibilityEnabled: true,
  isServiceCrashed: false, // Enabled in Settings, but not connected.
  canDrawOverlays: true,
  isBatteryOptimized: true,
  canReadContacts: false,
  contactsDenialCount: 0,
  contactsDialogAnswer: 'prompt', // 'allow' or 'deny' answers without waiting.

  foregroundApp: PACKAGES.launcher,
  intent: null, // What foregroundApp was opened with, such as {number}.
  backStack: [],
  dialog: null, // 'contacts' or 'purchase'.
  hasActivity: false,
  isProcessRunning: false,
  processId: 1,

  apps: SAMPLE_APPS,
  contacts: SAMPLE_CONTACTS,
  hasBrowser: true,
  failsLaunches: false, // startActivity throws.
  blocksLaunches: false, // A launch from the background silently does nothing.
  screenshotCount: 0,
  torch: 'off', // 'on', 'off', 'busy' or 'missing'.
  media: {isPlaying: false, trackNumber: 1}, // null without a media session.
  clip: null, // {text, isSensitive, copiedAt}; text is null for an image.
  recordsClipTimestamps: true,
  failsClipboardReads: false,

  documentFile: null, // {name, bytes}: the last saved file, which the picker returns.
  documentStatus: 'completed', // Or 'cancelled', 'unavailable' or 'failed'.

  // Build settings.
  publisherContact: null,
  privacyPolicyUrl: null,

  purchaseStatus: 'not_owned', // 'pending' or 'purchased'.
  // Unless it is null, queries report this status instead of purchaseStatus.
  staleCacheStatus: null,
  hasUnsettledPurchase: false, // Kotlin's stored flag, for the query on unlock.
  // The status with which buy() resolves; 'prompt' waits for the purchase
  // dialog, and 'unavailable' also fails getProduct() and restore().
  storeOutcome: 'purchased',
  isStoreStalled: false, // Billing calls wait while this is true.

  // Each is a boolean for all keys, or an array of the affected keys.
  failsStorageReads: false,
  failsStorageWrites: false,
  stallsStorageReads: false, // Reads wait until their keys are released.

  // Requests of the running process; phone.windows has those that are drawn.
  requestedZone: null,
  requestedCapsule: null,
  card: null,
  toast: null,
  isCaptureEnabled: false,
};
