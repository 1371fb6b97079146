import {z} from 'zod/v3';
import {
  CAPSULE_STYLE_NAMES,
  DEFAULT_CAPSULE_STYLE,
} from '../../theme/capsule_styles';
import {ACCENTS, DEFAULT_ACCENT} from '../../theme/tokens';
import {NO_CUTOUT_ZONE} from '../../utils/zone_geometry';
import {flag, integer} from './fields';

export const settingsSchema = z.object({
  serviceEnabled: z.boolean().default(true),
  clipCaptureEnabled: flag,
  isZoneAdjusted: flag,
  zoneWidthDp: integer.default(NO_CUTOUT_ZONE.zoneWidthDp),
  zoneHeightDp: integer.default(NO_CUTOUT_ZONE.zoneHeightDp),
  zoneOffsetDp: integer.default(NO_CUTOUT_ZONE.zoneOffsetDp),
  hapticLevel: integer.min(0).max(3).default(2),
  theme: z.enum(['system', 'light', 'dark']).default('dark'),
  hidesInLandscape: flag,
  accent: z.enum(Object.keys(ACCENTS)).default(DEFAULT_ACCENT),
  capsuleStyle: z.enum(CAPSULE_STYLE_NAMES).default(DEFAULT_CAPSULE_STYLE),
  onboardingDone: flag,
  onboardingStepIndex: integer.nonnegative().default(0),
});
