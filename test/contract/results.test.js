// The stores are tested against the fakes, so each object that Kotlin sends to
// JavaScript must have the keys of the fakes' object.
import {createFakeServices, createPhone, PACKAGES} from '../../dev/fakes';
import {BRIM_IN_FRONT} from '../support';
import {kotlinFiles, listMatches} from './android_sources';

// A mapOf call, whose values can hold two further levels of parentheses.
const MAP_PATTERN = /\bmapOf\(((?:[^()]|\((?:[^()]|\([^()]*\))*\))*)\)/g;

const formatKeys = keys => [...keys].sort().join(', ');

// adapters.test.js compares the constants of ConfigModule.
function listKotlinKeyLists() {
  return kotlinFiles
    .filter(file => file.name !== 'ConfigModule')
    .flatMap(file => listMatches(file.text, MAP_PATTERN))
    .map(entries => formatKeys(listMatches(entries, /"(\w+)" to /g)))
    .filter(keyList => keyList !== '');
}

/** Returns the keys of each object in value, nested ones included. */
function listKeyLists(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  const nestedLists = Object.values(value).flatMap(listKeyLists);
  return Array.isArray(value)
    ? nestedLists
    : [formatKeys(Object.keys(value)), ...nestedLists];
}

// A new mapOf in Kotlin needs a call here that returns the fakes' counterpart.
async function collectFakeResults() {
  const phone = createPhone({...BRIM_IN_FRONT, canReadContacts: true});
  const {apps, billing, clipboard, contacts, display, documents, permissions} =
    createFakeServices(phone);
  const copies = [];
  clipboard.setCaptureEnabled(true);
  clipboard.addCopyListener(copy => copies.push(copy));
  phone.copyText('abc');
  return [
    await apps.getApp(PACKAGES.calculator),
    await apps.listApps(),
    await billing.getProduct(),
    await billing.restore(),
    await billing.buy(),
    await clipboard.getClipDescription(),
    await contacts.getContact(phone.state.contacts[0].lookupKey),
    await contacts.listContacts(),
    await display.getState(),
    await documents.saveDocument({name: 'notes.json', text: '{}'}),
    await permissions.getStatus(),
    copies,
  ];
}

it('returns objects with the same keys from Kotlin and from the fakes', async () => {
  const fakeKeyLists = listKeyLists(await collectFakeResults());

  expect(new Set(fakeKeyLists)).toEqual(new Set(listKotlinKeyLists()));
});
