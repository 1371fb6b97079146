import fc from 'fast-check';
import {getClipPreview} from '../../src/utils/clip_preview';
import {assertProperty} from '../support';

const DOCUMENT_PATH = `docs.example.com/document/d/${'1Qx7'.repeat(11)}`;
const DOCUMENT_LINK = `https://${DOCUMENT_PATH}/edit?tab=budget`;

it.each([
  ['https://www.example.com/ramen', 'example.com/ramen'],
  ['http://example.com/ramen', 'http://example.com/ramen'],
  ['https://www.', 'https://www.'],
  ['one\r\n  two', 'one two'],
  [`See ${DOCUMENT_LINK}`, `See ${DOCUMENT_LINK}`],
])('shows %j as the one text %j', (text, preview) => {
  expect(getClipPreview(text, '')).toEqual({preview, ending: null});
});

it('shows the end of a long link on its own line', () => {
  expect(getClipPreview(DOCUMENT_LINK, '').ending).toBe(
    'x71Qx71Qx7/edit?tab=budget',
  );
});

it('splits a link without dropping a character or cutting an emoji', () => {
  const pathArbitrary = fc.string({
    unit: fc.constantFrom('a', '/', 'é', '👋🏽'),
    minLength: 30,
    maxLength: 45,
  });
  const property = fc.property(pathArbitrary, path => {
    const {preview, ending} = getClipPreview(`https://a.io/${path}`, '');

    expect(preview + ending).toBe(`a.io/${path}`);
    expect(ending).toMatch(/^(a|\/|é|👋🏽)+$/u);
  });
  assertProperty(property);
});

describe('during a search', () => {
  it('shows a match from deep inside a text', () => {
    const {preview} = getClipPreview(`${'word '.repeat(500)}needle`, 'NEEDLE');

    expect(preview).toMatch(/^….{0,31}needle$/);
  });

  it('keeps the start of a link that matches in its end', () => {
    expect(getClipPreview(DOCUMENT_LINK, 'budget')).toEqual(
      getClipPreview(DOCUMENT_LINK, ''),
    );
  });

  it.each([
    ['in the middle', 26],
    ['across the split', 23],
  ])('shows a match %s of a link', (_, suffixLength) => {
    const link = `https://${DOCUMENT_PATH}needle${'x'.repeat(suffixLength)}`;

    expect(getClipPreview(link, 'needle').preview).toMatch(/^….{0,12}needle/);
  });
});
