import {clampNumber} from './math';
import {isBlank} from './text';

const UNTICKED_MARKER = '☐ ';
// Keyboards and other apps can add the emoji variation selector to ☑.
const MARKER_PATTERN = /^[ \t]*(?:[☐☑]\ufe0f?|- \[[ xX]\]) /;
const EVERY_MARKER_PATTERN = new RegExp(MARKER_PATTERN.source, 'gm');
const TICK_PATTERN = /[☑xX]/;
const LINE_BREAK_PATTERN = /(\r\n|[\n\r\u2028\u2029])/;

const tickMarker = marker => marker.replace('☐', '☑').replace('[ ]', '[x]');
const untickMarker = marker =>
  marker.replace(/☑\ufe0f?/, '☐').replace(/\[x\]/i, '[ ]');

/**
 * Splits text into {marker, label, lineBreak, isTicked, key}. marker is empty on
 * a plain line. key identifies a line by its label and the number of equal
 * labels before it, so it finds the same line in an edited text.
 */
export function parseLines(text) {
  const parts = text.split(LINE_BREAK_PATTERN);
  const labelCounts = new Map();
  const lines = [];
  for (let index = 0; index < parts.length; index += 2) {
    const marker = MARKER_PATTERN.exec(parts[index])?.[0] ?? '';
    const label = parts[index].slice(marker.length);
    const identity = `${marker ? 'item' : 'text'}/${label.trim()}`;
    labelCounts.set(identity, (labelCounts.get(identity) ?? 0) + 1);
    lines.push({
      marker,
      label,
      lineBreak: parts[index + 1] ?? '',
      isTicked: TICK_PATTERN.test(marker),
      key: `${labelCounts.get(identity)}/${identity}`,
    });
  }
  return lines;
}

const joinLines = lines =>
  lines
    .map(({marker, label, lineBreak}) => marker + label + lineBreak)
    .join('');

export const hasLabel = line => !isBlank(line.label);
export const isCheckbox = line => line.marker !== '';
const isUsed = line => isCheckbox(line) || hasLabel(line);

/** Whether text holds nothing but white space and checkboxes without a label. */
export const isEmptyNote = text =>
  isBlank(text.replace(EVERY_MARKER_PATTERN, ''));

/** Returns {tickedCount, itemCount} for the result of parseLines. */
export function getProgress(lines) {
  const items = lines.filter(line => isCheckbox(line) && hasLabel(line));
  return {
    tickedCount: items.filter(line => line.isTicked).length,
    itemCount: items.length,
  };
}

/** Ticks or unticks the checkboxes whose key is in keys. It never lengthens text. */
export function setTicks(text, keys, isTicked) {
  const keySet = new Set(keys);
  const changeMarker = isTicked ? tickMarker : untickMarker;
  return joinLines(
    parseLines(text).map(line =>
      keySet.has(line.key)
        ? {...line, marker: changeMarker(line.marker)}
        : line,
    ),
  );
}

/** Whether text has a checkbox, and no plain line after its title. */
export function isChecklist(text) {
  const lines = parseLines(text).filter(isUsed);
  return lines.some(isCheckbox) && lines.slice(1).every(isCheckbox);
}

/** Turns the lines after the title into checkboxes, or a checklist into text. */
export function toggleChecklist(text) {
  const lines = parseLines(text);
  if (isChecklist(text)) {
    return joinLines(lines.map(line => ({...line, marker: ''})));
  }
  const titleIndex = lines.findIndex(isUsed);
  const lastIndex = lines.length - 1;
  if (titleIndex === lastIndex) {
    return `${text}\n${UNTICKED_MARKER}`;
  }
  // An empty last line is where the user types the next item.
  const becomesItem = (line, index) =>
    index > titleIndex && (hasLabel(line) || index === lastIndex);
  return joinLines(
    lines.map((line, index) =>
      becomesItem(line, index)
        ? {...line, marker: line.marker || UNTICKED_MARKER}
        : line,
    ),
  );
}

/** Appends the lines of addedText, as checkboxes if text has any. */
export function appendLines(text, addedText) {
  const lines = parseLines(text);
  const marker = untickMarker(lines.findLast(isCheckbox)?.marker ?? '');
  const addedLines = parseLines(addedText)
    .filter(hasLabel)
    .map(line => (line.marker || marker.trimStart()) + line.label.trim());
  const start = hasLabel(lines.at(-1))
    ? `${text}\n`
    : joinLines(lines.slice(0, -1));
  return start + addedLines.join('\n');
}

/**
 * Returns the index at which text is previousText with one more "\n", or null.
 * Beside other line breaks several indexes fit, and previousCursor decides.
 */
function findTypedLineBreak(previousText, text, previousCursor) {
  if (text.length !== previousText.length + 1) {
    return null;
  }
  let lastIndex = 0;
  while (text[lastIndex] === previousText[lastIndex]) {
    lastIndex++;
  }
  if (text.slice(lastIndex) !== `\n${previousText.slice(lastIndex)}`) {
    return null;
  }
  let firstIndex = lastIndex;
  while (text[firstIndex - 1] === '\n') {
    firstIndex--;
  }
  return clampNumber(previousCursor, firstIndex, lastIndex);
}

/**
 * Returns {text, cursor} if the change from previousText to text is Enter in a
 * checkbox line, and null otherwise. Enter on an empty item ends the list.
 */
export function continueChecklist(previousText, text, previousCursor) {
  const index = findTypedLineBreak(previousText, text, previousCursor);
  if (index === null) {
    return null;
  }
  const before = previousText.slice(0, index);
  const after = previousText.slice(index);
  const line = parseLines(before).at(-1);
  if (!isCheckbox(line)) {
    return null;
  }
  const isEmptyItem = !hasLabel(line) && !isUsed(parseLines(after)[0]);
  const start = isEmptyItem
    ? before.slice(0, index - line.marker.length - line.label.length)
    : `${before}\n${untickMarker(line.marker)}`;
  return {text: start + after, cursor: start.length};
}

/**
 * Replaces the selection {start, end} of text, and returns {text, cursor}.
 * Directly after the last word of a line, insertedText starts a new line or item.
 */
export function insertText(text, {start, end}, insertedText) {
  const before = text.slice(0, start);
  const after = text.slice(end);
  const startsLine =
    start === end && /\S/.test(before.slice(-1)) && /^([\n\r]|$)/.test(after);
  const separator = startsLine
    ? `\n${untickMarker(parseLines(before).at(-1).marker)}`
    : '';
  const newStart = before + separator + insertedText;
  return {text: newStart + after, cursor: newStart.length};
}
