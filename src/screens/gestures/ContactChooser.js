import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import {observer} from 'mobx-react-lite';
import {memo, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {ChoiceRow} from '../../components/cells/row';
import {EmptyState, LoadingState} from '../../components/feedback/empty_state';
import {ContactAvatar} from '../../components/icons/contact_avatar';
import {Screen} from '../../components/layout/screen';
import {ChooserList} from '../../components/lists/chooser_list';
import {useStore} from '../../components/store_context';
import {CONTACT_LIST_STATUSES} from '../../stores/Contacts';
import {getOfferedNumber} from '../../utils/contact_numbers';
import {useIsSpaceLimited} from '../use_is_space_limited';
import {ContactModeSheet} from './contact_mode_sheet';
import {useActionTarget} from './use_action_target';

const getLookupKey = contact => contact.lookupKey;

function describeNumber({number, numberLabel}, otherCount) {
  // The isolate keeps the digit groups in order after a right-to-left label.
  return otherCount > 0
    ? `${numberLabel} \u2066${number}\u2069 and ${otherCount} more`
    : number;
}

const ContactRow = memo(function ContactRow({
  contact,
  offeredNumber,
  isSelected,
  onSelect,
}) {
  const {lookupKey, name, numbers} = contact;
  return (
    <ChoiceRow
      leading={<ContactAvatar name={name} lookupKey={lookupKey} size={40} />}
      title={name}
      subtitle={describeNumber(offeredNumber, numbers.length - 1)}
      isSelected={isSelected}
      onPress={() => onSelect({contact, offeredNumber})}
    />
  );
});

const ContactList = observer(function ContactList() {
  const {contacts} = useStore();
  const {currentAction, assignAction} = useActionTarget();
  // {contact, offeredNumber} while the sheet is open.
  const [selection, setSelection] = useState(null);

  function openSheet(newSelection) {
    Keyboard.dismiss();
    setSelection(newSelection);
  }

  function renderRow(contact, query) {
    const isAssigned = contact.lookupKey === currentAction?.contactLookupKey;
    const assignedAction = isAssigned ? currentAction : null;
    return (
      <ContactRow
        contact={contact}
        offeredNumber={getOfferedNumber(contact.numbers, query, assignedAction)}
        isSelected={isAssigned}
        onSelect={openSheet}
      />
    );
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
        store={contacts}
        searchItems={contacts.searchContacts}
        keyExtractor={getLookupKey}
        renderRow={renderRow}
      />
      {selection && (
        <ContactModeSheet
          {...selection}
          onChoose={assignAction}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
});

export const ContactChooserScreen = observer(function ContactChooserScreen() {
  const {contacts, system} = useStore();
  const isSpaceLimited = useIsSpaceLimited();
  const {status} = contacts;
  const {canReadContacts} = system.permissions;
  const {isActivityVisible} = system.display;

  useEffect(() => {
    contacts.loadContacts();
    return contacts.clearContacts;
  }, [contacts]);

  // The user may return from editing a contact, or from granting access.
  useEffect(() => {
    if (isActivityVisible) {
      contacts.refreshContacts();
    }
  }, [contacts, canReadContacts, isActivityVisible]);

  return (
    <Screen title={!isSpaceLimited && 'Choose a contact'}>
      {status === CONTACT_LIST_STATUSES.loading && <LoadingState />}
      {status === CONTACT_LIST_STATUSES.ready && <ContactList />}
      {status === CONTACT_LIST_STATUSES.denied && (
        <EmptyState
          icon={UserRound}
          tint="pink"
          title="Brim can’t see your contacts"
          message="Allow access to pick who this shortcut calls or messages. Only that name and number are saved, on this phone."
          action={{label: 'Settings', onPress: () => system.openAppSettings()}}
        />
      )}
      {status === CONTACT_LIST_STATUSES.failed && (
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
