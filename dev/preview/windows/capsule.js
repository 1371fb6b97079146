import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import {joinClassNames} from '../layout';
import {usePhone, useRenderInterval} from '../phone_context';

const padTwoDigits = value => String(value).padStart(2, '0');

function formatDuration(durationMs) {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

export function Capsule({capsule, handlers}) {
  const {clock} = usePhone();
  useRenderInterval(200);
  const {x, y, height, alignment, isRunning, style} = capsule;
  const runningMs = isRunning
    ? clock.getElapsedRealtimeMs() - capsule.startedAtRealtimeMs
    : 0;
  const Icon = isRunning ? Timer : Pause;

  return (
    <button
      data-testid="capsule"
      className={joinClassNames('capsule', alignment)}
      style={{
        left: x,
        top: y,
        height,
        color: style.textColor,
        backgroundColor: style.backgroundColor,
        borderColor: style.borderColor,
      }}
      {...handlers}>
      {style.iconColor && <Icon size={14} color={style.iconColor} />}
      {formatDuration(capsule.accumulatedMs + runningMs)}
    </button>
  );
}
