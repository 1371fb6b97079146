import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {Text} from 'react-native';
import {SAVE_OUTCOMES} from '../../stores/Notes';
import {MAX_NOTE_LENGTH} from '../../stores/schemas/notes';
import {useTheme} from '../../theme/theme_context';
import {formatCount, formatNumber} from '../../utils/format';
import {Notice} from '../feedback/notice';
import {UNWRITTEN_TITLE, UnwrittenNotice} from '../feedback/unwritten_notice';
import {useStore} from '../store_context';

const UNWRITTEN_DESCRIPTION = {
  tint: 'red',
  title: UNWRITTEN_TITLE,
  message: 'Brim will try again.',
};

function describeError({errorCode, noteId}, notes, noteLimit) {
  const excessCount = notes.count - noteLimit + 1;
  const excessLength = notes.getSavedLength(noteId) - MAX_NOTE_LENGTH;
  const descriptions = {
    [SAVE_OUTCOMES.limitReached]: {
      icon: Crown,
      tint: 'orange',
      title:
        noteLimit === 1
          ? 'Your free note is used'
          : `All ${noteLimit} free notes are used`,
      message: `Your text is kept. Delete ${excessCount > 1 ? `${excessCount} notes` : 'a note'} or go unlimited.`,
    },
    [SAVE_OUTCOMES.textTooLong]: {
      title: 'This note is too long',
      message: `A note holds ${formatNumber(MAX_NOTE_LENGTH)} characters. Remove ${formatCount(excessLength, 'character')} to save it.`,
    },
    [SAVE_OUTCOMES.readFailed]: {
      title: 'Couldn’t open your notes',
      message: 'Your text is kept. Try Save again.',
    },
    [SAVE_OUTCOMES.writeFailed]: {
      title: 'Couldn’t save this note',
      message: 'Your text is kept. Free up some space and try again.',
    },
  };
  return {icon: CircleAlert, tint: 'red', ...descriptions[errorCode]};
}

// A larger font would cut the message and push a card's buttons under the keyboard.
function CompactMessage({tint, title, message, style}) {
  const {tints, tw} = useTheme();
  return (
    <Text
      accessibilityLiveRegion="polite"
      numberOfLines={2}
      maxFontSizeMultiplier={1.25}
      style={[
        tw`shrink-0 text-secondary font-medium`,
        {color: tints[tint].icon},
        style,
      ]}>
      {title}. {message}
    </Text>
  );
}

/** Says why a form of useNoteForm was not saved. isCompact keeps it to two lines. */
export const NoteError = observer(function NoteError({
  form,
  isCompact = false,
  style,
}) {
  const {limits, notes} = useStore();
  if (!form.errorCode) {
    return null;
  }
  const description = describeError(form, notes, limits.noteLimit);
  const Message = isCompact ? CompactMessage : Notice;
  return <Message {...description} style={style} />;
});

/** Shows the error of form, or else that notes or drafts exist only in memory. */
export const NoteStatus = observer(function NoteStatus({
  form,
  isCompact,
  style,
}) {
  const {notes} = useStore();
  if (form?.errorCode) {
    return <NoteError form={form} isCompact={isCompact} style={style} />;
  }
  if (!notes.hasUnwrittenChanges) {
    return null;
  }
  return isCompact ? (
    <CompactMessage {...UNWRITTEN_DESCRIPTION} style={style} />
  ) : (
    <UnwrittenNotice collections={[notes, notes.drafts]} style={style} />
  );
});
