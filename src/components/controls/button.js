import {ActivityIndicator, Text} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Touchable} from './touchable';

function getVariantColors(variant, colors) {
  const variants = {
    primary: [colors.accent, colors.onAccent],
    secondary: [colors.surfaceMuted, colors.text],
    quiet: ['transparent', colors.textMuted],
    link: ['transparent', colors.accentText],
    danger: [colors.danger, colors.onDanger],
    onDanger: [colors.onDanger, colors.danger],
    disabled: [colors.surfaceMuted, colors.textMuted],
  };
  return variants[variant];
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const {colors, tw} = useTheme();
  // A translucent accent would look brown on a dark surface.
  const isNeutral = isDisabled && variant === 'primary';
  const [backgroundColor, color] = getVariantColors(
    isNeutral ? 'disabled' : variant,
    colors,
  );
  const padding = backgroundColor === 'transparent' ? 'px-3' : 'px-5';
  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        tw`min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-3xl py-1 ${padding}`,
        {backgroundColor},
        isDisabled && !isNeutral && tw`opacity-40`,
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {Icon && <Icon size={18} color={color} />}
      <Text style={[tw`shrink text-center text-body font-medium`, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}
