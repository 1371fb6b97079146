import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {PixelRatio, Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {ToggleTrack} from '../controls/toggle';
import {Touchable} from '../controls/touchable';

// At a font scale of 1.
const MAX_LINE_COUNT = 3;

/** A row of a Group. It is a control when onPress is given. */
export function Row({
  leading,
  title,
  subtitle,
  hasError = false,
  trailing,
  hasChevron = false,
  isSelected = false,
  style,
  ...props
}) {
  const {colors, tw} = useTheme();
  const Container = props.onPress ? Touchable : View;
  const lineCount = Math.ceil(MAX_LINE_COUNT * PixelRatio.getFontScale());
  return (
    <Container
      style={[
        tw`min-h-14 flex-row items-center gap-3.5 px-3.5 py-2`,
        subtitle && tw`min-h-16`,
        isSelected && tw`bg-accentMuted`,
        style,
      ]}
      {...props}>
      {leading}
      <View style={tw`flex-1`}>
        <Text
          numberOfLines={lineCount}
          style={tw`text-row font-medium text-text`}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            numberOfLines={lineCount}
            style={tw.style(
              'text-secondary',
              hasError ? 'text-error' : 'text-textMuted',
            )}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <CircleCheck size={22} color={colors.accentText} />}
      {hasChevron && !isSelected && (
        <ChevronRight size={18} color={colors.textMuted} />
      )}
    </Container>
  );
}

/** A row that is one option of a single choice. */
export function ChoiceRow(props) {
  return <Row role="radio" aria-checked={props.isSelected} {...props} />;
}

export function ToggleRow({isOn, onChange, ...props}) {
  const {tw} = useTheme();
  return (
    <Row
      role="switch"
      isRepeatable
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} />}
      style={tw`px-4`}
      {...props}
    />
  );
}
