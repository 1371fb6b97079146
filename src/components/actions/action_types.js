import AppWindow from 'lucide-react-native/icons/app-window';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flashlight from 'lucide-react-native/icons/flashlight';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Scan from 'lucide-react-native/icons/scan';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';

// label is for lists, shortLabel for panel slots, and effect completes the
// sentence "Double tap …". chooser is the screen that completes the action.
export const ACTION_TYPES = {
  none: {label: 'No Action', icon: Ban, tint: 'neutral'},
  panel: {
    label: 'Open shortcut panel',
    shortLabel: 'Panel',
    effect: 'opens your panel',
    icon: LayoutGrid,
    tint: 'violet',
  },
  launch_app: {
    label: 'Launch app',
    chooser: 'AppChooser',
    icon: AppWindow,
    tint: 'blue',
  },
  contact: {
    label: 'Open contact',
    chooser: 'ContactChooser',
    icon: UserRound,
    tint: 'pink',
  },
  quick_note: {
    label: 'Quick note',
    shortLabel: 'Quick note',
    effect: 'starts a quick note',
    icon: NotebookPen,
    tint: 'amber',
  },
  clipboard: {
    label: 'Show clipboard history',
    shortLabel: 'Clipboard',
    effect: 'shows your clipboard',
    icon: ClipboardList,
    tint: 'blue',
  },
  stopwatch: {
    label: 'Start/stop stopwatch',
    shortLabel: 'Stopwatch',
    effect: 'starts the stopwatch',
    icon: Timer,
    tint: 'green',
  },
  flashlight: {
    label: 'Flashlight toggle',
    shortLabel: 'Flashlight',
    effect: 'toggles the flashlight',
    icon: Flashlight,
    tint: 'orange',
  },
  screenshot: {
    label: 'Screenshot',
    shortLabel: 'Screenshot',
    effect: 'takes a screenshot',
    icon: Scan,
    tint: 'violet',
  },
  notifications: {
    label: 'Open notifications',
    shortLabel: 'Notifications',
    effect: 'opens notifications',
    icon: Bell,
    tint: 'blue',
  },
};

export const CONTACT_MODES = {
  call: {label: 'Call', effect: 'calls', icon: Phone},
  message: {label: 'Message', effect: 'messages', icon: MessageCircle},
  view: {label: 'View', effect: 'shows', icon: UserRound},
};

export function getActionType(action) {
  return ACTION_TYPES[action?.type ?? 'none'];
}

/** Returns {label, shortLabel, effect} for action, with its app or contact. */
export function describeAction(action) {
  if (action?.packageName) {
    const {appLabel} = action;
    return {label: appLabel, shortLabel: appLabel, effect: `opens ${appLabel}`};
  }
  if (action?.contactMode) {
    const {contactName, contactMode} = action;
    const mode = CONTACT_MODES[contactMode];
    return {
      label: `${mode.label} ${contactName}`,
      shortLabel: contactName,
      effect: `${mode.effect} ${contactName}`,
    };
  }
  return getActionType(action);
}
