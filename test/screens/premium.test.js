import {ACCENTS, DEFAULT_ACCENT} from '../../src/theme/tokens';
import {pressButton, renderScreen, runAndFlush} from './render_app';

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
