export function createFakeClock({clock}, runtime) {
  return {
    getWallTimeMs: clock.getWallTimeMs,
    getElapsedRealtimeMs: clock.getElapsedRealtimeMs,
    getBootCount: clock.getBootCount,
    addTimeChangeListener: listener =>
      runtime.addListener('timeChange', listener),
  };
}
