import {BACKUP_OUTCOMES} from '../../stores/Backup';
import {MAX_BACKUP_MEGABYTES} from '../../stores/backup_file';
import {formatCount, formatNumber} from '../../utils/format';

// Each describe function returns {title, message, isSuccess} for the result of
// a task of the Backup store, or undefined when there is nothing to say.

export const SIZE_LIMIT_TEXT = `${MAX_BACKUP_MEGABYTES} MB`;

const SHARED_FAILURES = {
  [BACKUP_OUTCOMES.unavailable]: {
    title: 'The file picker didn’t open',
    message: 'Check that your phone’s Files app is enabled.',
  },
  [BACKUP_OUTCOMES.storageUnreadable]: {
    title: 'Some saved data didn’t open',
    message: 'Nothing was changed. Try again, or restart your phone.',
  },
};

const SAVE_FAILURES = {
  ...SHARED_FAILURES,
  [BACKUP_OUTCOMES.failed]: {
    title: 'The backup wasn’t saved',
    message: 'That folder may be full or offline. Try another one.',
  },
  [BACKUP_OUTCOMES.tooLarge]: {
    title: 'Too much for one backup',
    message: `Nothing was saved. A backup holds up to ${SIZE_LIMIT_TEXT}, so delete some long notes first.`,
  },
};

const OPEN_FAILURES = {
  ...SHARED_FAILURES,
  [BACKUP_OUTCOMES.failed]: {
    title: 'Couldn’t read that file',
    message: 'If it’s in the cloud, download it first.',
  },
  [BACKUP_OUTCOMES.tooLarge]: {
    title: 'That file is too large',
    message: `A Brim backup is at most ${SIZE_LIMIT_TEXT}.`,
  },
  [BACKUP_OUTCOMES.notUtf8]: {
    title: 'That file isn’t readable text',
    message:
      'Choose the file that Brim saved. If you edited it, save it as UTF-8.',
  },
  [BACKUP_OUTCOMES.otherFormat]: {
    title: 'That isn’t a Brim backup',
    message: 'Look for a name that starts with brim-backup.',
  },
  [BACKUP_OUTCOMES.incomplete]: {
    title: 'That file is cut off or damaged',
    message: 'Download or copy it again, or choose another backup.',
  },
  [BACKUP_OUTCOMES.newerVersion]: {
    title: 'A newer Brim saved that backup',
    message: 'Update Brim, then try again.',
  },
};

const RESTORE_FAILURES = {
  ...SHARED_FAILURES,
  [BACKUP_OUTCOMES.failed]: {
    title: 'Nothing was restored',
    message: 'Your phone may be out of space. Free some and try again.',
  },
};

function describeInvalidPart([part, index]) {
  if (typeof index === 'number') {
    const noun = part === 'notes' ? 'Note' : 'Panel shortcut';
    return `${noun} ${formatNumber(index + 1)}`;
  }
  return `The “${part}” part`;
}

export function describeSaveResult({outcome, name}) {
  return outcome === BACKUP_OUTCOMES.completed
    ? {title: 'Backup saved', message: name, isSuccess: true}
    : SAVE_FAILURES[outcome];
}

export function describeOpenResult({outcome, invalidPath}) {
  return outcome === BACKUP_OUTCOMES.invalidContent
    ? {
        title: 'That backup is damaged',
        message: `${describeInvalidPart(invalidPath)} isn’t valid. Correct it, or choose another backup.`,
      }
    : OPEN_FAILURES[outcome];
}

export function describeRestoreResult({outcome, addedCount, selectedParts}) {
  if (outcome !== BACKUP_OUTCOMES.completed) {
    return RESTORE_FAILURES[outcome];
  }
  const sentences = [
    addedCount > 0 && `${formatCount(addedCount, 'note')} added.`,
    selectedParts.gestures && 'Gestures restored.',
    selectedParts.panel && 'Panel restored.',
    selectedParts.appearance && 'Appearance restored.',
  ];
  return {
    title: 'Backup restored',
    message: sentences.filter(Boolean).join(' '),
    isSuccess: true,
  };
}
