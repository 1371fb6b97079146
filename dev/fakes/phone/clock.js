const DEFAULT_WALL_TIME_MS = new Date(2027, 0, 12, 9, 41).getTime();
const INITIAL_UPTIME_MS = 30000;

/**
 * Creates the phone's clock. It is frozen between calls to advanceTime
 * unless isRealTime is true.
 */
export function createClock({
  isRealTime = false,
  wallTimeMs = isRealTime ? Date.now() : DEFAULT_WALL_TIME_MS,
  bootCount = 1,
} = {}) {
  const createdAt = Date.now();
  let advancedMs = 0;
  let wallOffsetMs = wallTimeMs;
  let uptimeOffsetMs = INITIAL_UPTIME_MS;

  const getElapsedMs = () =>
    advancedMs + (isRealTime ? Date.now() - createdAt : 0);

  return {
    getWallTimeMs: () => wallOffsetMs + getElapsedMs(),
    getElapsedRealtimeMs: () => uptimeOffsetMs + getElapsedMs(),
    getBootCount: () => bootCount,
    advanceTime(durationMs) {
      advancedMs += durationMs;
    },
    setWallTime(timeMs) {
      wallOffsetMs = timeMs - getElapsedMs();
    },
    recordBoot() {
      bootCount += 1;
      uptimeOffsetMs = -getElapsedMs();
    },
  };
}
