import {pressControls, withSampleData} from './steps';

const scrollToEnd = phone =>
  phone.app
    .getByRole('switch', {name: /^Hide in landscape/})
    .scrollIntoViewIfNeeded();

export const APPEARANCE_SCENES = {
  appearance: {
    isMain: true,
    options: withSampleData(),
    steps: [pressControls('Appearance')],
  },
  appearance_paused: {
    options: {collections: {settings: {serviceEnabled: false}}},
    steps: [pressControls('Appearance')],
  },
  appearance_corner_hole: {
    options: {cutoutShape: 'corner_hole'},
    steps: [pressControls('Appearance')],
  },
  appearance_styles: {steps: [pressControls('Appearance'), scrollToEnd]},
  appearance_premium: {
    options: {isPremium: true},
    steps: [pressControls('Appearance', 'Teal', 'Outline'), scrollToEnd],
  },
};
