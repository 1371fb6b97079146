import {hasLabel, isCheckbox} from './checklist';

/**
 * Returns the rows of an opened note from the result of parseLines: each
 * checkbox line, and each run of plain lines as one line whose label has them
 * all, because a selection cannot span two Text elements.
 */
export function groupLines(lines) {
  const blocks = [];
  for (const line of lines) {
    const lastBlock = blocks.at(-1);
    if (lastBlock && !isCheckbox(lastBlock) && !isCheckbox(line)) {
      lastBlock.label += `\n${line.label}`;
    } else if (hasLabel(line)) {
      blocks.push({...line});
    }
  }
  return blocks.map(block => ({...block, label: block.label.trimEnd()}));
}
