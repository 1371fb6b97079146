/** Texts that must be stored and copied exactly, as [description, text]. */
export const UNUSUAL_TEXTS = [
  ['emoji', 'Family 👨‍👩‍👧‍👦, flag 🇳🇿, wave 👋🏽'],
  ['right-to-left text', '\u200fשלום עולם، مرحبا بالعالم'],
  ['CRLF', 'first\r\nsecond\r\n\r\nthird'],
  ['inner spaces and tabs', 'one  two\t\u00a0three'],
  ['lone surrogates', 'high \ud83d, low \ude00'],
  ['quotes, backslashes and NUL', '"a" \\n \\ \u0000 {"version":2}'],
  ['one 5,000-character word', 'w'.repeat(5000)],
];
