import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {observer} from 'mobx-react-lite';
import {useWindowDimensions, View} from 'react-native';
import {STOPWATCH_STATES} from '../../stores/schemas/stopwatch';
import {useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {useStore} from '../store_context';

const MIN_LABEL_WIDTH = 50;
const ICON_WIDTH = 26;
// Above this, "Pause" and its icon exceed a third of a 320 dp card.
const MAX_FONT_SCALE_WITH_ICONS = 1;

export const StopwatchControls = observer(function StopwatchControls() {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const {isRunning} = stopwatch;
  const {fontScale} = useWindowDimensions();
  const hasIcons = fontScale <= MAX_FONT_SCALE_WITH_ICONS;
  const getButtonProps = icon => ({
    icon: hasIcons ? icon : null,
    style: [
      tw`flex-1 px-1.5`,
      {minWidth: MIN_LABEL_WIDTH * fontScale + (hasIcons ? ICON_WIDTH : 0)},
    ],
  });
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        variant="secondary"
        {...getButtonProps(RotateCcw)}
        label="Reset"
        isDisabled={stopwatch.record.state === STOPWATCH_STATES.idle}
        onPress={() => stopwatch.resetTime()}
      />
      <Button
        {...getButtonProps(isRunning ? Pause : Play)}
        label={isRunning ? 'Pause' : 'Start'}
        isRepeatable
        onPress={() => stopwatch.toggleRunning()}
      />
      <Button
        variant="secondary"
        {...getButtonProps(Flag)}
        label="Lap"
        isRepeatable
        isDisabled={!isRunning}
        onPress={() => stopwatch.addLap()}
      />
    </View>
  );
});
