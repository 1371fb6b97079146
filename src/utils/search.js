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
export function normalizeSearchText(text) {
  if (ASCII_PATTERN.test(text)) {
    return text.toUpperCase();
  }
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character]);
}

/**
 * Returns a search over immutable items that normalizes getText(item) once per
 * item.
 */
export function createSearch(getText) {
  const normalizedTexts = new WeakMap();

  function indexItem(item) {
    const text = normalizeSearchText(getText(item));
    normalizedTexts.set(item, text);
    return text;
  }

  function filterByWord(items, word) {
    return items.filter(item =>
      (normalizedTexts.get(item) ?? indexItem(item)).includes(word),
    );
  }

  return {
    /** Normalizes items ahead of the first keystroke. */
    indexItems(items) {
      items.filter(item => !normalizedTexts.has(item)).forEach(indexItem);
    },

    /** Returns the items that contain every word of query, in any order. */
    filterItems(items, query) {
      const words = normalizeSearchText(query).match(/\S+/g) ?? [];
      return words.reduce(filterByWord, items);
    },
  };
}
