import {useTick} from '../hooks/use_tick';
import {useStore} from '../store_context';

export const FRAME_INTERVAL_MS = 30;

/** Returns the elapsed time, renewed every intervalMs while it runs in view. */
export function useElapsedMs(intervalMs, isInView) {
  const {stopwatch} = useStore();
  useTick(intervalMs, isInView && stopwatch.isRunning);
  return stopwatch.getElapsedMs();
}
