const MAX_SUGGESTION_COUNT = 6;
// Leaves room for recent notes however many are pinned.
const MAX_PINNED_COUNT = 3;

/** Inserts note into latestNotes, which keeps the most recently changed ones. */
function keepLatest(latestNotes, note) {
  const isFull = latestNotes.length === MAX_SUGGESTION_COUNT;
  if (isFull && note.updatedAt <= latestNotes.at(-1).updatedAt) {
    return;
  }
  latestNotes.push(note);
  latestNotes.sort((first, second) => second.updatedAt - first.updatedAt);
  latestNotes.splice(MAX_SUGGESTION_COUNT);
}

/**
 * Returns the notes to continue: pinned ones, then the most recently changed.
 * notes are oldest first, so a pass from the end rejects most in one comparison.
 */
export function suggestNotes(notes) {
  const pinnedNotes = [];
  const latestNotes = [];
  for (let index = notes.length - 1; index >= 0; index--) {
    keepLatest(latestNotes, notes[index]);
    if (notes[index].pinned) {
      keepLatest(pinnedNotes, notes[index]);
    }
  }
  const suggestions = new Set([
    ...pinnedNotes.slice(0, MAX_PINNED_COUNT),
    ...latestNotes,
  ]);
  return [...suggestions].slice(0, MAX_SUGGESTION_COUNT);
}
