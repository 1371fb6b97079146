import {utf8ToBytes} from '@noble/hashes/utils.js';
import {BACKUP_FORMAT, BACKUP_VERSION, backupSchema} from './schemas/backup';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export const PARSE_ERRORS = {
  otherFormat: 'other_format',
  incomplete: 'incomplete',
  newerVersion: 'newer_version',
  invalidContent: 'invalid_content',
};

const SURROGATES_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * UTF-8 cannot encode a lone surrogate, and not every JSON.stringify escapes
 * one, so this replaces each in json with its \u escape.
 */
export function escapeLoneSurrogates(json) {
  return json.replace(SURROGATES_PATTERN, match =>
    match.length === 2 ? match : `\\u${match.charCodeAt(0).toString(16)}`,
  );
}

const omitNull = (key, value) => value ?? undefined;

/** Returns the text of the file, or null if it exceeds MAX_BACKUP_BYTE_COUNT. */
export function serializeBackup(contents) {
  const backup = {format: BACKUP_FORMAT, version: BACKUP_VERSION, ...contents};
  const text = `${escapeLoneSurrogates(JSON.stringify(backup, omitNull, 2))}\n`;
  return utf8ToBytes(text).length <= MAX_BACKUP_BYTE_COUNT ? text : null;
}

/** Returns a name such as brim-backup-2027-01-09.json, with the local date. */
export function buildBackupName(nowMs) {
  const date = new Date(nowMs);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const dateText = parts.map(part => String(part).padStart(2, '0')).join('-');
  return `${BACKUP_FORMAT}-${dateText}.json`;
}

/**
 * Returns {contents}, or {error} with one of PARSE_ERRORS. For invalidContent,
 * invalidPath holds the keys that lead to the first invalid value.
 */
export function parseBackup(text) {
  // trim also removes a byte order mark.
  const json = text.trim();
  let value;
  try {
    value = JSON.parse(json);
  } catch {
    const isDamagedBackup =
      json === '' ||
      json.startsWith('{') ||
      json.includes(`"${BACKUP_FORMAT}"`);
    return {
      error: isDamagedBackup
        ? PARSE_ERRORS.incomplete
        : PARSE_ERRORS.otherFormat,
    };
  }
  if (value?.format !== BACKUP_FORMAT) {
    return {error: PARSE_ERRORS.otherFormat};
  }
  if (value.version > BACKUP_VERSION) {
    return {error: PARSE_ERRORS.newerVersion};
  }
  const {data, error} = backupSchema.safeParse(value);
  return error
    ? {error: PARSE_ERRORS.invalidContent, invalidPath: error.issues[0].path}
    : {contents: data};
}
