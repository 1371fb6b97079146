// Rules for the numbers of one contact, an array of {number, numberLabel}.
import {filterNumbers} from './contact_search';
import {isSameNumber} from './phone_numbers';

/** Keeps the first form of each number. Every synced account lists its own. */
export function removeDuplicateNumbers(numbers) {
  return numbers.filter(({number}, index) =>
    numbers
      .slice(0, index)
      .every(earlier => !isSameNumber(earlier.number, number)),
  );
}

function findOnlyNumber(numbers) {
  const distinctNumbers = removeDuplicateNumbers(numbers);
  return distinctNumbers.length === 1 ? distinctNumbers[0] : undefined;
}

/**
 * Returns the one of numbers that a contact action means today, or undefined
 * when that is unclear. Actions stored by 1.0.0 have no contactNumberLabel.
 */
export function findCurrentNumber(
  numbers,
  {contactNumber, contactNumberLabel},
) {
  const isStoredNumber = ({number}) => isSameNumber(number, contactNumber);
  const labeledNumbers = numbers.filter(
    ({numberLabel}) => numberLabel === contactNumberLabel,
  );
  return (
    labeledNumbers.find(isStoredNumber) ??
    findOnlyNumber(labeledNumbers) ??
    numbers.find(isStoredNumber) ??
    findOnlyNumber(numbers)
  );
}

/**
 * Returns the number that the chooser offers first: one that query finds, and
 * among those the one of assignedAction, which is null for other contacts.
 */
export function getOfferedNumber(numbers, query, assignedAction) {
  const candidates = filterNumbers(numbers, query);
  const assignedNumber =
    assignedAction && findCurrentNumber(numbers, assignedAction);
  return candidates.includes(assignedNumber) ? assignedNumber : candidates[0];
}
