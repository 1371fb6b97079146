import {SAMPLE_APPS} from '../../dev/sample_data';
import {pressControls, typeText, withSampleData} from './steps';

const openContacts = pressControls('Gestures', 'Swipe left', 'Open contact');

const openApps = pressControls('Gestures', 'Double tap', 'Launch app');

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
  contact_chooser: {options: {canReadContacts: true}, steps: [openContacts]},
  contact_chooser_mode: {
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
