import {
  findCurrentNumber,
  getOfferedNumber,
  removeDuplicateNumbers,
} from '../../src/utils/contact_numbers';

const MOBILE = {number: '+1 202 555 0114', numberLabel: 'Mobile'};
const WORK = {number: '+1 202 555 0187', numberLabel: 'Work'};
const NEW_WORK = {number: '+1 202 555 0199', numberLabel: 'Work'};
const HOME = {number: '+1 202 555 0100', numberLabel: 'Home'};
const RELABELED_WORK = {...WORK, numberLabel: 'Old office'};

const WORK_ACTION = {contactNumber: WORK.number, contactNumberLabel: 'Work'};

describe('removeDuplicateNumbers', () => {
  const countNumbers = numbers =>
    removeDuplicateNumbers(numbers.map(number => ({number}))).length;

  it.each([
    ['+49 171 3920042', '0171 3920042'],
    ['0049 171 3920042', '+49 (171) 392-0042'],
    ['(202) 555-0139', '1-202-555-0139'],
  ])('merges %s and %s', (...numbers) => {
    expect(countNumbers(numbers)).toBe(1);
  });

  it.each([
    ['*100#', '100'],
    ['+49 171 3920042', '+44 171 3920042'],
    ['555 0100', '555 0100,,12'],
    ['1-800-FLOWERS', '1-800-CONTACT'],
  ])('keeps %s and %s', (...numbers) => {
    expect(countNumbers(numbers)).toBe(2);
  });
});

describe('findCurrentNumber', () => {
  it.each([
    ['the unchanged number', [MOBILE, WORK], WORK],
    ['the new number with its label', [MOBILE, NEW_WORK], NEW_WORK],
    ['its label before its old number', [RELABELED_WORK, NEW_WORK], NEW_WORK],
    ['its number among two with its label', [NEW_WORK, WORK], WORK],
    [
      'its number under another label',
      [MOBILE, RELABELED_WORK],
      RELABELED_WORK,
    ],
    ['the only number', [MOBILE], MOBILE],
    [
      'a new number that two accounts list',
      [NEW_WORK, NEW_WORK, HOME],
      NEW_WORK,
    ],
    ['none of two other numbers', [MOBILE, HOME], undefined],
    [
      'none of two new ones with its label',
      [NEW_WORK, {...HOME, numberLabel: 'Work'}],
      undefined,
    ],
    ['none without numbers', [], undefined],
  ])('gives an action %s', (_, numbers, expectedEntry) => {
    expect(findCurrentNumber(numbers, WORK_ACTION)).toBe(expectedEntry);
  });

  it('finds the number of an action that has no label', () => {
    const action = {contactNumber: '(202) 555-0187', contactNumberLabel: null};

    expect(findCurrentNumber([MOBILE, WORK], action)).toBe(WORK);
  });
});

describe('getOfferedNumber', () => {
  it.each([
    ['the first number', 'ana', null, MOBILE],
    ['the number searched for', '555 0187', null, WORK],
    ['the assigned number', '', WORK_ACTION, WORK],
    ['the assigned one of two matches', '202', WORK_ACTION, WORK],
    ['a match before the assigned number', '0114', WORK_ACTION, MOBILE],
  ])('offers %s', (_, query, action, expectedEntry) => {
    expect(getOfferedNumber([MOBILE, WORK], query, action)).toBe(expectedEntry);
  });
});
