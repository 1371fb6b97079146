import BatteryFull from 'lucide-react-native/icons/battery-full';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Music from 'lucide-react-native/icons/music';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import {joinClassNames} from '../layout';
import {usePhone} from '../phone_context';
import {TimeText} from './time_text';

export function StatusBar() {
  const {state} = usePhone();
  const NetworkIcon = state.isAirplaneMode ? Plane : Wifi;
  const hasCornerCutout =
    state.cutoutShape === 'corner_hole' && state.rotation === 0;
  return (
    <div
      className={joinClassNames('status-bar', hasCornerCutout && 'indented')}>
      <time>
        <TimeText />
      </time>
      {state.media?.isPlaying && (
        <span
          className="media-status"
          role="img"
          aria-label={`Playing track ${state.media.trackNumber}`}>
          <Music size={13} color="currentColor" />
          {state.media.trackNumber}
        </span>
      )}
      {state.torch === 'on' && <Flashlight size={14} color="currentColor" />}
      <NetworkIcon size={15} color="currentColor" />
      <BatteryFull size={18} color="currentColor" />
    </div>
  );
}
