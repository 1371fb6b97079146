import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {IconButton} from './icon_button';
import {TextField} from './text_field';

export function SearchField({label, query, onChangeQuery, style, ...props}) {
  const {colors, tw} = useTheme();
  return (
    <View
      style={[
        tw`flex-row items-center gap-2.5 rounded-3xl bg-surfaceMuted pl-4`,
        style,
      ]}>
      <Search size={20} color={colors.textMuted} />
      <TextField
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`min-h-12 min-w-0 flex-1 text-body`}
        {...props}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          size={20}
          label="Clear search"
          color={colors.textMuted}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
