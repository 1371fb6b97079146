import fc from 'fast-check';
import {isBlank} from '../../src/utils/text';
import {foldText} from '../../src/utils/text_folding';
import {assertProperty} from '../support/properties';

const BMP_CHARACTERS = Array.from({length: 0x10000}, (_, code) =>
  String.fromCharCode(code),
);
const listCharacters = pattern =>
  BMP_CHARACTERS.filter(character => pattern.test(character));

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.integer({min: 0, max: 0x30ff}).map(code => String.fromCharCode(code)),
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  ),
});

it('folds the digits of every script to 0 through 9', () => {
  const digits = listCharacters(/\p{Nd}/u);

  expect(foldText(digits.join(''))).toBe(
    '0123456789'.repeat(digits.length / 10),
  );
});

describe('the characters that Unicode declares ignorable', () => {
  const text = listCharacters(/(?!\p{Cn})\p{DI}/u).join('');

  it('fold to nothing', () => {
    expect(foldText(text)).toBe('');
  });

  it('are blank', () => {
    expect(isBlank(text)).toBe(true);
  });
});

it('gives a text the summed length of its folded parts', () => {
  assertProperty(
    fc.property(textArbitrary, textArbitrary, (head, tail) => {
      expect(foldText(head + tail)).toHaveLength(
        foldText(head).length + foldText(tail).length,
      );
    }),
    500,
  );
});

it('folds the composed and decomposed forms of a text alike', () => {
  assertProperty(
    fc.property(textArbitrary, text => {
      expect(foldText(text.normalize('NFC'))).toBe(
        foldText(text.normalize('NFD')),
      );
    }),
    500,
  );
});

it('leaves a folded character as it is', () => {
  const unstableCharacters = BMP_CHARACTERS.filter(
    character => foldText(foldText(character)) !== foldText(character),
  );

  expect(unstableCharacters).toEqual([]);
});
