import {getEnv} from 'mobx-state-tree';
import {findCurrentNumber} from '../utils/contact_numbers';
import {CONTACT_OUTCOMES} from '../utils/service_outcomes';
import {CONTACT_MODES} from './schemas/shortcuts';

/** How a contact action compares with the address book. */
const LOOKUP_STATUSES = {
  found: 'found',
  numberUnclear: 'number_unclear',
  deleted: 'deleted',
  unreadable: 'unreadable',
};

/**
 * Resolves with {status, action}, where action has the contact's current name
 * and number. They are also stored, for labels and for use without access.
 */
async function lookUpAction(root, action) {
  const {contacts, logFailure} = getEnv(root);
  if (!root.system.permissions.canReadContacts) {
    return {status: LOOKUP_STATUSES.unreadable, action};
  }
  let contact;
  try {
    contact = await contacts.getContact(action.contactLookupKey);
  } catch (error) {
    logFailure('getContact', error);
    return {status: LOOKUP_STATUSES.unreadable, action};
  }
  if (contact === null) {
    return {status: LOOKUP_STATUSES.deleted, action};
  }
  const entry = findCurrentNumber(contact.numbers, action);
  const changes = {
    contactLookupKey: contact.lookupKey,
    contactName: contact.name || action.contactName,
    contactNumber: entry?.number ?? action.contactNumber,
    contactNumberLabel: entry?.numberLabel ?? action.contactNumberLabel,
  };
  if (Object.keys(changes).some(key => changes[key] !== action[key])) {
    root.shortcuts.updateAction(action.id, changes);
  }
  return {
    status: entry ? LOOKUP_STATUSES.found : LOOKUP_STATUSES.numberUnclear,
    action: {...action, ...changes},
  };
}

/** Returns {mode, explanation}. explanation is set when a fallback is opened. */
function planOpening(status, {contactMode, contactName}) {
  const isView = contactMode === CONTACT_MODES.view;
  const numberMode = isView ? CONTACT_MODES.call : contactMode;
  if (status === LOOKUP_STATUSES.deleted) {
    return {
      mode: numberMode,
      explanation: `${contactName} is no longer in your contacts. This is the number you saved.`,
    };
  }
  if (status === LOOKUP_STATUSES.unreadable && isView) {
    return {
      mode: numberMode,
      explanation:
        'Brim can’t see your contacts. This is the number you saved.',
    };
  }
  if (status === LOOKUP_STATUSES.numberUnclear && !isView) {
    return {
      mode: CONTACT_MODES.view,
      explanation: `The number you saved for ${contactName} has changed. Here is the contact.`,
    };
  }
  return {mode: contactMode};
}

/** Runs a contact action, and resolves with an error message or null. */
export async function openContact(root, storedAction) {
  const {status, action} = await lookUpAction(root, storedAction);
  const {mode, explanation} = planOpening(status, action);
  const outcome = await getEnv(root).contacts.openContact({
    mode,
    number: action.contactNumber,
    lookupKey: action.contactLookupKey,
  });
  if (outcome !== CONTACT_OUTCOMES.opened) {
    return `Couldn’t open ${action.contactName}`;
  }
  if (explanation) {
    // A React toast would be drawn in Brim's window, which the other app covers.
    getEnv(root).overlay.showToast(explanation);
  }
  return null;
}

/** Updates the name and number of every contact action. It never rejects. */
export async function refreshContactActions(root) {
  const contactActions = root.shortcuts.actions.records.filter(
    action => action.type === 'contact',
  );
  await Promise.all(contactActions.map(action => lookUpAction(root, action)));
}
