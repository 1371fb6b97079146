import AppWindow from 'lucide-react-native/icons/app-window';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import Flashlight from 'lucide-react-native/icons/flashlight';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackageX from 'lucide-react-native/icons/package-x';
import Phone from 'lucide-react-native/icons/phone';
import Play from 'lucide-react-native/icons/play';
import Scan from 'lucide-react-native/icons/scan';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import {CONTACT_MODES, NOTE_MODES} from '../../stores/schemas/shortcuts';
import {getNoteTitle} from '../../utils/note_summary';

/** The titles of the picker's sections, in order. */
export const ACTION_SECTIONS = {
  open: 'Open',
  notes: 'Notes',
  tools: 'Tools',
  phone: 'Phone',
  media: 'Media',
};

export const CONTACT_MODE_TYPES = {
  [CONTACT_MODES.call]: {label: 'Call', effect: 'calls', icon: Phone},
  [CONTACT_MODES.message]: {
    label: 'Message',
    effect: 'messages',
    icon: MessageCircle,
  },
  [CONTACT_MODES.view]: {label: 'View', effect: 'shows', icon: UserRound},
};

export const NOTE_MODE_TYPES = {
  [NOTE_MODES.copy]: {label: 'Copy', effect: 'copies', icon: Copy},
  [NOTE_MODES.open]: {label: 'Open', effect: 'opens', icon: Maximize2},
};

function describeApp({appLabel}) {
  return {label: appLabel, shortLabel: appLabel, effect: `opens ${appLabel}`};
}

function describeContact({contactMode, contactName, contactNumberLabel}) {
  const mode = CONTACT_MODE_TYPES[contactMode];
  const hasNumberLabel =
    contactNumberLabel && contactMode !== CONTACT_MODES.view;
  const suffix = hasNumberLabel ? ` (${contactNumberLabel})` : '';
  return {
    label: `${mode.label} ${contactName}${suffix}`,
    shortLabel: contactName,
    effect: `${mode.effect} ${contactName}`,
    badge: mode,
  };
}

function describeNote({noteMode}, note) {
  const mode = NOTE_MODE_TYPES[noteMode];
  const title = note && getNoteTitle(note.text);
  const subject = title ? `“${title}”` : 'a note';
  return {
    label: `${mode.label} ${subject}`,
    shortLabel: title || 'Note',
    effect: `${mode.effect} ${subject}`,
  };
}

/**
 * How each action type is shown, in the picker's order. label is for lists,
 * shortLabel for panel slots, and effect completes the sentence "Double tap …".
 *
 * A type with required fields has the chooser screen that supplies them, and a
 * describe(action, note) that returns its texts. If its subject can disappear,
 * it has missingLabel, missingIcon and describeMissing(action).
 */
export const ACTION_TYPES = {
  none: {label: 'No Action', icon: Ban, tint: 'neutral'},
  panel: {
    section: 'open',
    label: 'Open shortcut panel',
    shortLabel: 'Panel',
    effect: 'opens your panel',
    icon: LayoutGrid,
    tint: 'violet',
    isGestureOnly: true,
  },
  launch_app: {
    section: 'open',
    label: 'Launch app',
    chooser: 'AppChooser',
    describe: describeApp,
    missingLabel: 'App not found',
    missingIcon: PackageX,
    describeMissing: ({appLabel}) => `${appLabel} is no longer on this phone.`,
    icon: AppWindow,
    tint: 'blue',
  },
  contact: {
    section: 'open',
    label: 'Open contact',
    chooser: 'ContactChooser',
    describe: describeContact,
    icon: UserRound,
    tint: 'pink',
  },
  quick_note: {
    section: 'notes',
    label: 'Quick note',
    shortLabel: 'Quick note',
    effect: 'starts a quick note',
    icon: NotebookPen,
    tint: 'amber',
  },
  show_notes: {
    section: 'notes',
    label: 'Show notes',
    shortLabel: 'Notes',
    effect: 'shows your notes',
    icon: List,
    tint: 'amber',
  },
  note: {
    section: 'notes',
    label: 'Use one note',
    chooser: 'NoteChooser',
    describe: describeNote,
    missingLabel: 'Note not found',
    missingIcon: FileX,
    describeMissing: () => 'The note was deleted.',
    icon: StickyNote,
    tint: 'amber',
  },
  clipboard: {
    section: 'tools',
    label: 'Show clipboard history',
    shortLabel: 'Clipboard',
    effect: 'shows your clipboard',
    icon: ClipboardList,
    tint: 'blue',
  },
  stopwatch: {
    section: 'tools',
    label: 'Start/stop stopwatch',
    shortLabel: 'Stopwatch',
    effect: 'starts the stopwatch',
    icon: Timer,
    tint: 'green',
  },
  flashlight: {
    section: 'tools',
    label: 'Flashlight toggle',
    shortLabel: 'Flashlight',
    effect: 'toggles the flashlight',
    icon: Flashlight,
    tint: 'orange',
  },
  screenshot: {
    section: 'phone',
    label: 'Screenshot',
    shortLabel: 'Screenshot',
    effect: 'takes a screenshot',
    icon: Scan,
    tint: 'violet',
  },
  lock_screen: {
    section: 'phone',
    label: 'Lock screen',
    shortLabel: 'Lock',
    effect: 'locks the screen',
    icon: Lock,
    tint: 'violet',
  },
  notifications: {
    section: 'phone',
    label: 'Open notifications',
    shortLabel: 'Notifications',
    effect: 'opens notifications',
    icon: Bell,
    tint: 'blue',
  },
  quick_settings: {
    section: 'phone',
    label: 'Quick settings',
    shortLabel: 'Quick settings',
    effect: 'opens quick settings',
    icon: SlidersHorizontal,
    tint: 'blue',
  },
  back: {
    section: 'phone',
    label: 'Back',
    shortLabel: 'Back',
    effect: 'goes back',
    icon: Undo2,
    tint: 'neutral',
  },
  recents: {
    section: 'phone',
    label: 'Recent apps',
    shortLabel: 'Recents',
    effect: 'shows recent apps',
    icon: Copy,
    tint: 'neutral',
  },
  play_pause: {
    section: 'media',
    label: 'Play/pause',
    shortLabel: 'Play/pause',
    effect: 'plays or pauses',
    icon: Play,
    tint: 'pink',
  },
  next_track: {
    section: 'media',
    label: 'Next track',
    shortLabel: 'Next',
    effect: 'plays the next track',
    icon: SkipForward,
    tint: 'pink',
  },
  previous_track: {
    section: 'media',
    label: 'Previous track',
    shortLabel: 'Previous',
    effect: 'plays the previous track',
    icon: SkipBack,
    tint: 'pink',
  },
};

/** action is null for No Action. */
export function getActionType(action) {
  return ACTION_TYPES[action?.type ?? 'none'];
}

/**
 * Returns {label, shortLabel, effect, badge} for action. note is the record
 * that a note action refers to, if it is loaded.
 */
export function describeAction(action, note) {
  const {describe, label, shortLabel, effect} = getActionType(action);
  return describe ? describe(action, note) : {label, shortLabel, effect};
}
