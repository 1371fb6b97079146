import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {GESTURES} from '../../src/stores/schemas/shortcuts';
import {FAKE_PRODUCT, FAKE_PURCHASE_TOKEN} from '../fakes/services/billing';

const MINUTE_MS = 60000;
const DEFAULT_TIME_MS = new Date(2027, 0, 1, 12).getTime();

export const buildNote = ({
  id,
  text,
  createdAt = DEFAULT_TIME_MS,
  ...fields
}) => ({
  id,
  text,
  pinned: false,
  createdAt,
  updatedAt: createdAt,
  ...fields,
});

export const buildClip = ({
  id,
  text,
  capturedAt = DEFAULT_TIME_MS,
  ...fields
}) => ({
  id,
  text,
  hash: bytesToHex(sha256(utf8ToBytes(text))),
  pinned: false,
  isTruncated: false,
  sourcePackage: null,
  capturedAt,
  lastUsedAt: capturedAt,
  ...fields,
});

/** Returns "Note 1" to "Note <count>", oldest first. getFields(index) overrides. */
export const buildNotes = (count, getFields = () => ({})) =>
  Array.from({length: count}, (_, index) =>
    buildNote({
      id: `note-${index + 1}`,
      text: `Note ${index + 1}`,
      createdAt: DEFAULT_TIME_MS - (count - index) * MINUTE_MS,
      ...getFields(index),
    }),
  );

/** Returns "Clip 1" to "Clip <count>", oldest first. getFields(index) overrides. */
export const buildClips = (count, getFields = () => ({})) =>
  Array.from({length: count}, (_, index) =>
    buildClip({
      id: `clip-${index + 1}`,
      text: `Clip ${index + 1}`,
      capturedAt: DEFAULT_TIME_MS - (count - index) * MINUTE_MS,
      ...getFields(index),
    }),
  );

/** action is an action type, or an object with the type and further fields. */
export const buildAction = (id, action) => ({
  id,
  packageName: null,
  appLabel: null,
  contactLookupKey: null,
  contactName: null,
  contactNumber: null,
  contactMode: null,
  ...(typeof action === 'string' ? {type: action} : action),
});

export const buildLaunchAction = ({packageName, label}) => ({
  type: 'launch_app',
  packageName,
  appLabel: label,
});

export const buildContactAction = ({lookupKey, name, number}, contactMode) => ({
  type: 'contact',
  contactLookupKey: lookupKey,
  contactName: name,
  contactNumber: number,
  contactMode,
});

/**
 * Returns the actions, bindings and panelSlots collections. gestures maps a
 * gesture to an action of buildAction, and slots is an array of such actions.
 */
export function buildShortcuts({gestures = {}, slots = []}) {
  return {
    actions: [
      ...Object.entries(gestures).map(([gesture, action]) =>
        buildAction(`action-${gesture}`, action),
      ),
      ...slots.map((action, index) => buildAction(`action-${index}`, action)),
    ],
    bindings: GESTURES.map(gesture => ({
      id: gesture,
      gesture,
      actionId: gesture in gestures ? `action-${gesture}` : null,
    })),
    panelSlots: slots.map((_, index) => ({
      id: `slot-${index}`,
      position: index,
      actionId: `action-${index}`,
    })),
  };
}

/** It lapses on the next query unless the phone's purchaseStatus agrees. */
export const PREMIUM_ENTITLEMENT = {
  premium: true,
  productId: FAKE_PRODUCT.productId,
  purchaseToken: FAKE_PURCHASE_TOKEN,
  verifiedAt: DEFAULT_TIME_MS,
};
