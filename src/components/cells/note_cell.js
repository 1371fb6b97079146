import Pin from 'lucide-react-native/icons/pin';
import {useMemo} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {isCheckbox} from '../../utils/checklist';
import {summarizeNote} from '../../utils/note_summary';
import {Touchable} from '../controls/touchable';
import {HighlightedText} from '../lists/highlighted_text';
import {CheckboxMark} from '../notes/checkbox_mark';
import {DeleteDraftButton, OpenNoteButton} from '../notes/row_buttons';

const BODY_LINE_COUNT = 3;

function PreviewLine({line, style, ...props}) {
  const {tw} = useTheme();
  if (!isCheckbox(line)) {
    return <HighlightedText text={line.label} style={style} {...props} />;
  }
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <CheckboxMark isTicked={line.isTicked} size={15} />
      <HighlightedText
        text={line.label}
        style={[
          style,
          tw`flex-1`,
          line.isTicked && tw`text-noteTextMuted line-through`,
        ]}
        {...props}
      />
    </View>
  );
}

/** A note or a draft on the Notes screen. Its corner button opens or deletes it. */
export function NoteCell({
  text,
  query,
  footnote,
  isPinned = false,
  isDraft = false,
  onCornerPress,
  ...props
}) {
  const {colors, tw} = useTheme();
  const {titleLine, bodyLines, hasBodyMatch, progress} = useMemo(
    () => summarizeNote(text, query),
    [text, query],
  );
  const details = [progress, footnote].filter(Boolean).join(' · ');
  const labels = [titleLine, ...bodyLines].map(line => line.label);
  const CornerButton = isDraft ? DeleteDraftButton : OpenNoteButton;
  return (
    <View style={tw`mb-2.5`}>
      <Touchable
        aria-label={[isPinned && 'Pinned', ...labels, details]
          .filter(Boolean)
          .join(', ')}
        style={tw.style(
          'gap-0.5 rounded-2xl py-3.5 pl-4 pr-12',
          isDraft
            ? 'border border-dashed border-noteTextMuted'
            : 'bg-noteSurface',
        )}
        {...props}>
        <PreviewLine
          line={titleLine}
          query={query}
          numberOfLines={2}
          style={tw`text-row font-medium text-text`}
        />
        {bodyLines.map((line, index) => (
          <PreviewLine
            key={index}
            line={line}
            query={query}
            numberOfLines={
              hasBodyMatch ? 2 : Math.floor(BODY_LINE_COUNT / bodyLines.length)
            }
            style={tw`text-label text-text`}
          />
        ))}
        <View style={tw`mt-1 flex-row items-center gap-1.5`}>
          {isPinned && <Pin size={13} color={colors.noteTextMuted} />}
          <Text
            numberOfLines={2}
            style={tw`shrink text-secondary text-noteTextMuted`}>
            {details}
          </Text>
        </View>
      </Touchable>
      <CornerButton
        title={titleLine.label}
        color={colors.noteTextMuted}
        onPress={onCornerPress}
        style={tw`absolute right-0 top-0`}
      />
    </View>
  );
}
