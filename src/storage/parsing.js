import {z} from 'zod/v3';
import {FORMAT_VERSION, serializePage} from './pages';

const envelopeSchema = z.object({
  version: z.number().int().positive(),
  records: z.unknown(),
});

/** Returns {version, records}, or null when json has another shape. */
export function parseEnvelope(json) {
  try {
    return envelopeSchema.parse(JSON.parse(json));
  } catch {
    // The caller keeps json as a recovery row and reports the damage.
    return null;
  }
}

/** Returns a schema for complete records, which parses about a quarter faster. */
function removeDefaults(recordSchema) {
  if (!(recordSchema instanceof z.ZodObject)) {
    return recordSchema;
  }
  const fields = Object.entries(recordSchema.shape).map(([name, field]) => [
    name,
    field instanceof z.ZodDefault ? field.removeDefault() : field,
  ]);
  return z.object(Object.fromEntries(fields));
}

/**
 * Returns {record, invalidPart} for an entry that failed recordSchema with
 * issues. A field with a default falls back alone; otherwise record is null.
 */
function repairEntry(entry, issues, recordSchema) {
  const invalidNames = issues.map(issue => issue.path[0]);
  if (invalidNames.includes(undefined)) {
    return {record: null, invalidPart: entry};
  }
  const selectFields = isSelected =>
    Object.fromEntries(
      Object.entries(entry).filter(([name]) => isSelected(name)),
    );
  const isInvalid = name => invalidNames.includes(name);
  const result = recordSchema.safeParse(selectFields(name => !isInvalid(name)));
  return result.success
    ? {record: result.data, invalidPart: selectFields(isInvalid)}
    : {record: null, invalidPart: entry};
}

/**
 * Returns {records, recoveryJson, isNewerVersion}. recoveryJson holds the part
 * of json that is not in records, and is null for a valid page.
 */
export function parsePage(json, recordSchema) {
  const envelope = parseEnvelope(json);
  const isNewerVersion = envelope !== null && envelope.version > FORMAT_VERSION;
  if (isNewerVersion || !Array.isArray(envelope?.records)) {
    return {records: [], recoveryJson: json, isNewerVersion};
  }
  const completeSchema = removeDefaults(recordSchema);
  const records = [];
  const invalidParts = [];
  for (const entry of envelope.records) {
    let result = completeSchema.safeParse(entry);
    if (!result.success) {
      result = recordSchema.safeParse(entry);
    }
    if (result.success) {
      records.push(result.data);
      continue;
    }
    const {record, invalidPart} = repairEntry(
      entry,
      result.error.issues,
      recordSchema,
    );
    invalidParts.push(invalidPart);
    if (record !== null) {
      records.push(record);
    }
  }
  const recoveryJson =
    invalidParts.length > 0 ? serializePage(invalidParts) : null;
  return {records, recoveryJson, isNewerVersion};
}
