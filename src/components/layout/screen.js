import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {ScrollView, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/theme_context';
import {IconButton} from '../controls/icon_button';

export const MAX_SCREEN_WIDTH = 600;

function Header({title, trailing}) {
  const {tw} = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`min-h-14 flex-row items-center gap-1.5 pl-1.5 pr-4`}>
      <IconButton
        icon={ArrowLeft}
        size={24}
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={tw`flex-1 text-title font-medium text-text`}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A centered column clear of the status bar and side cutouts. */
export function Screen({title, trailing, children}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={tw`w-full max-w-[${MAX_SCREEN_WIDTH}px] flex-1 self-center`}>
        {title && <Header title={title} trailing={trailing} />}
        {children}
      </View>
    </View>
  );
}

/** Returns the padding of a screen's content, which ends above the home bar. */
export function useContentPadding(extraBottomPadding = 0) {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: 16,
    paddingBottom: insets.bottom + 12 + extraBottomPadding,
  };
}

export function ScrollContent({children}) {
  const {tw} = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow gap-2.5`, useContentPadding()]}>
      {children}
    </ScrollView>
  );
}
