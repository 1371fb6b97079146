import {pressControls, updatePhone} from './steps';

const openPremium = pressControls('Premium');

export const PREMIUM_SCENES = {
  premium: {isMain: true, steps: [openPremium]},
  premium_loading: {options: {isStoreStalled: true}, steps: [openPremium]},
  premium_no_price: {options: {isAirplaneMode: true}, steps: [openPremium]},
  premium_unreadable: {
    options: {failsStorageReads: ['entitlement']},
    steps: [openPremium],
  },
  premium_purchasing: {
    steps: [
      openPremium,
      updatePhone({isStoreStalled: true}),
      pressControls('Buy'),
    ],
  },
  premium_unreachable: {
    steps: [
      openPremium,
      updatePhone({isAirplaneMode: true}),
      pressControls('Buy'),
    ],
  },
  premium_pending: {
    options: {storeOutcome: 'pending'},
    steps: [pressControls('Premium', 'Buy')],
  },
  premium_declined: {
    options: {storeOutcome: 'pending'},
    steps: [
      pressControls('Premium', 'Buy'),
      phone => phone.getText('Payment pending').waitFor(),
      phone => phone.setPurchaseStatus('not_owned'),
    ],
  },
  premium_purchased: {isMain: true, steps: [pressControls('Premium', 'Buy')]},
  premium_ended: {
    isMain: true,
    options: {isPremium: true, purchaseStatus: 'not_owned'},
    steps: [],
  },
  premium_refused: {
    isMain: true,
    options: {storeOutcome: 'refused'},
    steps: [pressControls('Premium', 'Buy')],
  },
  premium_nothing_to_restore: {steps: [pressControls('Premium', 'Restore')]},
  premium_restored: {
    steps: [
      openPremium,
      updatePhone({purchaseStatus: 'purchased'}),
      pressControls('Restore'),
    ],
  },
  premium_active: {
    options: {
      isPremium: true,
      collections: {
        drafts: [
          {
            noteId: 'draft',
            text: 'Call the dentist before Friday',
            isQuickNote: true,
          },
        ],
      },
    },
    steps: [openPremium],
  },
};
