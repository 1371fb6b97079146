/** One entry per number, as the contacts service lists them. */
export const SAMPLE_CONTACTS = [
  ['ana', 'Ana Kowalski', '+1 202 555 0114', 'Mobile'],
  ['ana', 'Ana Kowalski', '+1 202 555 0187', 'Work'],
  ['ben', 'Ben Okafor', '+44 7700 900123', 'Mobile'],
  ['chloe', 'Chloé Martin', '+33 6 39 98 12 34', 'Mobile'],
  ['dad', 'Dad', '(202) 555-0139', 'Home'],
  ['dentist', 'Harbour Dental', '+1 202 555 0162', 'Work'],
  ['mei', 'Mei Tanaka', '+1 202 555 0175', 'Mobile'],
  ['voicemail', 'Voicemail', '*86#', 'Other'],
].map(([lookupKey, name, number, numberLabel]) => ({
  lookupKey,
  name,
  number,
  numberLabel,
}));

export const buildContacts = count =>
  Array.from({length: count}, (_, index) => ({
    lookupKey: `contact-${index + 1}`,
    name: `${SAMPLE_CONTACTS[index % SAMPLE_CONTACTS.length].name} ${index + 1}`,
    number: `+1 555 ${String(index + 1).padStart(7, '0')}`,
    numberLabel: 'Mobile',
  }));
