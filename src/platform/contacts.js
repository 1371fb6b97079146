import {NativeModules, PermissionsAndroid} from 'react-native';

export function createContactsService() {
  const {BrimContacts} = NativeModules;
  return {
    async requestPermission() {
      const result = await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
      );
      return result === PermissionsAndroid.RESULTS.GRANTED;
    },
    listContacts: () => BrimContacts.listContacts(),
    getContact: lookupKey => BrimContacts.getContact(lookupKey),
    openContact: contact => BrimContacts.openContact(contact),
  };
}
