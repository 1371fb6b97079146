const PALE_FILLS = [
  '#F5A3C0',
  '#8FD3C7',
  '#FFC98A',
  '#A9C8FF',
  '#CDB8FF',
  '#B5E08F',
  '#F7DF7E',
  '#FFB0A3',
];

// Used only by a panel with more people than PALE_FILLS.
const DEEP_FILLS = [
  '#E879C9',
  '#2DB5A3',
  '#F08A3C',
  '#5C9DF5',
  '#A584F7',
  '#68B544',
  '#C9A92C',
  '#F2706A',
];

export const AVATAR_FILLS = [...PALE_FILLS, ...DEEP_FILLS];

export const AVATAR_TEXT_COLOR = '#171C24';

const HASH_MODULUS = 65521;

/** Returns AVATAR_FILLS in the order in which lookupKey takes them. */
function listCandidateFills(lookupKey) {
  const hash = [...lookupKey].reduce(
    (sum, character) => (sum * 131 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  const index = hash % PALE_FILLS.length;
  return [
    ...PALE_FILLS.slice(index),
    ...PALE_FILLS.slice(0, index),
    ...DEEP_FILLS,
  ];
}

/**
 * Returns the entry of AVATAR_FILLS for a contact's lookupKey. The contacts of
 * panelLookupKeys get distinct fills, which do not depend on their order.
 */
export function getAvatarFill(lookupKey, panelLookupKeys) {
  if (!panelLookupKeys.includes(lookupKey)) {
    return listCandidateFills(lookupKey)[0];
  }
  const sortedKeys = [...new Set(panelLookupKeys)].sort();
  const usedFills = [];
  for (const key of sortedKeys.slice(0, sortedKeys.indexOf(lookupKey) + 1)) {
    usedFills.push(
      listCandidateFills(key).find(fill => !usedFills.includes(fill)),
    );
  }
  return usedFills.at(-1);
}
