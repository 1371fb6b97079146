export const AVATAR_FILLS = [
  '#F5A3C0',
  '#8FD3C7',
  '#FFC98A',
  '#A9C8FF',
  '#CDB8FF',
  '#B5E08F',
  '#F7DF7E',
  '#FFB0A3',
];

export const AVATAR_TEXT_COLOR = '#171C24';

const HASH_MODULUS = 65521;

/** Returns the entry of AVATAR_FILLS for a contact's lookupKey. */
export function getAvatarFill(lookupKey) {
  const hash = [...lookupKey].reduce(
    (sum, character) => (sum * 131 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return AVATAR_FILLS[hash % AVATAR_FILLS.length];
}
