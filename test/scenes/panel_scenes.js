import {buildContactAction, SAMPLE_CONTACTS} from '../../dev/sample_data';
import {
  openCard,
  pressControls,
  withSampleData,
  updatePhone,
  withTapAction,
} from './steps';

const FULL_PANEL = Array.from(
  {length: 16},
  (_, index) =>
    [
      'quick_note',
      'clipboard',
      'stopwatch',
      'flashlight',
      'screenshot',
      'notifications',
      'quick_settings',
    ][index % 7],
);

const [ANA, , BEN] = SAMPLE_CONTACTS;
const NAMESAKE_SLOTS = [
  buildContactAction(ANA, 'call'),
  buildContactAction({...ANA, lookupKey: 'silva', name: 'Ana Silva'}, 'view'),
  buildContactAction(BEN, 'call'),
  buildContactAction(BEN, 'message'),
];

const PEOPLE_SLOTS = 'Ana Ben Chloe Dev Elif Femi Greta Hugo Ines Jun Kira Leo'
  .split(' ')
  .map(name => buildContactAction({...ANA, lookupKey: name, name}, 'call'));

const openPanel = pressControls('Shortcut panel');

export const PANEL_SCENES = {
  panel_editor: {isMain: true, options: withSampleData(), steps: [openPanel]},
  panel_editor_empty: {steps: [openPanel]},
  panel_editor_locked: {
    options: {slots: FULL_PANEL.slice(0, 9)},
    steps: [openPanel],
  },
  panel_editor_limit: {
    options: {slots: FULL_PANEL.slice(0, 6)},
    steps: [pressControls('Shortcut panel', 'Add')],
  },
  panel_editor_unwritten: {
    options: {slots: FULL_PANEL.slice(0, 4)},
    steps: [
      openPanel,
      updatePhone({failsStorageWrites: true}),
      pressControls('Remove Clipboard'),
    ],
  },
  card_panel_namesakes: {
    options: withTapAction('panel', {}, {slots: NAMESAKE_SLOTS}),
    steps: [openCard('tap')],
  },
  card_panel_people: {
    options: withTapAction('panel', {}, {isPremium: true, slots: PEOPLE_SLOTS}),
    steps: [openCard('tap')],
  },
  card_panel: {
    isMain: true,
    options: withSampleData(),
    steps: [openCard('tap')],
  },
  card_panel_full: {
    isMain: true,
    options: withTapAction('panel', {}, {isPremium: true, slots: FULL_PANEL}),
    steps: [openCard('tap')],
  },
  card_panel_empty: {options: withTapAction('panel'), steps: [openCard('tap')]},
};
