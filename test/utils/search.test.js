import {createSearch, matchesQuery} from '../../src/utils/search';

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
  ['a hyphenated word without its hyphen', 'Guest Wi-Fi', 'wifi'],
  ['a word with a hyphen that it lacks', 'email', 'e-mail'],
  ['a name without its apostrophe', 'D’Arcy', 'darcy'],
  ['a non-breaking hyphen', 'e\u2011mail', 'e-mail'],
  ['an en dash', '9–17', '9-17'],
  ['a soft hyphen', 'Donau\u00addampfer', 'donaudampfer'],
  ['a word joiner', 'pass\u2060word', 'password'],
  ['a Persian non-joiner', 'می\u200cروم', 'میروم'],
  ['direction isolates', '\u2066555\u2069 0100', '555 0100'],
  ['a stretched Arabic word', 'كتـــاب', 'كتاب'],
  ['Arabic-Indic digits', 'باب ٤٥', '45'],
  ['Persian digits in the query', 'gate 45', '۴۵'],
  ['Persian kaf and yeh as Arabic ones', 'کریم', 'كريم'],
  ['Arabic teh marbuta as heh', 'فاطمة', 'فاطمه'],
  ['a Hebrew final letter', 'שלום', 'שלומ'],
  ['katakana as hiragana', 'ヤマダ', 'やまだ'],
  ['hiragana as katakana', 'さくら', 'サクラ'],
  ['Hindi without its nukta', 'ज़रा', 'जरा'],
  ['a Malayalam chillu typed with a joiner', 'അവൻ', 'അവന്\u200d'],
  ['a lone surrogate', 'cut \ud83d', 'cut \ud83d'],
])('matches %s', (_, text, query) => {
  expect(findTexts([text, 'unrelated'], query)).toEqual([text]);
});

it.each(['(', '*', '\\', '.', '[a-z]', '$', '-', "'"])(
  'treats %s as plain text',
  query => {
    expect(findTexts([`a${query}b`, 'ab'], query)).toEqual([`a${query}b`]);
  },
);

it('requires every word', () => {
  expect(findTexts(['buy milk'], 'buy bread')).toEqual([]);
});

it.each([
  ['Hindi vowel signs', 'दाल', 'दिल'],
  ['a Tamil virama', 'பல்', 'பல'],
  ['Thai tone marks', 'ข้าว', 'ขาว'],
  ['voiced kana', 'がき', 'かき'],
  ['Chinese characters', '买', '卖'],
  ['skin tones', '👋🏽', '👋🏿'],
  ['the flags of Scotland and England', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🏴󠁧󠁢󠁥󠁮󠁧󠁿'],
])('distinguishes %s', (_, text, otherText) => {
  expect(findTexts([text, otherText], text)).toEqual([text]);
});

it.each(['', '  ', '\u200f'])('returns every item for the query %j', query => {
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

it('normalizes the items again after the index is released', () => {
  const getText = jest.fn(item => item.text);
  const search = createSearch(getText);
  const items = [{text: 'one'}];
  search.indexItems(items);

  search.releaseIndex();
  search.filterItems(items, 'o');

  expect(getText).toHaveBeenCalledTimes(2);
});

it.each([
  ['creme buy', true],
  ['buy bread', false],
  [' ', true],
])('tells whether one text matches %j', (query, isMatch) => {
  expect(matchesQuery('Buy crème', query)).toBe(isMatch);
});
