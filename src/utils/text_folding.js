// Every rule here maps one code point without regard to its neighbors, so the
// length of a folded text is the sum of the folded lengths of its parts.
// search_matches.js depends on that to map a match back to the original text.
import {INVISIBLE_CHARACTERS} from './text';

const ASCII_PATTERN = /^[\t-~]*$/;

// Marks that people omit when typing: Latin, Greek and Cyrillic accents, Hebrew
// points, Arabic vowel and Quranic marks, and the Devanagari nukta. The vowel
// and tone signs of Indic scripts and Thai distinguish words, so they stay.
const OPTIONAL_MARKS =
  '\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u093c';
const IGNORED_PATTERN = new RegExp(
  `[${OPTIONAL_MARKS}${INVISIBLE_CHARACTERS}]`,
  'g',
);

// Maps what people type to the variants that NFKD does not decompose into it.
const VARIANTS = {
  AE: 'Æ',
  D: 'ĐÐ',
  H: 'Ħ',
  L: 'Ł',
  O: 'Ø',
  OE: 'Œ',
  SS: 'ẞ',
  TH: 'Þ',
  "'": '‘’‚‛′ʹʻʼ\u05f3',
  '"': '“”„‟«»\u05f4',
  '-': '\u058a\u05be\u2010\u2012\u2013\u2014\u2015\u2043\u2212',
  // Arabic alef, kaf, heh and yeh, and their Persian and Urdu forms.
  '\u0627': '\u0671',
  '\u0643': '\u06a9\u06aa',
  '\u0647': '\u0629\u06be\u06c1\u06c3\u06d5',
  '\u064a': '\u0649\u06cc\u06d2',
  // Hebrew final letters.
  '\u05db': '\u05da',
  '\u05de': '\u05dd',
  '\u05e0': '\u05df',
  '\u05e4': '\u05e3',
  '\u05e6': '\u05e5',
  // Bengali khanda ta and Malayalam chillus, also typed as consonant + virama.
  '\u09a4\u09cd': '\u09ce',
  '\u0d23\u0d4d': '\u0d7a',
  '\u0d28\u0d4d': '\u0d7b',
  '\u0d30\u0d4d': '\u0d7c',
  '\u0d32\u0d4d': '\u0d7d',
  '\u0d33\u0d4d': '\u0d7e',
  '\u0d15\u0d4d': '\u0d7f',
};

// The digit zero of each script in the Basic Multilingual Plane.
const ZERO_CODES = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6,
  0x0c66, 0x0ce6, 0x0d66, 0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090,
  0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90, 0x1b50, 0x1bb0, 0x1c40,
  0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0,
];
const ASCII_ZERO_CODE = 0x30;
const FIRST_KATAKANA_CODE = 0x30a1;
const FIRST_HIRAGANA_CODE = 0x3041;
const KANA_COUNT = 86;

/** Returns [source, target] for count consecutive characters. */
const pairRanges = (sourceCode, targetCode, count) =>
  Array.from({length: count}, (_, offset) => [
    String.fromCharCode(sourceCode + offset),
    String.fromCharCode(targetCode + offset),
  ]);

const REPLACEMENTS = new Map([
  ...Object.entries(VARIANTS).flatMap(([typedText, variants]) =>
    [...variants].map(variant => [variant, typedText]),
  ),
  ...ZERO_CODES.flatMap(zeroCode => pairRanges(zeroCode, ASCII_ZERO_CODE, 10)),
  ...pairRanges(FIRST_KATAKANA_CODE, FIRST_HIRAGANA_CODE, KANA_COUNT),
]);
const REPLACED_PATTERN = new RegExp(
  `[${[...REPLACEMENTS.keys()].join('')}]`,
  'g',
);

export function isAscii(text) {
  return ASCII_PATTERN.test(text);
}

/**
 * Maps the spellings that people treat as one to the same upper-case text.
 * Upper case also unifies ß with ss and ς with σ.
 */
export function foldText(text) {
  if (isAscii(text)) {
    return text.toUpperCase();
  }
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS.get(character));
}
