import fc from 'fast-check';
import {buildNotes} from '../../dev/sample_data';
import {parseLines} from '../../src/utils/checklist';
import {groupLines} from '../../src/utils/note_blocks';
import {suggestNotes} from '../../src/utils/note_suggestions';
import {getNoteTitle, summarizeNote} from '../../src/utils/note_summary';
import {assertProperty} from '../support/properties';

const getLabels = lines => lines.map(line => line.label);

it.each([
  ['\r\n  First \r\nSecond', 'First'],
  ['☐ \n☑ milk', 'milk'],
])('the title of %j is %j', (text, expected) => {
  expect(getNoteTitle(text)).toBe(expected);
});

describe('a summary', () => {
  it('has the three lines with text after the title', () => {
    const {bodyLines} = summarizeNote('Title\n\na\r\nb\nc\nd');

    expect(getLabels(bodyLines)).toEqual(['a', 'b', 'c']);
  });

  it('has the progress of the whole checklist', () => {
    expect(summarizeNote('L\n☑ a\n☐ b\n☐ c\n☑ d\n☐ e').detail).toBe(
      '2 of 5 done',
    );
  });

  it('has the matching line in place of the first ones', () => {
    const {bodyLines} = summarizeNote('L\na\nb\nc\n☐ olive oil', 'OIL');

    expect(getLabels(bodyLines)).toEqual(['olive oil']);
  });

  it('reaches a match far into a long first line', () => {
    const {titleLine} = summarizeNote(`${'word '.repeat(900)}needle`, 'needle');

    expect(titleLine.label).toMatch(/^….*needle$/);
  });
});

it('an opened note joins plain lines, so that one selection covers them', () => {
  const blocks = groupLines(
    parseLines('\nTitle\r\n\r\nIntro\n☐ a\n☐ \n☑ b\nEnd\n'),
  );

  expect(getLabels(blocks)).toEqual(['Title\n\nIntro', 'a', 'b', 'End']);
});

describe('suggested notes', () => {
  const getNumbers = notes => notes.map(note => Number(note.text.slice(5)));

  it('start with the pinned ones', () => {
    const notes = buildNotes(9, index => ({pinned: index === 0}));

    expect(getNumbers(suggestNotes(notes))).toEqual([1, 9, 8, 7, 6, 5]);
  });

  it('include recent ones however many are pinned', () => {
    const notes = buildNotes(12, index => ({pinned: index < 8}));

    expect(getNumbers(suggestNotes(notes))).toEqual([8, 7, 6, 12, 11, 10]);
  });

  it('are the six most recently changed when none is pinned', () => {
    assertProperty(
      fc.property(fc.uniqueArray(fc.nat(), {maxLength: 30}), times => {
        const notes = buildNotes(times.length, index => ({
          updatedAt: times[index],
        }));

        expect(suggestNotes(notes).map(note => note.updatedAt)).toEqual(
          times.toSorted((first, second) => second - first).slice(0, 6),
        );
      }),
    );
  });
});
