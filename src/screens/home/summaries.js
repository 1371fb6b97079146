import {GESTURES} from '../../stores/schemas/shortcuts';
import {STOPWATCH_STATES} from '../../stores/schemas/stopwatch';
import {
  formatCount,
  formatShortDuration,
  formatUsage,
} from '../../utils/format';

/** Returns summary once every one of collections is read. */
function summarizeWhenReady(collections, summary) {
  if (collections.some(collection => collection.isUnreadable)) {
    return 'Couldn’t open';
  }
  return collections.some(collection => collection.isLoading)
    ? 'Loading…'
    : summary;
}

export function summarizeGestures({shortcuts}) {
  const count = shortcuts.assignedGestures.length;
  return summarizeWhenReady(
    shortcuts.collections,
    count === 0 ? 'Choose your own' : `${count} of ${GESTURES.length} assigned`,
  );
}

export function summarizePanel({limits, premium, shortcuts}) {
  const count = shortcuts.unlockedSlots.length;
  const usage = premium.isTierKnown
    ? `${count} of ${formatCount(limits.slotLimit, 'slot')}`
    : formatCount(count, 'shortcut');
  return summarizeWhenReady(
    shortcuts.collections,
    count === 0 ? 'Add apps and people' : usage,
  );
}

export function summarizeNotes({limits, notes}) {
  return summarizeWhenReady(
    [notes],
    notes.count === 0
      ? 'No notes yet'
      : formatUsage(notes.count, limits.noteLimit, 'note'),
  );
}

export function summarizeClips({capture, clips, limits}) {
  const usage = formatUsage(clips.count, limits.clipLimit, 'item');
  const inactiveSummary =
    clips.count === 0 ? 'Not saving yet' : `${usage} · Not saving`;
  return summarizeWhenReady(
    [clips],
    capture.isActive ? usage : inactiveSummary,
  );
}

export function summarizeStopwatch(stopwatch, elapsedMs) {
  const time = formatShortDuration(elapsedMs);
  const summaries = {
    [STOPWATCH_STATES.idle]: 'Ready',
    [STOPWATCH_STATES.running]: `Running, ${time}`,
    [STOPWATCH_STATES.paused]: `Paused, ${time}`,
  };
  return summarizeWhenReady([stopwatch], summaries[stopwatch.record.state]);
}

export function summarizePremium({isActive, isTierKnown}) {
  if (isActive) {
    return 'Active. Thank you!';
  }
  return isTierKnown
    ? 'Unlimited notes and clipboard'
    : 'Couldn’t check your plan';
}
