import fc from 'fast-check';
import {
  getInitials,
  getPreview,
  hashText,
  isBlank,
  truncateText,
} from '../../src/utils/text';
import {assertProperty} from '../support/properties';

describe('isBlank', () => {
  it.each([
    '',
    ' \t\r\n',
    '\u00a0\u3000',
    '\u200b\u200f\ufeff',
    '\u00ad\u2066\u2069\u061c',
    '\u3164\u2800\ufe0f',
    '\u0640\u0640',
    '\u{e0067}',
  ])('is true for %j', text => {
    expect(isBlank(text)).toBe(true);
  });

  it.each([' . ', '—', '😀', '❤️', 'ि', 'ש', '\ud83d'])(
    'is false for %j',
    text => {
      expect(isBlank(text)).toBe(false);
    },
  );
});

describe('hashText', () => {
  it('returns the SHA-256 of the UTF-8 bytes', () => {
    expect(hashText('é😀')).toBe(
      '1184d1f608158eea09d297565575892231550c403aaa913008d867a97cfd5c76',
    );
  });
});

describe('truncateText', () => {
  it('cuts one oversized grapheme between code points', () => {
    expect(truncateText('👨‍👩‍👧‍👦', 4)).toBe('👨\u200d');
  });

  it('returns the longest run of whole graphemes that fits', () => {
    const graphemeArbitrary = fc.constantFrom(
      'a',
      ' ',
      'ש',
      '語',
      'e\u0301',
      '\r\n',
      '😀',
      '👋🏽',
      '🇳🇿',
      '👨‍👩‍👧‍👦',
      '\ud83d',
    );

    assertProperty(
      fc.property(
        fc.array(graphemeArbitrary, {maxLength: 30, size: 'max'}),
        fc.integer({min: 11, max: 40}),
        (graphemes, maxLength) => {
          const prefixes = graphemes.map((_, index) =>
            graphemes.slice(0, index + 1).join(''),
          );
          const expectedText =
            prefixes.findLast(prefix => prefix.length <= maxLength) ?? '';

          expect(truncateText(graphemes.join(''), maxLength)).toBe(
            expectedText,
          );
        },
      ),
      300,
    );
  });

  it('returns a well-formed prefix within maxLength of any text', () => {
    assertProperty(
      fc.property(
        fc.string({unit: 'binary'}),
        fc.nat(12),
        (text, maxLength) => {
          const truncatedText = truncateText(text, maxLength);

          expect(truncatedText).toBe(
            text.slice(0, Math.min(truncatedText.length, maxLength)),
          );
          expect(truncatedText.isWellFormed()).toBe(true);
        },
      ),
      300,
    );
  });
});

describe('getPreview', () => {
  it('joins lines and collapses white space', () => {
    expect(getPreview('  one\r\n\r\n two\t ')).toBe('one two');
  });

  it('bounds a long text without splitting an emoji', () => {
    expect(getPreview(`x${'😀'.repeat(5000)}`)).toBe(`x${'😀'.repeat(99)}`);
  });
});

describe('getInitials', () => {
  it.each([
    ['Ana Maria Kowalski', 'AK'],
    ['  dad ', 'D'],
    ['e\u0301lodie (work)', 'E\u0301W'],
    ['田中', '田'],
    ['👩🏽‍⚕️ Lee', '👩🏽‍⚕️L'],
    ['+1 202 555 0114', '#'],
    ['\u202aAna \u200fLee\u202c', 'AL'],
    ['', '#'],
  ])('turns %j into %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
