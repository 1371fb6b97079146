import {getProgress, hasLabel, parseLines} from './checklist';
import {getPreview} from './text';

/** Returns {title, lines, progress}; lines are those with text, the title's first. */
export function summarizeNote(text) {
  const lines = parseLines(text).filter(hasLabel);
  return {
    title: getPreview(lines[0]?.label ?? text),
    lines,
    progress: getProgress(lines),
  };
}

/** Returns the first line that has text, without its checkbox marker. */
export const getNoteTitle = text => summarizeNote(text).title;

/** Returns "2 of 5 done", or null for a note without checkboxes. */
export function describeProgress({tickedCount, itemCount}) {
  return itemCount > 0 ? `${tickedCount} of ${itemCount} done` : null;
}
