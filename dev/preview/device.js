import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Circle from 'lucide-react-native/icons/circle';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useWindowDimensions} from 'react-native';
import {getGeometry} from '../fakes/phone/geometry';
import {joinClassNames} from './layout';
import {usePhone} from './phone_context';
import {Screen} from './screen';

// The page's space for the bezel, the margins, the buttons and the controls.
const RESERVED_WIDTH = 480;
const RESERVED_HEIGHT = 120;
const BEZEL_WIDTH = 8;
const MIN_SCALE = 0.4;

function DeviceButton({Icon, label, onClick}) {
  return (
    <button onClick={() => onClick()}>
      <Icon size={16} color="currentColor" />
      {label}
    </button>
  );
}

export function Device() {
  const phone = usePhone();
  const {isLocked, torch} = phone.state;
  const {width, height} = getGeometry(phone.state);
  const page = useWindowDimensions();
  const scale = Math.max(
    MIN_SCALE,
    Math.min(
      1,
      (page.width - RESERVED_WIDTH) / width,
      (page.height - RESERVED_HEIGHT) / height,
    ),
  );

  return (
    <main className="device">
      <div
        style={{
          width: (width + 2 * BEZEL_WIDTH) * scale,
          height: (height + 2 * BEZEL_WIDTH) * scale,
        }}>
        <div
          className={joinClassNames('bezel', torch === 'on' && 'torch-on')}
          style={{padding: BEZEL_WIDTH, scale}}>
          <Screen />
        </div>
      </div>
      <nav className="button-row" aria-label="Phone buttons">
        <DeviceButton
          Icon={ChevronLeft}
          label="Back"
          onClick={phone.pressBack}
        />
        <DeviceButton Icon={Circle} label="Home" onClick={phone.pressHome} />
        <DeviceButton
          Icon={RotateCw}
          label="Rotate"
          onClick={phone.rotateScreen}
        />
        <DeviceButton
          Icon={Lock}
          label={isLocked ? 'Unlock' : 'Lock'}
          onClick={isLocked ? phone.unlockScreen : phone.lockScreen}
        />
      </nav>
    </main>
  );
}
