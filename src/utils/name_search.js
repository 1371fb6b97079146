import {isBlank} from './text';
import {foldText} from './text_folding';

/** The order of results in a chooser. */
export const MATCH_RANKS = {nameStart: 0, wordStart: 1, other: 2};

// ASCII, Latin-1, Arabic, Devanagari, general and CJK punctuation.
const PUNCTUATION =
  '!-/:-@[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u0964\u0965\u2010-\u205e\u3001-\u3003\u3008-\u3011\u30fb';
const PUNCTUATION_PATTERN = new RegExp(`[${PUNCTUATION}]`, 'g');
const SEPARATOR_PATTERN = new RegExp(`[\\s${PUNCTUATION}]+`);

/**
 * Returns the search entry of name: its words with nothing between them, and
 * with a space before each.
 */
export function normalizeName(name) {
  const words = foldText(name).split(SEPARATOR_PATTERN);
  return {
    name,
    joinedWords: words.join(''),
    spacedWords: ` ${words.join(' ')}`,
  };
}

/**
 * Returns a function from a result of normalizeName to one of MATCH_RANKS, or
 * to null unless the name contains every word of query. Punctuation counts only
 * in a query that has nothing else.
 */
export function createNameRanker(query) {
  const words = foldText(query).replace(PUNCTUATION_PATTERN, '').match(/\S+/g);
  if (words === null) {
    const symbols = isBlank(query) ? '' : query.trim();
    return ({name}) => (name.includes(symbols) ? MATCH_RANKS.nameStart : null);
  }
  const joinedQuery = words.join('');
  const wordStarts = normalizeName(query).spacedWords.match(/ \S+/g);
  const [firstWord, ...otherWords] = words;

  return ({joinedWords, spacedWords}) => {
    if (!joinedWords.includes(firstWord)) {
      return null;
    }
    if (joinedWords.startsWith(joinedQuery)) {
      return MATCH_RANKS.nameStart;
    }
    if (!otherWords.every(word => joinedWords.includes(word))) {
      return null;
    }
    return wordStarts.every(wordStart => spacedWords.includes(wordStart))
      ? MATCH_RANKS.wordStart
      : MATCH_RANKS.other;
  };
}

/**
 * Returns the items whose entry has a rank, best rank first and otherwise in
 * their order. entries[index] belongs to items[index].
 */
export function rankItems(items, entries, getRank) {
  const groups = Object.values(MATCH_RANKS).map(() => []);
  for (let index = 0; index < items.length; index += 1) {
    const rank = getRank(entries[index]);
    if (rank !== null) {
      groups[rank].push(items[index]);
    }
  }
  return [].concat(...groups);
}
