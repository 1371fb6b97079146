import {hashText} from '../utils/text';
import {serializePage} from './pages';
import {parseEnvelope} from './parsing';

const RECOVERY_KEY_PATTERN = /^recovery\/(\w+)/;

// Release 1.0.0 stored the hash of the last copy, which reveals a short text.
const OBSOLETE_KEY_PATTERN = /^(recovery\/)?lastCopy\b/;

export function getRecoveryKey(pageKey, json) {
  return `recovery/${pageKey}/${hashText(json).slice(0, 16)}`;
}

/** Returns json without its valid records, or null when it holds none. */
function removeValidRecords(json, recordSchema) {
  const entries = parseEnvelope(json)?.records;
  if (!Array.isArray(entries)) {
    return null;
  }
  const invalidEntries = entries.filter(
    entry => !recordSchema.safeParse(entry).success,
  );
  return invalidEntries.length < entries.length
    ? serializePage(invalidEntries)
    : null;
}

/**
 * Removes obsolete rows, and the valid records that release 1.0.0 copied to
 * recovery rows. recordSchemas maps a collection's key to its schema.
 */
export async function removeObsoleteData(storage, recordSchemas) {
  const keys = await storage.getAllKeys();
  const obsoleteKeys = keys.filter(key => OBSOLETE_KEY_PATTERN.test(key));
  if (obsoleteKeys.length > 0) {
    await storage.removeMany(obsoleteKeys);
  }
  for (const key of keys) {
    const recordSchema = recordSchemas.get(
      key.match(RECOVERY_KEY_PATTERN)?.[1],
    );
    if (recordSchema) {
      const {[key]: json} = await storage.getMany([key]);
      const reducedJson = removeValidRecords(json, recordSchema);
      if (reducedJson !== null) {
        await storage.setMany({[key]: reducedJson});
      }
    }
  }
}
