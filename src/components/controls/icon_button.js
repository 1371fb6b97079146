import {useTheme} from '../../theme/theme_context';
import {Touchable} from './touchable';

export function IconButton({
  icon: Icon,
  label,
  color,
  isFilled = false,
  size = 22,
  style,
  ...props
}) {
  const {colors, tw} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[tw`h-12 w-12 items-center justify-center rounded-full`, style]}
      {...props}>
      <Icon
        size={size}
        color={color ?? colors.text}
        fill={isFilled ? color : 'none'}
      />
    </Touchable>
  );
}
