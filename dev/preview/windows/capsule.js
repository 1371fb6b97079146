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

export function Capsule({capsule}) {
  const {clock, pressCapsule} = usePhone();
  useRenderInterval(200);
  const {x, y, height, alignment, isRunning, style} = capsule;
  const runningMs = isRunning
    ? clock.getElapsedRealtimeMs() - capsule.startedAtRealtimeMs
    : 0;

  return (
    <button
      data-testid="capsule"
      className={joinClassNames('capsule', alignment, !isRunning && 'dimmed')}
      style={{
        left: x,
        top: y,
        height,
        color: style.textColor,
        backgroundColor: style.backgroundColor,
        borderColor: style.borderColor,
      }}
      onClick={pressCapsule}>
      {style.iconColor && <Timer size={14} color={style.iconColor} />}
      {formatDuration(capsule.accumulatedMs + runningMs)}
    </button>
  );
}
