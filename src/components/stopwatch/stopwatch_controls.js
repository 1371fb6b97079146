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

const MIN_BUTTON_WIDTH = 80;

export const StopwatchControls = observer(function StopwatchControls() {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const {isRunning} = stopwatch;
  const {fontScale} = useWindowDimensions();
  const buttonStyle = [
    tw`flex-1 px-1.5`,
    {minWidth: MIN_BUTTON_WIDTH * fontScale},
  ];
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        variant="secondary"
        icon={RotateCcw}
        label="Reset"
        isDisabled={stopwatch.record.state === STOPWATCH_STATES.idle}
        onPress={() => stopwatch.resetTime()}
        style={buttonStyle}
      />
      <Button
        icon={isRunning ? Pause : Play}
        label={isRunning ? 'Pause' : 'Start'}
        isRepeatable
        onPress={() => stopwatch.toggleRunning()}
        style={buttonStyle}
      />
      <Button
        variant="secondary"
        icon={Flag}
        label="Lap"
        isRepeatable
        isDisabled={!isRunning}
        onPress={() => stopwatch.addLap()}
        style={buttonStyle}
      />
    </View>
  );
});
