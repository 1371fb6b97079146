import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

/**
 * The body of a regex class: soft hyphens, joiners, direction marks, fillers,
 * variation selectors, and the Arabic tatweel, which only stretches a word.
 */
export const INVISIBLE_CHARACTERS =
  '\u00ad\u034f\u061c\u0640\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff9-\ufffb';

// Tag characters are invisible too, but search needs them to tell flags apart.
const TAG_CHARACTERS = '\u{e0000}-\u{e0fff}';
const VISIBLE_CHARACTER_PATTERN = new RegExp(
  `[^\\s${INVISIBLE_CHARACTERS}${TAG_CHARACTERS}]`,
  'u',
);
// A word starts at its first character that is no digit or ASCII punctuation.
const NAME_WORD_PATTERN = new RegExp(
  `[^\\s\\d!-/:-@[-\`{-~${INVISIBLE_CHARACTERS}]\\S*`,
  'g',
);
const PREVIEW_LENGTH = 200;

export function isBlank(text) {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

export function hashText(text) {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** Shortens text to at most maxLength UTF-16 units, between graphemes. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (endIndex + grapheme.length > maxLength) {
      break;
    }
    endIndex += grapheme.length;
  }
  // A first grapheme longer than maxLength is cut between code points.
  return endIndex > 0
    ? text.slice(0, endIndex)
    : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the start of text as one line, short enough to lay out quickly. */
export function getPreview(text) {
  return truncateText(text.trim(), PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** Returns the first letters of the first and last words of name. */
export function getInitials(name) {
  const words = name.match(NAME_WORD_PATTERN) ?? ['#'];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => splitGraphemes(word).next().value.toUpperCase())
    .join('');
}
