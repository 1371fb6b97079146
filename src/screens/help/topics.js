import AppWindow from 'lucide-react-native/icons/app-window';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Landmark from 'lucide-react-native/icons/landmark';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import {ACCESSIBILITY_STATUSES} from '../../stores/System';

const OPEN_APP_INFO = {
  label: 'Open App info',
  run: ({system}) => system.openAppSettings(),
};

// The Accessibility screen shows the disclosure before it opens the settings.
const OPEN_ACCESSIBILITY = {
  label: 'Go to Accessibility',
  run: (root, navigation) => navigation.navigate('Accessibility'),
};

/**
 * The answers, by the topic parameter of the HelpAnswer route. A step is
 * {text, action}, and its optional action {label, run(root, navigation),
 * isShown(root)}.
 */
export const TOPICS = {
  stopped_service: {
    title: 'Gestures stop after a while',
    icon: BatteryCharging,
    tint: 'green',
    message:
      'Some phones stop apps in the background to save battery. A force stop always switches Brim off.',
    steps: [
      {
        text: 'Find Brim under All apps, and choose Unrestricted or Don’t optimize.',
        action: {
          label: 'Open battery settings',
          run: ({help}) => help.openBatterySettings(),
        },
      },
      {
        text: 'Allow Autostart, if your phone has it. On a Samsung, keep Brim out of Sleeping apps.',
        action: OPEN_APP_INFO,
      },
      {
        text: 'If gestures are off now, turn Brim off and on again in Accessibility.',
        action: {
          ...OPEN_ACCESSIBILITY,
          isShown: ({system}) =>
            system.accessibilityStatus !== ACCESSIBILITY_STATUSES.granted,
        },
      },
    ],
  },
  restricted_setting: {
    title: 'The switch is grayed out',
    icon: ToggleLeft,
    tint: 'blue',
    message:
      'From Android 13, an app installed outside a store needs one more approval before you can turn it on.',
    steps: [
      {
        text: 'In App info, tap ⋮, then “Allow restricted settings”.',
        action: OPEN_APP_INFO,
      },
      {text: 'Turn on Brim in Accessibility.', action: OPEN_ACCESSIBILITY},
    ],
    footnote:
      'While Android’s Advanced Protection is on, it may block Brim altogether.',
  },
  blocked_window: {
    title: 'An app or card doesn’t open',
    icon: AppWindow,
    tint: 'violet',
    message:
      'If a gesture vibrates and nothing opens, your phone is holding Brim back.',
    steps: [
      {
        text: 'On Xiaomi and similar phones, open “Other permissions” and allow new windows while running in the background.',
        action: OPEN_APP_INFO,
      },
      {
        text: 'Cards need “Display over other apps”. Choose Brim in the list, and check that it’s allowed.',
        action: {
          label: 'Open settings',
          run: ({system}) => system.openOverlaySettings(),
        },
      },
    ],
    footnote:
      'Cards never open on the lock screen. Settings and some banking apps hide them too.',
  },
  missed_copy: {
    title: 'A copy wasn’t saved',
    icon: ClipboardList,
    tint: 'blue',
    message:
      'Android doesn’t tell apps about every copy. Brim notices a tap on Copy, and Android’s clipboard preview. Samsung and Xiaomi phones show no preview, so more of their copies need “Save current clipboard”.',
    steps: [
      {
        text: 'Check that “Save what I copy” is on.',
        action: {
          label: 'Open Clipboard',
          run: (root, navigation) => navigation.navigate('Clipboard'),
        },
      },
      {
        text: 'After a missed copy, open the clipboard card and tap “Save current clipboard”.',
      },
    ],
    footnote:
      'Brim skips images, text that an app marks as sensitive, and copies that it sees come from a password field.',
  },
  bank_app: {
    title: 'My bank app won’t start',
    icon: Landmark,
    tint: 'orange',
    message:
      'Some banking apps refuse to start while any accessibility service is on. Pausing Brim isn’t enough for them.',
    showsAccessibilityStatus: true,
    steps: [
      {
        text: 'Turn off Brim’s service. Your notes, clipboard history and shortcuts all stay.',
        action: {
          label: 'Turn off the service',
          run: ({help}) => help.disableAccessibility(),
          isShown: ({system}) =>
            system.accessibilityStatus !== ACCESSIBILITY_STATUSES.missing,
        },
      },
      {text: 'Use your bank app. Gestures are off meanwhile.'},
      {text: 'Afterwards, tap Fix on Brim’s Home to turn it on again.'},
    ],
  },
};
