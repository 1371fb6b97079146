import {Text} from 'react-native';
import {MAX_NOTE_LENGTH} from '../../stores/schemas/notes';
import {useTheme} from '../../theme/theme_context';
import {formatNumber} from '../../utils/format';
import {TextField} from '../controls/text_field';

const COUNTER_START_LENGTH = 4500;

/** The text field of a note. It has no maxLength, which would cut a paste. */
export function NoteInput({text, style, ...props}) {
  const {tw} = useTheme();
  const {length} = text;
  return (
    <>
      <TextField
        autoFocus
        multiline
        aria-label="Note text"
        placeholder="Write a note…"
        textAlignVertical="top"
        value={text}
        style={[tw`text-input`, style]}
        {...props}
      />
      {length >= COUNTER_START_LENGTH && (
        <Text
          style={tw.style(
            'mt-1 self-end text-secondary tabular-nums',
            length > MAX_NOTE_LENGTH ? 'text-error' : 'text-textMuted',
          )}>
          {formatNumber(length)} / {formatNumber(MAX_NOTE_LENGTH)}
        </Text>
      )}
    </>
  );
}
