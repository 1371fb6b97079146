function findUnusedId(id, usedIds) {
  let candidateId = id;
  for (let suffix = 2; usedIds.has(candidateId); suffix += 1) {
    candidateId = `${id}-${suffix}`;
  }
  return candidateId;
}

/** Interleaves two lists by createdAt, and keeps the order within each. */
function interleaveNotes(notes, addedNotes) {
  const mergedNotes = [];
  let index = 0;
  for (const addedNote of addedNotes) {
    while (notes[index]?.createdAt <= addedNote.createdAt) {
      mergedNotes.push(notes[index]);
      index += 1;
    }
    mergedNotes.push(addedNote);
  }
  return mergedNotes.concat(notes.slice(index));
}

/**
 * Adds each of backupNotes whose text notes lack, and changes none of notes. An
 * added note gets a new id if a note or one of reservedIds has its own.
 *
 * Returns {mergedNotes, addedCount, conflictCount, restoredIds}. restoredIds
 * maps an id in the backup to the id of the merged note that has its text.
 */
export function mergeNotes(notes, backupNotes, reservedIds) {
  const textsById = new Map(notes.map(({id, text}) => [id, text]));
  const idsByText = new Map(notes.map(({id, text}) => [text, id]));
  const usedIds = new Set([...textsById.keys(), ...reservedIds]);
  const restoredIds = new Map();
  const addedNotes = [];
  let conflictCount = 0;
  for (const note of backupNotes) {
    const isUnchanged = textsById.get(note.id) === note.text;
    let id = isUnchanged ? note.id : idsByText.get(note.text);
    if (id === undefined) {
      id = findUnusedId(note.id, usedIds);
      usedIds.add(id);
      addedNotes.push({...note, id});
      conflictCount += textsById.has(note.id) ? 1 : 0;
    }
    restoredIds.set(note.id, id);
  }
  return {
    mergedNotes: interleaveNotes(notes, addedNotes),
    addedCount: addedNotes.length,
    conflictCount,
    restoredIds,
  };
}
