import {screen} from '@testing-library/react-native';
import {NotchIllustration} from '../../src/components/notch/notch_illustration';
import {pressButton, renderScreen} from './render_app';

const STATE_OPTIONS = {
  running: {},
  paused: {settings: {onboardingDone: true, serviceEnabled: false}},
  'missing a permission': {phoneState: {canDrawOverlays: false}},
  'hidden in landscape': {
    settings: {onboardingDone: true, hidesInLandscape: true},
    phoneState: {rotation: 90},
  },
};

describe('the Stopwatch screen', () => {
  it.each([
    ['running', /^Leave this screen while it runs/],
    ['paused', /^Turn Brim on/],
    ['missing a permission', /^A permission is missing/],
    ['hidden in landscape', /shows only in portrait/],
  ])('explains the capsule while Brim is %s', async (state, expectedHint) => {
    await renderScreen('Stopwatch', STATE_OPTIONS[state]);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('says that a change is not saved yet', async () => {
    const {phone} = await renderScreen('Stopwatch');
    phone.updateState({failsStorageWrites: true});

    await pressButton('Start');

    expect(screen.getByText('Some changes aren’t saved yet')).toBeOnTheScreen();
  });
});

it.each([
  ['running', true, 'Fitted to your camera'],
  ['paused', false, 'Off while Brim is paused'],
  ['missing a permission', false, 'Off while a permission is missing'],
  ['hidden in landscape', false, 'Hidden in landscape'],
])(
  'Appearance draws the true zone while Brim is %s',
  async (state, isZoneActive, caption) => {
    await renderScreen('Appearance', STATE_OPTIONS[state]);

    const illustration = screen
      .UNSAFE_getAllByType(NotchIllustration.type)
      .at(-1);

    expect(illustration.props).toMatchObject({isZoneActive, caption});
  },
);

it('Clipboard says that unreadable settings stop the capture', async () => {
  await renderScreen('Clipboard', {
    phoneState: {failsStorageReads: ['settings']},
  });

  expect(
    screen.getByText(/until Brim can open your settings/),
  ).toBeOnTheScreen();
});
