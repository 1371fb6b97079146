import {screen} from '@testing-library/react-native';
import {ACCENTS, DEFAULT_ACCENT} from '../../src/theme/tokens';
import {buildClips} from '../support';
import {pressButton, renderApp, renderScreen, runAndFlush} from './render_app';

const PREMIUM_ACCENT = Object.keys(ACCENTS).at(-1);

describe('a style chosen before leaving the Premium screen', () => {
  async function openPremiumForStyle() {
    const app = await renderScreen('Premium', {
      phoneState: {storeOutcome: 'pending'},
    });
    await runAndFlush(() =>
      app.root.settings.chooseStyle('accent', PREMIUM_ACCENT),
    );
    return app;
  }

  it('is not applied by a later purchase', async () => {
    const {phone, root} = await openPremiumForStyle();
    await pressButton('Back');

    await runAndFlush(() => phone.setPurchaseStatus('purchased'));

    expect(root.settings.accentName).toBe(DEFAULT_ACCENT);
  });

  it('is applied when a pending payment completes', async () => {
    const {phone, root} = await openPremiumForStyle();
    await pressButton(/^Buy/);
    await pressButton('Back');

    await runAndFlush(() => phone.setPurchaseStatus('purchased'));

    expect(root.settings.accentName).toBe(PREMIUM_ACCENT);
  });
});

it('names no plan while the entitlement is unreadable', async () => {
  await renderScreen('Premium', {
    phoneState: {failsStorageReads: ['entitlement']},
  });

  expect(screen.queryByText('You’re on the free plan')).toBeNull();
});

it('shows no earlier failure to reach Google Play once it has a price', async () => {
  const {phone, root} = await renderApp({phoneState: {isAirplaneMode: true}});
  await runAndFlush(() => root.premium.restorePremium());
  phone.updateState({isAirplaneMode: false});

  await runAndFlush(() => root.openScreens([{name: 'Premium'}]));

  expect(screen.queryByText('Couldn’t reach Google Play')).toBeNull();
});

it('leads from clips that are set aside to Premium', async () => {
  const [clip] = buildClips(1);
  await renderScreen('Clipboard', {
    trimmedClips: [{clip, trimmedAt: Date.UTC(2100, 0), clipLimit: 30}],
  });

  await pressButton('Upgrade');

  expect(screen.getByText('Room for everything')).toBeOnTheScreen();
});
