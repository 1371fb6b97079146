import {createNameRanker, MATCH_RANKS, normalizeName} from './name_search';
import {containsNumber, parsePhoneNumber} from './phone_numbers';
import {foldText} from './text_folding';

const NUMBER_PART_PATTERN = /^[\d()+*#,;./-]+$/;

/** Splits query into its words and the phone number that the rest spells. */
function parseContactQuery(query) {
  const parts = foldText(query).match(/\S+/g) ?? [];
  const numberParts = parts.filter(part => NUMBER_PART_PATTERN.test(part));
  return {
    nameQuery: parts.filter(part => !numberParts.includes(part)).join(' '),
    typedNumber:
      numberParts.length > 0 ? parsePhoneNumber(numberParts.join('')) : null,
  };
}

/** Returns the search entry of a {name, numbers} contact. */
export function normalizeContact({name, numbers}) {
  return {
    normalizedName: normalizeName(name),
    parsedNumbers: numbers.map(({number}) => parsePhoneNumber(number)),
  };
}

/**
 * Returns a function from a result of normalizeContact to one of MATCH_RANKS,
 * or to null. The digits of query can be in the name or in a number.
 */
export function createContactRanker(query) {
  const rankName = createNameRanker(query);
  const {nameQuery, typedNumber} = parseContactQuery(query);
  if (typedNumber === null) {
    return ({normalizedName}) => rankName(normalizedName);
  }
  const rankWithoutNumber = createNameRanker(nameQuery);
  const isTypedNumber = number => containsNumber(number, typedNumber);
  return ({normalizedName, parsedNumbers}) =>
    rankName(normalizedName) ??
    (parsedNumbers.some(isTypedNumber) &&
    rankWithoutNumber(normalizedName) !== null
      ? MATCH_RANKS.other
      : null);
}

/** Returns the numbers that query finds, or all when it finds none. */
export function filterNumbers(numbers, query) {
  const {typedNumber} = parseContactQuery(query);
  const matches = numbers.filter(
    ({number}) =>
      typedNumber && containsNumber(parsePhoneNumber(number), typedNumber),
  );
  return matches.length > 0 ? matches : numbers;
}
