import SearchX from 'lucide-react-native/icons/search-x';
import {ActivityIndicator, ScrollView, Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {IconTile} from '../icons/icon_tile';

/** action, when given, is the props of a Button. isCompact suits a card. */
export function EmptyState({
  icon,
  tint,
  title,
  message,
  action,
  isCompact = false,
}) {
  const {tw} = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={isCompact && tw`grow-0`}
      contentContainerStyle={tw.style(
        'grow items-center justify-center px-7',
        isCompact ? 'pb-3 pt-2' : 'pb-32 pt-4',
      )}>
      {icon && <IconTile icon={icon} tint={tint} size={isCompact ? 48 : 84} />}
      <Text
        role="heading"
        style={tw.style(
          'text-center font-medium text-text',
          isCompact ? 'mt-2 text-row' : 'mt-5 text-title',
        )}>
        {title}
      </Text>
      <Text
        style={tw.style(
          'max-w-[360px] text-center text-textMuted',
          isCompact ? 'mt-1 text-secondary' : 'mt-2 text-body',
        )}>
        {message}
      </Text>
      {action && <Button style={isCompact ? tw`mt-3` : tw`mt-6`} {...action} />}
    </ScrollView>
  );
}

export function NoResultsState({isCompact}) {
  return (
    <EmptyState
      icon={SearchX}
      tint="neutral"
      title="No matches"
      message="Check the spelling, or try fewer words."
      isCompact={isCompact}
    />
  );
}

export function LoadingState() {
  const {colors, tw} = useTheme();
  return (
    <View style={tw`grow items-center justify-center py-10`}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessibilityLabel="Loading"
      />
    </View>
  );
}
