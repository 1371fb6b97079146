import {PREMIUM_SLOT_LIMIT} from '../../src/stores/schemas/premium';
import {getAvatarFill} from '../../src/theme/avatar_colors';

const buildLookupKeys = count =>
  Array.from({length: count}, (_, index) => `0r${index}-2B4F39`);

const getFills = (lookupKeys, panelLookupKeys) =>
  lookupKeys.map(lookupKey => getAvatarFill(lookupKey, panelLookupKeys));

it('spreads similar lookup keys over eight colors', () => {
  expect(new Set(getFills(buildLookupKeys(64), [])).size).toBe(8);
});

it('gives each person in a full panel a color of their own', () => {
  const lookupKeys = buildLookupKeys(PREMIUM_SLOT_LIMIT);

  const fills = getFills(lookupKeys, lookupKeys).filter(Boolean);

  expect(new Set(fills).size).toBe(PREMIUM_SLOT_LIMIT);
});

it('changes no color when the panel is reordered', () => {
  const lookupKeys = buildLookupKeys(PREMIUM_SLOT_LIMIT);

  expect(getFills(lookupKeys, lookupKeys.toReversed())).toEqual(
    getFills(lookupKeys, lookupKeys),
  );
});

it('keeps the color of a person who has two slots', () => {
  expect(getAvatarFill('ana', ['ana', 'ana'])).toBe(getAvatarFill('ana', []));
});
