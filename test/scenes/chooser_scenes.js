import {buildLaunchAction, SAMPLE_APPS} from '../../dev/sample_data';
import {pressControls, typeText, withSampleData} from './steps';

const openContacts = pressControls('Gestures', 'Swipe left', 'Open contact');

const openApps = pressControls('Gestures', 'Double tap', 'Launch app');

const openSlotApps = pressControls('Shortcut panel', 'Add', 'Launch app');

const tickApps = labels => async phone => {
  for (const label of labels) {
    await phone.getControl('checkbox', label).click();
  }
};

const THREE_SLOTS = {
  slots: [buildLaunchAction(SAMPLE_APPS[0]), 'flashlight', 'stopwatch'],
};

export const CHOOSER_SCENES = {
  app_chooser: {
    options: withSampleData(
      {},
      {
        apps: [
          ...SAMPLE_APPS,
          {...SAMPLE_APPS[2], packageName: 'org.example.camera'},
        ],
      },
    ),
    steps: [openApps],
  },
  app_chooser_no_results: {steps: [openApps, typeText('zzz')]},
  app_chooser_several: {
    options: THREE_SLOTS,
    steps: [openSlotApps, tickApps(['Browser', 'Calendar'])],
  },
  app_chooser_several_none: {options: THREE_SLOTS, steps: [openSlotApps]},
  app_chooser_several_search: {
    isMain: true,
    options: THREE_SLOTS,
    steps: [openSlotApps, tickApps(['Browser']), typeText('ma')],
  },
  app_chooser_several_full: {
    options: THREE_SLOTS,
    steps: [openSlotApps, tickApps(['Browser', 'Calendar', 'Camera', 'Maps'])],
  },
  contact_chooser_number_search: {
    options: {canReadContacts: true},
    steps: [openContacts, typeText('555 018')],
  },
  contact_chooser: {options: {canReadContacts: true}, steps: [openContacts]},
  contact_chooser_mode: {
    isMain: true,
    options: {canReadContacts: true},
    steps: [openContacts, pressControls('Ana')],
  },
  contact_chooser_empty: {
    options: {canReadContacts: true, contacts: []},
    steps: [openContacts],
  },
  contact_chooser_denied: {
    options: {contactsDialogAnswer: 'deny'},
    steps: [openContacts],
  },
};
