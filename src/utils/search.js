const ASCII_PATTERN = /^[\t-~]*$/;

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks,
// zero-width and direction marks, and variation selectors. The vowel signs of
// Indic scripts are letters to their readers, so they stay.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u200b-\u200f]|[\u202a-\u202e]|[\ufe00-\ufe0f]/g;

// Characters that Unicode does not decompose into what people type for them.
const REPLACEMENTS = {
  Æ: 'AE',
  Đ: 'D',
  Ł: 'L',
  Œ: 'OE',
  Ø: 'O',
  ẞ: 'SS',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes case and accents. Upper case also unifies ß with ss and ς with σ. */
function normalizeSearchText(text) {
  if (ASCII_PATTERN.test(text)) {
    return text.toUpperCase();
  }
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character]);
}

/** Returns compute with its results cached for as long as their keys live. */
function memoizeByObject(compute) {
  const results = new WeakMap();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}

/**
 * Returns a search over immutable arrays of immutable items, which normalizes
 * getText(item) once per item.
 */
export function createSearch(getText) {
  const getSearchText = memoizeByObject(item =>
    normalizeSearchText(getText(item)),
  );
  const getSearchTexts = memoizeByObject(items => items.map(getSearchText));

  return {
    /** Normalizes items ahead of the first keystroke. */
    indexItems: getSearchTexts,

    /** Returns the items that contain every word of query, in any order. */
    filterItems(items, query) {
      const [firstWord, ...otherWords] =
        normalizeSearchText(query).match(/\S+/g) ?? [];
      if (firstWord === undefined) {
        return items;
      }
      const texts = getSearchTexts(items);
      return items.filter(
        (_, index) =>
          texts[index].includes(firstWord) &&
          otherWords.every(word => texts[index].includes(word)),
      );
    },
  };
}
