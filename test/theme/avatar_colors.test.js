import {AVATAR_FILLS, getAvatarFill} from '../../src/theme/avatar_colors';

it('spreads similar lookup keys over every color', () => {
  const lookupKeys = Array.from(
    {length: 64},
    (_, index) => `0r${index}-2B4F39`,
  );

  const fills = new Set(lookupKeys.map(getAvatarFill));

  expect(fills).toEqual(new Set(AVATAR_FILLS));
});
