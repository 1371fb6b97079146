import {Text} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {formatDuration} from '../../utils/format';

const TWO_DIGIT_HOURS_LENGTH = '00:00:00.00'.length;

/** Shows elapsedMs as hh:mm:ss.cs, in the same width past 100 hours. */
export function ElapsedTime({elapsedMs, fontSize}) {
  const {tw} = useTheme();
  const duration = formatDuration(elapsedMs);
  const fittedSize = (fontSize * TWO_DIGIT_HOURS_LENGTH) / duration.length;
  return (
    <Text
      role="timer"
      allowFontScaling={false}
      numberOfLines={1}
      style={[tw`font-light tabular-nums text-text`, {fontSize: fittedSize}]}>
      {duration.slice(0, -3)}
      <Text style={[tw`text-accentText`, {fontSize: fittedSize * 0.6}]}>
        {duration.slice(-3)}
      </Text>
    </Text>
  );
}
