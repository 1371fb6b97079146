import {useMemo} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {summarizeNote} from '../../utils/note_summary';
import {Touchable} from '../controls/touchable';
import {HighlightedText} from '../lists/highlighted_text';
import {DeleteDraftButton, OpenNoteButton} from '../notes/row_buttons';

function MenuButton({option: {label, icon: Icon, isDestructive, onSelect}}) {
  const {colors, tw} = useTheme();
  const color = isDestructive ? colors.error : colors.text;
  return (
    <Touchable
      onPress={onSelect}
      style={tw`min-h-14 min-w-14 items-center justify-center gap-0.5 rounded-2xl px-1`}>
      <Icon size={18} color={color} />
      <Text
        maxFontSizeMultiplier={1.5}
        style={[tw`text-caption font-medium`, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A note or a draft in the Notes card. A card cannot open a sheet, so
 * menuOptions, when given, replace the button that opens or deletes it.
 */
export function CardNoteCell({
  text,
  query,
  status,
  date,
  isDraft = false,
  hasDivider,
  menuOptions,
  onCornerPress,
  ...props
}) {
  const {colors, tw} = useTheme();
  const summary = useMemo(() => summarizeNote(text, query), [text, query]);
  const title = summary.titleLine.label;
  const CornerButton = isDraft ? DeleteDraftButton : OpenNoteButton;
  return (
    <View
      style={[
        tw`flex-row items-center pr-1`,
        hasDivider && tw`border-t border-border`,
        menuOptions && tw`bg-surfaceMuted`,
      ]}>
      <Touchable
        style={tw`min-h-15 flex-1 justify-center py-2.5 pl-4`}
        {...props}>
        <HighlightedText
          text={title}
          query={query}
          numberOfLines={menuOptions ? 1 : 2}
          style={tw`text-body leading-5 text-text`}
        />
        <HighlightedText
          text={[status, summary.detail].filter(Boolean).join(' · ') || date}
          query={summary.hasBodyMatch ? query : ''}
          numberOfLines={summary.hasBodyMatch ? 2 : 1}
          style={tw.style(
            'text-secondary',
            isDraft ? 'text-accentText' : 'text-textMuted',
          )}
        />
      </Touchable>
      {menuOptions?.map(option => (
        <MenuButton key={option.label} option={option} />
      )) ?? (
        <CornerButton
          title={title}
          color={colors.textMuted}
          onPress={onCornerPress}
        />
      )}
    </View>
  );
}
