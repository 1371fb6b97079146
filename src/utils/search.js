import {createSearchIndex} from './search_index';
import {isBlank} from './text';
import {foldText} from './text_folding';

/** Folds text and drops hyphens and apostrophes, so that wifi finds Wi-Fi. */
const normalizeText = text => foldText(text).replace(/['-]/g, '');

const splitWords = text => text.match(/\S+/g) ?? [];

/**
 * Returns {words, normalize}: a text matches when normalize(text) contains
 * every one of words. A blank query has no words, and a query of only hyphens
 * and apostrophes keeps them.
 */
export function parseQuery(query) {
  const words = splitWords(normalizeText(query));
  return words.length > 0 || isBlank(query)
    ? {words, normalize: normalizeText}
    : {words: splitWords(foldText(query)), normalize: foldText};
}

/** Whether text contains every word of query, for texts too few to index. */
export function matchesQuery(text, query) {
  const {words, normalize} = parseQuery(query);
  const normalizedText = words.length > 0 ? normalize(text) : '';
  return words.every(word => normalizedText.includes(word));
}

/** Returns a search over immutable arrays of immutable items with a text. */
export function createSearch(getText) {
  const index = createSearchIndex(item => normalizeText(getText(item)));

  return {
    /** Normalizes items ahead of the first keystroke. */
    indexItems: index.getEntries,
    releaseIndex: index.releaseEntries,

    /** Returns the items that contain every word of query, in any order. */
    filterItems(items, query) {
      const {words, normalize} = parseQuery(query);
      if (words.length === 0) {
        return items;
      }
      const texts =
        normalize === normalizeText
          ? index.getEntries(items)
          : items.map(item => normalize(getText(item)));
      const [firstWord, ...otherWords] = words;
      return items.filter(
        (_, itemIndex) =>
          texts[itemIndex].includes(firstWord) &&
          otherWords.every(word => texts[itemIndex].includes(word)),
      );
    },
  };
}
