import {getEnv} from 'mobx-state-tree';
import {useStore} from '../store_context';
import {useTick} from './use_tick';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the wall time for relative dates, renewed each minute while isActive. */
export function useNowMs(isActive) {
  useTick(REFRESH_INTERVAL_MS, isActive);
  return getEnv(useStore()).clock.getWallTimeMs();
}
