import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {createSearch} from '../utils/search';

const NUMBER_QUERY_PATTERN = /^[\d\s()+./-]*\d[\d\s()+./-]*$/;

const removeSeparators = number => number.replace(/[\s()./-]/g, '');

const contactSearch = createSearch(
  ({name, numbers}) =>
    `${name} ${numbers.map(({dialString}) => dialString).join(' ')}`,
);

/** Groups the rows of listContacts into {lookupKey, name, numbers}. */
function groupByContact(rows) {
  const contacts = new Map();
  for (const {lookupKey, name, number, numberLabel} of rows) {
    if (!contacts.has(lookupKey)) {
      contacts.set(lookupKey, {lookupKey, name: name || number, numbers: []});
    }
    const {numbers} = contacts.get(lookupKey);
    const dialString = removeSeparators(number);
    // Linked accounts list one number once each, in their own formats.
    if (!numbers.some(entry => entry.dialString === dialString)) {
      numbers.push({number, numberLabel, dialString});
    }
  }
  return [...contacts.values()];
}

export const ContactsStore = types
  .model('Contacts', {
    status: types.optional(
      types.enumeration(['loading', 'ready', 'denied', 'failed']),
      'loading',
    ),
  })
  .volatile(() => ({contacts: []}))
  .views(self => ({
    searchContacts(query) {
      const isNumber = NUMBER_QUERY_PATTERN.test(query);
      return contactSearch.filterItems(
        self.contacts,
        isNumber ? removeSeparators(query) : query,
      );
    },
  }))
  .actions(self => {
    const {contacts, logFailure} = getEnv(self);
    const {settings, system} = getRoot(self);
    let isChooserOpen = false;

    /** Shows the system dialog only the first time that access is needed. */
    async function obtainAccess() {
      if (system.permissions.canReadContacts) {
        return true;
      }
      if (settings.record.hasRequestedContacts) {
        return false;
      }
      const isGranted = await contacts.requestPermission();
      settings.setHasRequestedContacts(true);
      system.setPermissions({
        ...system.permissions,
        canReadContacts: isGranted,
      });
      return isGranted;
    }

    return {
      loadContacts: flow(function* () {
        isChooserOpen = true;
        self.status = 'loading';
        try {
          const hasAccess = yield obtainAccess();
          const rows = hasAccess ? yield contacts.listContacts() : [];
          if (isChooserOpen) {
            self.contacts = groupByContact(rows);
            self.status = hasAccess ? 'ready' : 'denied';
          }
        } catch (error) {
          logFailure('listContacts', error);
          self.status = 'failed';
        }
      }),

      prepareSearch() {
        contactSearch.indexItems(self.contacts);
      },

      /** The address book stays in memory only while the chooser is open. */
      clearContacts() {
        isChooserOpen = false;
        self.contacts = [];
        self.status = 'loading';
      },
    };
  });
