import {RETENTION_DAY_COUNT} from '../../stores/TrimmedClips';

/** The privacy policy as [heading, [title, text][]]. It mirrors docs/privacy.md. */
export const PRIVACY_SECTIONS = [
  [
    'What Brim reads',
    [
      [
        'Touches on the notch',
        'Through the accessibility service, which also shows the stopwatch and runs the actions you choose: back, recent apps, lock screen, screenshot, notifications and quick settings.',
      ],
      [
        'Copies, if you ask',
        'While “Save what I copy” is on, Brim sees which window opens, which field you select and the text you tap, to notice a copy. It also reads the clipboard when you use “Save current clipboard” or “Insert a copy”.',
      ],
      [
        'Passwords',
        'Brim skips text marked as sensitive, and copies that it sees come from a password field. It can’t recognize any other password, and would save it like other text.',
      ],
      [
        'Contacts, if you allow it',
        'Names and numbers while you choose a contact, and that contact’s current name and number when its shortcut runs and when you open Brim.',
      ],
      [
        'Your apps',
        'Their names and icons, to show your shortcuts and where a copy came from. The icons stay in Brim’s cache.',
      ],
    ],
  ],
  [
    'What Brim keeps, and how long',
    [
      [
        'Notes, drafts and shortcuts',
        'Until you delete them. A contact shortcut holds the name, one number with its label, and a link to the contact.',
      ],
      [
        'Clipboard history',
        `Each copy’s text, app and time, until you delete it or a newer copy replaces it. If a lower limit removes several at once, they are set aside for ${RETENTION_DAY_COUNT} days.`,
      ],
      [
        'Settings, stopwatch and Premium',
        'Until you clear Brim’s storage. Premium is Google Play’s receipt, without payment details.',
      ],
      [
        'Damaged data',
        'If saved data is ever damaged, the unreadable part is set aside until you clear Brim’s storage.',
      ],
    ],
  ],
  [
    'What Brim sends',
    [
      [
        'A request for the free limits',
        'Brim may ask its server how many notes, copies and shortcuts are free. The request holds nothing about you. The server sees your IP address, and stores nothing.',
      ],
      [
        'Purchases',
        'Google Play handles payment, and tells Brim whether you own Premium.',
      ],
      [
        'A backup, if you save one',
        'It goes where you choose and isn’t encrypted. Brim is left out of Android’s own backup.',
      ],
    ],
  ],
  [
    'How to delete it',
    [
      [
        'Single items',
        'Delete notes, drafts, copies and shortcuts on their screens. “Clear unpinned” also deletes copies that were set aside.',
      ],
      [
        'Everything',
        'Uninstall Brim, or clear its storage in App info. Backup files stay until you delete them.',
      ],
    ],
  ],
];
