import {getProgress, hasLabel, parseLines} from './checklist';
import {getMatchExcerpt} from './search_matches';
import {getPreview, isBlank} from './text';

const MAX_PREVIEW_LINE_COUNT = 3;
// An excerpt can wrap once, so fewer of them fit.
const MAX_MATCH_LINE_COUNT = 2;
const TITLE_LEAD_LENGTH = 40;

/** Returns the first line that has text, without its checkbox marker. */
export function getNoteTitle(text) {
  return getPreview(parseLines(text).find(hasLabel)?.label ?? text);
}

export const describeLineDraft = note =>
  `Draft line for “${getNoteTitle(note.text)}”`;

/** Returns "2 of 5 done" for the result of parseLines, or null without checkboxes. */
export function describeProgress(lines) {
  const {tickedCount, itemCount} = getProgress(lines);
  return itemCount > 0 ? `${tickedCount} of ${itemCount} done` : null;
}

function findMatchLines(lines, query) {
  const matchLines = [];
  for (const line of lines) {
    const excerpt = getMatchExcerpt(line.label, query);
    if (excerpt !== null) {
      matchLines.push({...line, label: excerpt});
    }
    if (matchLines.length === MAX_MATCH_LINE_COUNT) {
      break;
    }
  }
  return matchLines;
}

/**
 * Returns what a row shows of text:
 * - titleLine, bodyLines: lines of parseLines with a shortened label. bodyLines
 *   are the first that match query (hasBodyMatch), or the first after the title.
 * - progress: the result of describeProgress.
 * - detail: for a row with one more line, the match, the progress or line two.
 */
export function summarizeNote(text, query = '') {
  const allLines = parseLines(text);
  const [titleLine = allLines[0], ...lines] = allLines.filter(hasLabel);
  const matchLines = isBlank(query) ? [] : findMatchLines(lines, query);
  const firstLines = lines
    .slice(0, MAX_PREVIEW_LINE_COUNT)
    .map(line => ({...line, label: getPreview(line.label)}));
  const hasBodyMatch = matchLines.length > 0;
  const progress = describeProgress(allLines);
  const title =
    getMatchExcerpt(titleLine.label, query, TITLE_LEAD_LENGTH) ??
    getPreview(titleLine.label);
  return {
    titleLine: {...titleLine, label: title},
    bodyLines: hasBodyMatch ? matchLines : firstLines,
    hasBodyMatch,
    progress,
    detail: matchLines[0]?.label ?? progress ?? firstLines[0]?.label,
  };
}
