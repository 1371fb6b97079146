import {z} from 'zod/v3';
import {flag, id, integer, optionalText} from './fields';

export const GESTURES = [
  'tap',
  'double_tap',
  'long_press',
  'swipe_down',
  'swipe_left',
  'swipe_right',
];

export const CONTACT_MODES = {call: 'call', message: 'message', view: 'view'};
export const NOTE_MODES = {copy: 'copy', open: 'open'};

export const actionTypeSchema = z.enum([
  'none',
  'panel',
  'launch_app',
  'contact',
  'quick_note',
  'show_notes',
  'note',
  'clipboard',
  'stopwatch',
  'flashlight',
  'screenshot',
  'lock_screen',
  'notifications',
  'quick_settings',
  'back',
  'recents',
  'play_pause',
  'next_track',
  'previous_track',
]);

/** The fields that must not be null in an action of each type. */
export const REQUIRED_FIELDS = {
  launch_app: ['packageName', 'appLabel'],
  contact: ['contactLookupKey', 'contactName', 'contactNumber', 'contactMode'],
  note: ['noteId', 'noteMode'],
};

const actionFields = {
  type: actionTypeSchema,
  packageName: optionalText,
  appLabel: optionalText,
  contactLookupKey: optionalText,
  contactName: optionalText,
  contactNumber: optionalText,
  contactNumberLabel: optionalText,
  contactMode: z.nativeEnum(CONTACT_MODES).nullable().default(null),
  noteId: optionalText,
  noteMode: z.nativeEnum(NOTE_MODES).nullable().default(null),
};

const hasRequiredFields = action =>
  (REQUIRED_FIELDS[action.type] ?? []).every(name => action[name] !== null);

/** An action without its id. */
export const actionFieldsSchema = z
  .object(actionFields)
  .refine(hasRequiredFields);

export const actionSchema = z
  .object({id, ...actionFields})
  .refine(hasRequiredFields);

export const bindingSchema = z.object({
  id,
  gesture: z.enum(GESTURES),
  actionId: optionalText,
  /** Tells a chosen No Action from the initial one. */
  isChosen: flag,
});

export const panelSlotSchema = z.object({id, position: integer, actionId: id});
