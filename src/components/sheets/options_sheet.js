import {useEffect, useRef} from 'react';
import {Text, useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/theme_context';
import {Touchable} from '../controls/touchable';

const MAX_HEIGHT_FRACTION = 0.8;

function Option({option: {label, icon: Icon, isDestructive}, onPress}) {
  const {colors, tw} = useTheme();
  const color = isDestructive ? colors.error : colors.text;
  return (
    <Touchable
      onPress={onPress}
      style={tw`min-h-14 flex-row items-center gap-4 px-6 py-2`}>
      <Icon size={22} color={color} />
      <Text style={[tw`flex-1 text-row font-medium`, {color}]}>{label}</Text>
    </Touchable>
  );
}

/**
 * A bottom sheet that opens when mounted. options is an array of
 * {label, icon, isDestructive, onSelect}. onSelect runs after onClose, because
 * the sheet's window would keep the keyboard from a screen opened beneath it.
 */
export function OptionsSheet({title, message, options, onClose, children}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const sheet = useRef(null);
  const selectedOption = useRef(null);

  useEffect(() => {
    sheet.current.show();
  }, []);

  function selectOption(option) {
    selectedOption.current = option;
    sheet.current.hide();
  }

  function finishSelection() {
    const option = selectedOption.current;
    selectedOption.current = null;
    onClose();
    option?.onSelect?.();
  }

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      keyboardHandlerEnabled={false}
      defaultOverlayOpacity={0.5}
      backdropProps={{role: 'button', 'aria-label': 'Close'}}
      onClose={finishSelection}
      indicatorStyle={tw`mb-2 mt-2.5 h-1 w-9 bg-outline opacity-60`}
      containerStyle={tw`max-w-[600px] self-center rounded-t-[28px] bg-surface`}>
      <ScrollView
        style={{maxHeight: height * MAX_HEIGHT_FRACTION}}
        contentContainerStyle={{paddingBottom: insets.bottom + 8}}>
        <View style={tw`gap-1 px-6 pb-2 pt-2`}>
          {title && (
            <Text
              role="heading"
              numberOfLines={2}
              style={tw`text-title font-medium text-text`}>
              {title}
            </Text>
          )}
          {message && (
            <Text
              numberOfLines={title ? undefined : 1}
              style={tw`text-[14px] leading-5 text-textMuted`}>
              {message}
            </Text>
          )}
        </View>
        {children}
        {options.map(option => (
          <Option
            key={option.label}
            option={option}
            onPress={() => selectOption(option)}
          />
        ))}
      </ScrollView>
    </ActionSheet>
  );
}
