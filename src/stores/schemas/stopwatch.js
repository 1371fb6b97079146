import {z} from 'zod/v3';
import {flag, integer, optionalInteger} from './fields';

export const stopwatchSchema = z.object({
  state: z.enum(['idle', 'running', 'paused']).default('idle'),
  startedAt: optionalInteger,
  startedAtRealtimeMs: optionalInteger,
  bootCount: optionalInteger,
  accumulatedMs: integer.nonnegative().default(0),
  laps: z.array(integer.nonnegative()).default([]),
  minimized: flag,
});
