import {CONTACT_OUTCOMES} from '../../../src/utils/service_outcomes';
import {PACKAGES} from '../phone/packages';
import {isActivityResumed} from '../phone/selectors';
import {launchPackage, promptDialog} from './helpers';

const MAX_DENIAL_COUNT = 2;
const collator = new Intl.Collator('en');

export function createFakeContacts(phone, runtime) {
  function requireAccess() {
    if (!phone.state.canReadContacts) {
      throw new Error('READ_CONTACTS is not granted.');
    }
  }

  function viewContact(lookupKey) {
    const {canReadContacts, contacts} = phone.state;
    const isStored = contacts.some(contact => contact.lookupKey === lookupKey);
    if (!canReadContacts || !isStored) {
      return CONTACT_OUTCOMES.notFound;
    }
    launchPackage(phone, PACKAGES.contacts, {lookupKey});
    return CONTACT_OUTCOMES.opened;
  }

  return {
    async requestPermission() {
      const {state} = phone;
      const canShowDialog =
        isActivityResumed(state) &&
        state.contactsDenialCount < MAX_DENIAL_COUNT;
      if (state.canReadContacts || !canShowDialog) {
        return state.canReadContacts;
      }
      const answer =
        state.contactsDialogAnswer === 'prompt'
          ? await promptDialog(phone, runtime, 'contacts')
          : state.contactsDialogAnswer;
      phone.updateState({
        dialog: null,
        canReadContacts: answer === 'allow',
        contactsDenialCount:
          state.contactsDenialCount + (answer === 'deny' ? 1 : 0),
      });
      return answer === 'allow';
    },

    async listContacts() {
      requireAccess();
      return Array.from(phone.state.contacts, contact => ({...contact})).sort(
        (first, second) => collator.compare(first.name, second.name),
      );
    },

    async getContact(lookupKey) {
      requireAccess();
      const rows = phone.state.contacts.filter(
        row => row.lookupKey === lookupKey,
      );
      const numbers = rows.map(({number, numberLabel}) => ({
        number,
        numberLabel,
      }));
      return rows.length > 0 ? {lookupKey, name: rows[0].name, numbers} : null;
    },

    async openContact({mode, number, lookupKey}) {
      if (phone.state.failsLaunches) {
        return CONTACT_OUTCOMES.failed;
      }
      if (mode === 'view') {
        return viewContact(lookupKey);
      }
      const packageName = mode === 'call' ? PACKAGES.dialer : PACKAGES.messages;
      launchPackage(phone, packageName, {number});
      return CONTACT_OUTCOMES.opened;
    },
  };
}
