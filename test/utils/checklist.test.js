import fc from 'fast-check';
import {
  appendLines,
  continueChecklist,
  getProgress,
  insertText,
  isChecklist,
  isEmptyNote,
  parseLines,
  setTicks,
  toggleChecklist,
} from '../../src/utils/checklist';
import {assertProperty} from '../support/properties';

const getKeys = text => parseLines(text).map(line => line.key);
const getLabels = text => parseLines(text).map(line => line.label);

const buildText = parts =>
  fc
    .array(fc.constantFrom(...parts), {maxLength: 20})
    .map(list => list.join(''));
const PLAIN_PARTS = ['a', 'x', '👋🏽', 'שלום', ' ', '\n', '\r\n', '\u2028'];
const anyText = buildText([...PLAIN_PARTS, '☐ ', '☑ ', '- [ ] ', '- [x] ']);

describe('a line', () => {
  it.each([
    ['☐ milk', 0],
    ['☑ milk', 1],
    ['☑\ufe0f milk', 1],
    ['- [ ] milk', 0],
    ['- [x] milk', 1],
    ['  - [X] milk', 1],
  ])('%j is a checkbox with %i ticks', (text, tickedCount) => {
    expect(getProgress(parseLines(text))).toEqual({tickedCount, itemCount: 1});
  });

  it.each(['milk', '☐milk', 'buy ☐ milk', '- [] milk', '- milk', '☐ '])(
    '%j is no item',
    text => {
      expect(getProgress(parseLines(text)).itemCount).toBe(0);
    },
  );
});

it.each([
  ['☐ \n- [ ] \r\n ', true],
  ['☐ \n☐ a', false],
])('isEmptyNote(%j) is %s', (text, expected) => {
  expect(isEmptyNote(text)).toBe(expected);
});

describe('setTicks', () => {
  it('ticks one of two equal items', () => {
    const text = 'List\n☐ milk\n☐ milk';

    expect(setTicks(text, [getKeys(text)[2]], true)).toBe(
      'List\n☐ milk\n☑ milk',
    );
  });

  it('keeps the pasted style and its line breaks', () => {
    const text = 'List\r\n- [ ] a\r\n- [x] b\r\n';

    expect(setTicks(text, getKeys(text), true)).toBe(
      'List\r\n- [x] a\r\n- [x] b\r\n',
    );
  });

  it('finds the item in an edited text', () => {
    const key = getKeys('List\n☐ milk')[1];

    expect(setTicks('List\nmilk\n☐ eggs\n☐ milk', [key], true)).toBe(
      'List\nmilk\n☐ eggs\n☑ milk',
    );
  });

  it('changes no label and no length', () => {
    assertProperty(
      fc.property(anyText, fc.boolean(), (text, isTicked) => {
        const newText = setTicks(text, getKeys(text), isTicked);

        expect(getLabels(newText)).toEqual(getLabels(text));
        expect(newText).toHaveLength(text.length);
      }),
    );
  });
});

describe('toggleChecklist', () => {
  it.each([
    ['List\nmilk\n\neggs', 'List\n☐ milk\n\n☐ eggs'],
    ['\r\nList\r\nmilk\r\n', '\r\nList\r\n☐ milk\r\n☐ '],
    ['List', 'List\n☐ '],
    ['', '☐ '],
    ['List\n☑ milk\neggs', 'List\n☑ milk\n☐ eggs'],
    ['List\n☑ milk\n- [ ] eggs', 'List\nmilk\neggs'],
    ['☐ milk\n☐ eggs', 'milk\neggs'],
  ])('turns %j into %j', (text, expected) => {
    expect(toggleChecklist(text)).toBe(expected);
  });

  it('makes a checklist of any plain text', () => {
    assertProperty(
      fc.property(buildText(PLAIN_PARTS), text =>
        isChecklist(toggleChecklist(text)),
      ),
    );
  });

  it('twice returns a plain text, but for white space at its end', () => {
    assertProperty(
      fc.property(buildText(PLAIN_PARTS), text => {
        expect(toggleChecklist(toggleChecklist(text)).trimEnd()).toBe(
          text.trimEnd(),
        );
      }),
    );
  });
});

describe('appendLines', () => {
  it.each([
    ['Books', ' Stoner ', 'Books\nStoner'],
    ['Books\r\n', 'Stoner', 'Books\r\nStoner'],
    ['List\n☑ milk', 'eggs', 'List\n☑ milk\n☐ eggs'],
    ['List\n- [x] milk', 'eggs', 'List\n- [x] milk\n- [ ] eggs'],
    ['List\n☐ ', 'eggs', 'List\n☐ eggs'],
    ['List\n☐ milk', 'a\r\n\r\n☑ b', 'List\n☐ milk\n☐ a\n☑ b'],
  ])('extends %j by %j', (text, addedText, expected) => {
    expect(appendLines(text, addedText)).toBe(expected);
  });

  it('keeps every label', () => {
    const listLabels = text => getLabels(text).filter(label => label.trim());
    assertProperty(
      fc.property(anyText, text => {
        expect(listLabels(appendLines(text, 'new'))).toEqual([
          ...listLabels(text),
          'new',
        ]);
      }),
    );
  });
});

// In these cases | marks the cursor.
const splitAtCursor = text => ({
  text: text.replace('|', ''),
  cursor: text.indexOf('|'),
});

describe('Enter', () => {
  function pressEnter(markedText) {
    const {text, cursor} = splitAtCursor(markedText);
    return continueChecklist(text, markedText.replace('|', '\n'), cursor);
  }

  it.each([
    ['☑ milk|', '☑ milk\n☐ |'],
    ['- [x] milk|', '- [x] milk\n- [ ] |'],
    ['☐ milk|\n☐ eggs', '☐ milk\n☐ |\n☐ eggs'],
    ['☐ milk|eggs', '☐ milk\n☐ |eggs'],
    ['☐ milk\n☐ |', '☐ milk\n|'],
  ])('turns %j into %j', (markedText, expected) => {
    expect(pressEnter(markedText)).toEqual(splitAtCursor(expected));
  });

  it.each(['List|\n☐ milk', '☐ milk\n|', '|☐ milk'])(
    'in %j is a plain line break',
    markedText => {
      expect(pressEnter(markedText)).toBeNull();
    },
  );

  it('is found when the reported cursor is stale', () => {
    expect(continueChecklist('☐ milk', '☐ milk\n', 0).text).toBe('☐ milk\n☐ ');
  });

  it('is not found in a paste of several lines', () => {
    expect(continueChecklist('☐ milk', '☐ milk\neggs', 6)).toBeNull();
  });
});

describe('insertText', () => {
  it.each([
    ['|', 'B32|'],
    ['gate |', 'gate B32|'],
    ['gate (|)', 'gate (B32|)'],
    ['Trip|', 'Trip\nB32|'],
    ['☑ milk|\n☐ eggs', '☑ milk\n☐ B32|\n☐ eggs'],
  ])('turns %j into %j', (markedText, expected) => {
    const {text, cursor} = splitAtCursor(markedText);

    expect(insertText(text, {start: cursor, end: cursor}, 'B32')).toEqual(
      splitAtCursor(expected),
    );
  });

  it('replaces a selection', () => {
    expect(insertText('gate A1', {start: 5, end: 7}, 'B32').text).toBe(
      'gate B32',
    );
  });
});
