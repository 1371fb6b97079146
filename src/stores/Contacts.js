import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {removeDuplicateNumbers} from '../utils/contact_numbers';
import {createContactRanker, normalizeContact} from '../utils/contact_search';
import {rankItems} from '../utils/name_search';
import {createSearchIndex} from '../utils/search_index';
import {isBlank} from '../utils/text';

export const CONTACT_LIST_STATUSES = {
  loading: 'loading',
  ready: 'ready',
  denied: 'denied',
  failed: 'failed',
};

/** Groups the rows of listContacts into {lookupKey, name, numbers}. */
function groupByContact(rows) {
  const contacts = new Map();
  for (const {lookupKey, name, number, numberLabel} of rows) {
    const contact = contacts.get(lookupKey);
    const entry = {number, numberLabel};
    if (contact) {
      contact.numbers = removeDuplicateNumbers([...contact.numbers, entry]);
    } else {
      contacts.set(lookupKey, {
        lookupKey,
        name: name || number,
        numbers: [entry],
      });
    }
  }
  return [...contacts.values()];
}

/** The address book, which stays in memory only while the chooser is open. */
export const ContactsStore = types
  .model('Contacts', {
    status: types.optional(
      types.enumeration(Object.values(CONTACT_LIST_STATUSES)),
      CONTACT_LIST_STATUSES.loading,
    ),
  })
  .volatile(() => ({
    contacts: [],
    searchIndex: createSearchIndex(normalizeContact),
  }))
  .views(self => ({
    searchContacts(query) {
      if (isBlank(query)) {
        return self.contacts;
      }
      const entries = self.searchIndex.getEntries(self.contacts);
      return rankItems(self.contacts, entries, createContactRanker(query));
    },
  }))
  .actions(self => {
    const {contacts, logFailure} = getEnv(self);
    const {system} = getRoot(self);
    // A result is discarded once a later read started or the chooser closed.
    let latestReadId = 0;

    /** Android decides whether its dialog shows: after two denials it does not. */
    async function requestAccess() {
      const canReadContacts = await contacts.requestPermission();
      system.setPermissions({...system.permissions, canReadContacts});
    }

    async function readContacts(canRequestAccess) {
      try {
        if (canRequestAccess && !system.permissions.canReadContacts) {
          await requestAccess();
        }
        if (!system.permissions.canReadContacts) {
          return {status: CONTACT_LIST_STATUSES.denied, rows: []};
        }
        const rows = await contacts.listContacts();
        return {status: CONTACT_LIST_STATUSES.ready, rows};
      } catch (error) {
        logFailure('listContacts', error);
        return {status: CONTACT_LIST_STATUSES.failed, rows: []};
      }
    }

    const updateContacts = flow(function* ({canRequestAccess}) {
      latestReadId += 1;
      const readId = latestReadId;
      const {status, rows} = yield readContacts(canRequestAccess);
      if (readId === latestReadId) {
        self.contacts = groupByContact(rows);
        self.status = status;
      }
    });

    return {
      /** Reads the address book, and requests access when it is missing. */
      loadContacts() {
        self.status = CONTACT_LIST_STATUSES.loading;
        return updateContacts({canRequestAccess: true});
      },

      /** Reads it again behind the shown list, unless a load is under way. */
      refreshContacts() {
        return self.status === CONTACT_LIST_STATUSES.loading
          ? Promise.resolve()
          : updateContacts({canRequestAccess: false});
      },

      clearContacts() {
        latestReadId += 1;
        self.contacts = [];
        self.status = CONTACT_LIST_STATUSES.loading;
      },

      prepareSearch() {
        self.searchIndex.getEntries(self.contacts);
      },

      releaseSearch() {
        self.searchIndex.releaseEntries();
      },
    };
  });
