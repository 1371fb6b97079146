import {getMatchExcerpt} from './search_matches';
import {getPreview, truncateText} from './text';

const LINK_PATTERN = /^(https?:\/\/|www\.)\S+$/i;
const HIDDEN_PREFIX_PATTERN = /^(https:\/\/)?(www\.)?/i;

// The characters of a link that fit on one line of a row at 320 dp.
const LINE_LENGTH = 26;
// A link up to this length wraps to two lines at most.
const MAX_UNSPLIT_LENGTH = 32;
const ONE_LINE_LEAD_LENGTH = 12;

function splitLink(link, query) {
  const head = truncateText(
    link,
    Math.max(link.length - LINE_LENGTH, LINE_LENGTH),
  );
  const ending = link.slice(head.length);
  const getExcerpt = text => getMatchExcerpt(text, query, ONE_LINE_LEAD_LENGTH);
  // A match across the split shows only in an excerpt of the whole link.
  const excerpt = getExcerpt(
    getExcerpt(head) || getExcerpt(ending) ? head : link,
  );
  return {preview: excerpt ?? getPreview(head), ending};
}

/**
 * Returns {preview, ending} for the row of a clip, showing a match of query.
 * ending is the second line of a long link, and null for any other text.
 */
export function getClipPreview(text, query) {
  const isLink = LINK_PATTERN.test(text);
  const content = (isLink && text.replace(HIDDEN_PREFIX_PATTERN, '')) || text;
  if (isLink && content.length > MAX_UNSPLIT_LENGTH) {
    return splitLink(content, query);
  }
  return {
    preview: getMatchExcerpt(content, query) ?? getPreview(content),
    ending: null,
  };
}
