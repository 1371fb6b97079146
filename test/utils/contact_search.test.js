import fc from 'fast-check';
import {
  createContactRanker,
  normalizeContact,
} from '../../src/utils/contact_search';
import {MATCH_RANKS} from '../../src/utils/name_search';
import {assertProperty} from '../support/properties';

const getRank = (number, query, name = 'Ana') =>
  createContactRanker(query)(normalizeContact({name, numbers: [{number}]}));

it.each([
  ['+49 171 3920042', '0171 392'],
  ['+49 171 3920042', '0049 171 392'],
  ['+49 171 3920042', '0042'],
  ['+49 (0)171 3920042', '+49171392'],
  ['0171 3920042', '+49 171 392'],
  ['0171 3920042', '0049171392'],
  ['0049 171 3920042', '+49 171'],
  ['0049 171 3920042', '0171/392'],
  ['(202) 555-0139', '+1 202 555'],
  ['1-202-555-0139', '+1 202 555'],
  ['(202) 555-0139', '1 202 555'],
  ['98765 43210', '098765'],
  ['+7 912 345-67-89', '8 912 345'],
  ['8 (912) 345-67-89', '+7912345'],
  ['06 1234 5678', '+39 06 1234'],
  ['050 123 4567', '+971 50 123'],
  ['555-010-4477,,123#', '5550104477'],
  ['555-010-4477,,123#', '555-010-4477,,123#'],
  ['555-010-4477;123', '5550104477123'],
  ['\u202a+1 555\u2011010\u20114477\u202c', '5550104477'],
  ['5550104477', '\u202a555\u00a0010–4477\u202c'],
  ['٠٥٠١٢٣٤٥٦٧', '050 123'],
  ['0501234567', '۰۵۰۱۲۳'],
  ['*86#', '*86#'],
  ['+1 202 555 0187', 'ana 0187'],
])('finds %j by %j', (number, query) => {
  expect(getRank(number, query)).toBe(MATCH_RANKS.other);
});

it.each([
  ['another country', '+44 171 3920042', '+49 171 392'],
  ['digits in another order', '202 555 0139', '555 202'],
  ['a + form of the middle of a number', '030 1713920', '+49 171 392'],
  ['another name', '+1 202 555 0187', 'ben 0187'],
])('does not match %s', (_, number, query) => {
  expect(getRank(number, query)).toBeNull();
});

it('ranks digits in a name as a name', () => {
  expect(getRank('555', '24', '24 Hour Taxi')).toBe(MATCH_RANKS.nameStart);
});

it('finds each form of a number by the start of each other form', () => {
  const formIndex = fc.nat(2);

  assertProperty(
    fc.property(
      fc.constantFrom('20', '33', '44', '49', '81', '91', '353', '971'),
      fc.stringMatching(/^[1-9]\d{8}$/),
      formIndex,
      formIndex,
      fc.nat(8),
      (countryCode, digits, storedIndex, typedIndex, untypedCount) => {
        const forms = [`+${countryCode} `, `00${countryCode} `, '0'].map(
          prefix => prefix + digits,
        );
        const typedForm = forms[typedIndex];
        const query = typedForm.slice(0, typedForm.length - untypedCount);

        expect(getRank(forms[storedIndex], query)).not.toBeNull();
      },
    ),
    300,
  );
});
