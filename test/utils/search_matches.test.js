import fc from 'fast-check';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {matchesQuery} from '../../src/utils/search';
import {findMatchRanges, getMatchExcerpt} from '../../src/utils/search_matches';
import {assertProperty} from '../support/properties';

const findMatches = (text, query) =>
  findMatchRanges(text, query).map(({start, end}) => text.slice(start, end));

// Graphemes that normalization lengthens, shortens, removes or leaves.
const textArbitrary = fc.string({
  unit: fc.constantFrom(
    ...['a', 'B', ' ', '-', '\r\n', 'ß', 'é', 'e\u0301', 'ﬁ', '𝐀', '\u00ad'],
    ...['한', 'ガ', 'क्षि', 'น้ำ', 'ـ', '٤', '👋🏽', '🇳🇿', '👨‍👩‍👧', '\ud83d'],
  ),
  maxLength: 300,
  size: 'max',
});

describe('findMatchRanges', () => {
  it.each([
    ['a part of a word', 'the boiler', 'OIL', ['oil']],
    ['every occurrence', 'oil, Oil', 'oil', ['oil', 'Oil']],
    ['each word', 'buy oat milk', 'milk buy', ['buy', 'milk']],
    ['overlapping words as one', 'passport', 'pass sport', ['passport']],
    ['a word after an expanded letter', 'Straße 12', '12', ['12']],
    ['an expanded letter', 'Straße', 'strass', ['Straß']],
    ['a letter with its accent', 'cafe\u0301 noir', 'cafe', ['cafe\u0301']],
    ['a hyphenated word', 'Guest Wi-Fi code', 'wifi', ['Wi-Fi']],
    ['a hyphen alone', 'a-b', '-', ['-']],
    ['a stretched word', 'هذا كتـــاب', 'كتاب', ['كتـــاب']],
    ['digits of another script', 'باب ٤٥', '45', ['٤٥']],
    ['a whole Hindi syllable', 'दुनिया', 'न', ['नि']],
    ['a whole Thai cluster', 'น้ำแข็ง', 'ข', ['ข็']],
    ['a whole Korean syllable', '안녕 한국', '하', ['한']],
    ['Chinese', '明天买牛奶', '牛奶', ['牛奶']],
    ['a whole emoji sequence', 'we 👨‍👩‍👧', '👩', ['👨‍👩‍👧']],
    ['nothing for a blank query', 'milk', ' ', []],
  ])('marks %s', (_, text, query, expectedMatches) => {
    expect(findMatches(text, query)).toEqual(expectedMatches);
  });

  it('marks exactly the word that any text surrounds', () => {
    assertProperty(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        expect(findMatches(`${before}Öl${after}`, 'ol')).toEqual(['Öl']);
      }),
    );
  });

  it('starts and ends every range between graphemes', () => {
    const queryArbitrary = fc.constantFrom('e', 's', 'क', 'น', '👩', '하', 'f');

    assertProperty(
      fc.property(textArbitrary, queryArbitrary, (text, query) => {
        let index = 0;
        const boundaries = [...splitGraphemes(text)].map(
          grapheme => (index += grapheme.length),
        );

        expect([0, ...boundaries]).toEqual(
          expect.arrayContaining(
            findMatchRanges(text, query).flatMap(Object.values),
          ),
        );
      }),
    );
  });

  it('marks something in any text that a part of it finds', () => {
    assertProperty(
      fc.property(fc.string({unit: 'binary'}), text => {
        const query = `x${text}`;

        expect(matchesQuery(`é ${query}`, query)).toBe(true);
        expect(findMatchRanges(`é ${query}`, query)[0].start).toBeLessThan(3);
      }),
    );
  });
});

describe('getMatchExcerpt', () => {
  const RECIPE =
    'Whisk the batter and let it rest for ten minutes, then heat a little oil in the pan';

  it('keeps the start of a text whose match is near it', () => {
    expect(getMatchExcerpt('Ask about\nthe boiler', 'oil')).toBe(
      'Ask about the boiler',
    );
  });

  it('starts at a word shortly before a later match', () => {
    expect(getMatchExcerpt(RECIPE, 'oil')).toBe(
      '…minutes, then heat a little oil in the pan',
    );
  });

  it('shows at most leadLength characters before the match', () => {
    expect(getMatchExcerpt(RECIPE, 'oil', 8)).toBe('…little oil in the pan');
  });

  it('shows the longest word of the query', () => {
    expect(getMatchExcerpt(RECIPE, 'a pan', 4)).toBe('…the pan');
  });

  it('cuts a text without spaces between graphemes', () => {
    expect(getMatchExcerpt(`${'🇳🇿'.repeat(50)}牛奶`, '牛奶', 6)).toBe(
      '…🇳🇿🇳🇿牛奶',
    );
  });

  it.each(['butter', ''])('is null for the query %j', query => {
    expect(getMatchExcerpt(RECIPE, query)).toBeNull();
  });

  it('shows the match near its start, after any text', () => {
    assertProperty(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        const excerpt = getMatchExcerpt(`${before}Öl${after}`, 'ol', 10);

        expect(excerpt.slice(0, 24)).toContain('Öl');
      }),
    );
  });
});
