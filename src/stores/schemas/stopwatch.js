import {z} from 'zod/v3';
import {flag, integer, optionalInteger} from './fields';

export const STOPWATCH_STATES = {
  idle: 'idle',
  running: 'running',
  paused: 'paused',
};

export const stopwatchSchema = z.object({
  state: z.enum(Object.values(STOPWATCH_STATES)).default(STOPWATCH_STATES.idle),
  startedAt: optionalInteger,
  startedAtRealtimeMs: optionalInteger,
  bootCount: optionalInteger,
  accumulatedMs: integer.nonnegative().default(0),
  laps: z.array(integer.nonnegative()).default([]),
  minimized: flag,
});
