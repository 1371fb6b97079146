import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {parseQuery} from './search';
import {getPreview, truncateText} from './text';
import {isAscii} from './text_folding';

// About one line of a row at 320 dp, so a match shows within two lines.
const DEFAULT_LEAD_LENGTH = 30;

/** Sorts {start, end} ranges, and joins those that overlap or touch. */
function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

function findWordRanges(text, word) {
  const ranges = [];
  let start = text.indexOf(word);
  while (start !== -1) {
    ranges.push({start, end: start + word.length});
    start = text.indexOf(word, start + word.length);
  }
  return ranges;
}

/** Returns, for each index of normalize(text), the range of its grapheme in text. */
function listSourceRanges(text, normalize) {
  // Hermes normalizes through JNI, so each distinct grapheme is normalized once.
  const lengths = new Map();
  const sourceRanges = [];
  let start = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (!lengths.has(grapheme)) {
      lengths.set(grapheme, normalize(grapheme).length);
    }
    const range = {start, end: start + grapheme.length};
    for (let count = lengths.get(grapheme); count > 0; count -= 1) {
      sourceRanges.push(range);
    }
    start = range.end;
  }
  return sourceRanges;
}

/**
 * Returns the sorted, disjoint {start, end} ranges of text that match any word
 * of query. They hold whole graphemes, since a cut one is drawn incorrectly.
 */
export function findMatchRanges(text, query) {
  const {words, normalize} = parseQuery(query);
  if (words.length === 0) {
    return [];
  }
  const normalizedText = normalize(text);
  const ranges = words.flatMap(word => findWordRanges(normalizedText, word));
  const hasSameIndexes = normalizedText.length === text.length && isAscii(text);
  if (ranges.length === 0 || hasSameIndexes) {
    return mergeRanges(ranges);
  }
  const sourceRanges = listSourceRanges(text, normalize);
  return mergeRanges(
    ranges.map(({start, end}) => ({
      start: sourceRanges[start].start,
      end: sourceRanges[end - 1].end,
    })),
  );
}

/** Maps normalizedIndex to its index in text by bisection, which suits long texts. */
function findSourceIndex(text, normalizedIndex, normalize) {
  const middleIndex = Math.floor(text.length / 2);
  const splitsSurrogatePair = text.codePointAt(middleIndex - 1) > 0xffff;
  const head = text.slice(0, middleIndex + (splitsSurrogatePair ? 1 : 0));
  const tail = text.slice(head.length);
  if (head === '' || tail === '') {
    return 0;
  }
  const headLength = normalize(head).length;
  return normalizedIndex < headLength
    ? findSourceIndex(head, normalizedIndex, normalize)
    : head.length +
        findSourceIndex(tail, normalizedIndex - headLength, normalize);
}

/** Returns the first word start in [minIndex, matchIndex], or else a grapheme start. */
function findExcerptStart(text, minIndex, matchIndex) {
  const spaceOffset = text.slice(minIndex - 1, matchIndex).search(/\s/);
  if (spaceOffset !== -1) {
    return minIndex + spaceOffset;
  }
  const wordStart = text.lastIndexOf(' ', minIndex) + 1;
  return (
    wordStart + truncateText(text.slice(wordStart), minIndex - wordStart).length
  );
}

/**
 * Returns a preview of text that shows the longest word of query in it, after
 * about leadLength characters at most, or null when text has no word of query.
 */
export function getMatchExcerpt(text, query, leadLength = DEFAULT_LEAD_LENGTH) {
  const {words, normalize} = parseQuery(query);
  const normalizedText = words.length > 0 ? normalize(text) : '';
  const [longestWord] = words
    .filter(word => normalizedText.includes(word))
    .sort((left, right) => right.length - left.length);
  if (longestWord === undefined) {
    return null;
  }
  const normalizedIndex = normalizedText.indexOf(longestWord);
  const matchIndex = findSourceIndex(text, normalizedIndex, normalize);
  if (matchIndex <= leadLength) {
    return getPreview(text);
  }
  const start = findExcerptStart(text, matchIndex - leadLength, matchIndex);
  return `…${getPreview(text.slice(start))}`;
}
