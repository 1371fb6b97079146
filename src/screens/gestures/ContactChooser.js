import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {ChoiceRow} from '../../components/cells/row';
import {EmptyState, LoadingState} from '../../components/feedback/empty_state';
import {ContactAvatar} from '../../components/icons/contact_avatar';
import {Screen} from '../../components/layout/screen';
import {ChooserList} from '../../components/lists/chooser_list';
import {useStore} from '../../components/store_context';
import {ContactModeSheet} from './contact_mode_sheet';
import {useActionTarget} from './use_action_target';

function describeNumbers([{number}, ...otherNumbers]) {
  return otherNumbers.length > 0
    ? `${number} and ${otherNumbers.length} more`
    : number;
}

const ContactList = observer(function ContactList() {
  const {contacts} = useStore();
  const {currentAction, assignAction} = useActionTarget();
  const [query, setQuery] = useState('');
  const [selectedContact, setSelectedContact] = useState(null);

  function selectContact(contact) {
    Keyboard.dismiss();
    setSelectedContact(contact);
  }

  if (contacts.contacts.length === 0) {
    return (
      <EmptyState
        icon={UserRound}
        tint="pink"
        title="No contacts yet"
        message="Save someone with a phone number in your Contacts app, then look again."
        action={{label: 'Look again', onPress: () => contacts.loadContacts()}}
      />
    );
  }
  return (
    <>
      <ChooserList
        label="Search name or number"
        query={query}
        onChangeQuery={setQuery}
        onFocus={() => contacts.prepareSearch()}
        items={contacts.searchContacts(query)}
        keyExtractor={contact => contact.lookupKey}
        renderRow={contact => (
          <ChoiceRow
            leading={<ContactAvatar name={contact.name} size={40} />}
            title={contact.name}
            subtitle={describeNumbers(contact.numbers)}
            isSelected={contact.lookupKey === currentAction?.contactLookupKey}
            onPress={() => selectContact(contact)}
          />
        )}
      />
      {selectedContact && (
        <ContactModeSheet
          contact={selectedContact}
          onChoose={assignAction}
          onClose={() => setSelectedContact(null)}
        />
      )}
    </>
  );
});

export const ContactChooserScreen = observer(function ContactChooserScreen() {
  const {contacts, system} = useStore();
  const {status} = contacts;
  const wasGrantedInSettings =
    status === 'denied' && system.permissions.canReadContacts;

  useEffect(() => {
    contacts.loadContacts();
    return contacts.clearContacts;
  }, [contacts]);

  useEffect(() => {
    if (wasGrantedInSettings) {
      contacts.loadContacts();
    }
  }, [contacts, wasGrantedInSettings]);

  return (
    <Screen title="Choose a contact">
      {status === 'loading' && <LoadingState />}
      {status === 'ready' && <ContactList />}
      {status === 'denied' && (
        <EmptyState
          icon={UserRound}
          tint="pink"
          title="Brim can’t see your contacts"
          message="Allow access to pick who this shortcut calls or messages. Only that name and number are saved, on this phone."
          action={{label: 'Settings', onPress: () => system.openAppSettings()}}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          tint="red"
          title="Couldn’t list your contacts"
          message="Android didn’t answer. Try again in a moment."
          action={{label: 'Retry', onPress: () => contacts.loadContacts()}}
        />
      )}
    </Screen>
  );
});
