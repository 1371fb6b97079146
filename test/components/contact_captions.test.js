import {getContactCaption} from '../../src/components/panel/contact_captions';

/** Returns the captions of a panel of contacts, each [lookupKey, name]. */
function getCaptions(...contacts) {
  const slots = contacts.map(([contactLookupKey, contactName]) => ({
    action: {contactLookupKey, contactName},
  }));
  return slots.map(({action}) => getContactCaption(action, slots));
}

it.each([
  ['Ana Kowalski', 'Ana'],
  ['  Chloé\u00a0Martin ', 'Chloé'],
  ['Jean-Luc Moreau', 'Jean-Luc'],
  ['محمد علي', 'محمد'],
  ['田中太郎', '田中太郎'],
  ['Dad', 'Dad'],
])('shortens %p to %p', (name, expectedCaption) => {
  expect(getCaptions(['key', name])).toEqual([expectedCaption]);
});

it.each([
  'Dr. Okafor',
  'Kowalski, Ana',
  'J Smith',
  '+1 202 555 0114',
  '❤️ Mum',
  '🏠 Home',
])('shows all of %p, which does not start with a first name', name => {
  expect(getCaptions(['key', name])).toEqual([name]);
});

it('shows full names only for contacts who share a first name', () => {
  expect(
    getCaptions(['1', 'Ana Kowalski'], ['2', 'ana silva'], ['3', 'Ben Okafor']),
  ).toEqual(['Ana Kowalski', 'ana silva', 'Ben']);
});

it('shows the first name of one contact in two slots', () => {
  expect(getCaptions(['1', 'Ana Kowalski'], ['1', 'Ana Kowalski'])).toEqual([
    'Ana',
    'Ana',
  ]);
});

it('has no caption for an action without a contact', () => {
  expect(getCaptions([null, null], ['1', 'Ana Kowalski'])).toEqual([
    null,
    'Ana',
  ]);
});
