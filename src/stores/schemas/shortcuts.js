import {z} from 'zod/v3';
import {id, integer, optionalText} from './fields';

export const GESTURES = [
  'tap',
  'double_tap',
  'long_press',
  'swipe_down',
  'swipe_left',
  'swipe_right',
];

export const actionSchema = z.object({
  id,
  type: z.enum([
    'none',
    'panel',
    'launch_app',
    'contact',
    'quick_note',
    'clipboard',
    'stopwatch',
    'flashlight',
    'screenshot',
    'notifications',
  ]),
  packageName: optionalText,
  appLabel: optionalText,
  contactLookupKey: optionalText,
  contactName: optionalText,
  contactNumber: optionalText,
  contactMode: z.enum(['call', 'message', 'view']).nullable().default(null),
});

export const bindingSchema = z.object({
  id,
  gesture: z.enum(GESTURES),
  actionId: optionalText,
});

export const panelSlotSchema = z.object({id, position: integer, actionId: id});
