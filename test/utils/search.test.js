import {createSearch} from '../../src/utils/search';

const findTexts = (texts, query) =>
  createSearch(item => item.text)
    .filterItems(
      texts.map(text => ({text})),
      query,
    )
    .map(item => item.text);

it.each([
  ['words in any order', 'Buy oat milk', 'milk buy'],
  ['a part of a word', 'passport', 'SPO'],
  ['stray spaces', 'Buy milk', '  buy \t milk\u00a0'],
  ['words across CRLF', 'first\r\nsecond', 'second first'],
  ['French accents', 'Crème brûlée', 'creme BRULEE'],
  ['an accent in the query only', 'cafe', 'café'],
  ['a decomposed accent', 'cafe\u0301', 'caf\u00e9'],
  ['German ß', 'Hauptstraße', 'STRASSE'],
  ['Polish', 'Łódź', 'lodz'],
  ['Danish', 'Ærø', 'aero'],
  ['Turkish dotted and dotless i', 'İstanbul ılık', 'istanbul ILIK'],
  ['Vietnamese', 'Đường Nguyễn', 'duong nguyen'],
  ['Greek', 'Οδυσσέας', 'ΟΔΥΣΣΕΑΣ'],
  ['a Greek word typed up to a sigma', 'κόσμος', 'ΚΟΣ'],
  ['Cyrillic', 'Ёлка в Москве', 'елка МОСКВЕ'],
  ['Hebrew points', 'שָׁלוֹם', 'שלום'],
  ['Arabic vowel marks and hamza', 'أَحْمَد', 'احمد'],
  ['Hindi', 'नमस्ते दुनिया', 'दुनिया'],
  ['Thai', 'สวัสดีครับ', 'ครับ'],
  ['Chinese', '明天买牛奶', '牛奶'],
  ['half-width katakana', 'ｶﾞｲﾄﾞ', 'ガイド'],
  ['full-width letters', 'Ｗｉ－Ｆｉ', 'wi-fi'],
  ['Korean', '안녕하세요', '하세'],
  ['an emoji without its variation selector', 'I ❤️ tea', '❤'],
  ['a curly apostrophe', 'Dad’s keys', "dad's"],
  ['a lone surrogate', 'cut \ud83d', 'cut \ud83d'],
])('matches %s', (_, text, query) => {
  expect(findTexts([text, 'unrelated'], query)).toEqual([text]);
});

it.each(['(', '*', '\\', '.', '[a-z]', '$'])(
  'treats %s as plain text',
  query => {
    expect(findTexts([`a${query}b`, 'ab'], query)).toEqual([`a${query}b`]);
  },
);

it('requires every word', () => {
  expect(findTexts(['buy milk'], 'buy bread')).toEqual([]);
});

it('tells Hindi vowel signs apart', () => {
  expect(findTexts(['दिल', 'दाल'], 'दाल')).toEqual(['दाल']);
});

it.each(['', '  '])('returns every item for the query %j', query => {
  expect(findTexts(['a', 'b'], query)).toEqual(['a', 'b']);
});

it('normalizes each item once', () => {
  const getText = jest.fn(item => item.text);
  const search = createSearch(getText);
  const items = [{text: 'one'}, {text: 'two'}];

  search.filterItems(items, 'o');
  search.indexItems(items);
  search.filterItems(items, 'on');

  expect(getText).toHaveBeenCalledTimes(2);
});
