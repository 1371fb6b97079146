import {foldText} from './text_folding';

// No country code of ITU-T E.164 is a prefix of another: those that are not
// listed here have three digits.
const INTERNATIONAL_PATTERN =
  /^(?:\+|00)([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(.*)$/;

// What replaces the country code within the country, where that is not 0.
const TRUNK_PREFIXES = {1: '1', 7: '8', 36: '06', 370: '8', 375: '80'};

// North America and India store ten digits, and dial them also after 1 or 0.
const TEN_DIGIT_PATTERN = /^[2-9]\d{9}$/;

function parseNationalNumber(dialString) {
  const nationalForms = TEN_DIGIT_PATTERN.test(dialString)
    ? [`1${dialString}`, `0${dialString}`]
    : [];
  return {
    dialString,
    nationalForms,
    searchText: [dialString, ...nationalForms].join(' '),
  };
}

/**
 * Returns the ways to write number, without separators and pauses. An
 * international number has a + form, a 00 form and nationalForms; the country of
 * any other is unknown, so it has no + form.
 */
export function parsePhoneNumber(number) {
  const dialString = foldText(number)
    // +49 (0)171 shows the trunk prefix that an international call omits.
    .replace(/(\d)\s*\(0\)/, '$1')
    .replace(/[^\dA-Z+*#]/g, '');
  const match = dialString.match(INTERNATIONAL_PATTERN);
  if (match === null) {
    return parseNationalNumber(dialString);
  }
  const [, countryCode, nationalNumber] = match;
  const digits = countryCode + nationalNumber;
  const trunkForm = (TRUNK_PREFIXES[countryCode] ?? '0') + nationalNumber;
  return {
    dialString,
    plusForm: `+${digits}`,
    nationalForms: [trunkForm, nationalNumber, digits],
    searchText: `+${digits} 00${digits} ${trunkForm}`,
  };
}

/** Whether typed is a part of stored. Both are results of parsePhoneNumber. */
export function containsNumber(stored, typed) {
  return (
    stored.searchText.includes(typed.dialString) ||
    (typed.plusForm !== undefined &&
      stored.plusForm === undefined &&
      typed.nationalForms.some(form => stored.dialString.startsWith(form)))
  );
}

/** Whether two texts are forms of one phone number. */
export function isSameNumber(firstNumber, secondNumber) {
  const [first, second] = [firstNumber, secondNumber].map(parsePhoneNumber);
  return (
    (first.plusForm ?? first.dialString) ===
      (second.plusForm ?? second.dialString) ||
    first.nationalForms.includes(second.dialString) ||
    second.nationalForms.includes(first.dialString)
  );
}
