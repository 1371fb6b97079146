import {
  BRIM_IN_FRONT,
  createTestStore,
  restartProcess,
  setPurchaseStatus,
} from '../support';

it('plays the haptic level that is chosen', async () => {
  const {phone, settings} = await createTestStore();

  settings.setHapticLevel(3);

  expect(phone.logs.vibrations).toEqual([3]);
  expect(settings.record.hapticLevel).toBe(3);
});

it('stays paused across a restart', async () => {
  const {phone, settings} = await createTestStore();
  settings.setServiceEnabled(false);

  const {service} = await restartProcess(phone);

  expect(service.state).toBe('paused');
});

describe('premium styles', () => {
  async function downgradeWithStyles() {
    const store = await createTestStore({
      isPremium: true,
      settings: {accent: 'teal', capsuleStyle: 'outline'},
    });
    await setPurchaseStatus(store.phone, 'not_owned');
    return store;
  }

  it('shows the defaults after a downgrade', async () => {
    const {settings} = await downgradeWithStyles();

    expect([settings.accentName, settings.capsuleStyleName]).toEqual([
      'orange',
      'pill',
    ]);
  });

  it('shows the remembered choices when Premium returns', async () => {
    const {phone, settings} = await downgradeWithStyles();

    await setPurchaseStatus(phone, 'purchased');

    expect([settings.accentName, settings.capsuleStyleName]).toEqual([
      'teal',
      'outline',
    ]);
  });
});

describe('a premium style on the free tier', () => {
  it('is refused', async () => {
    const {settings} = await createTestStore();

    expect(settings.chooseStyle('accent', 'teal')).toBe(false);
    expect(settings.record.accent).toBe('orange');
  });

  it('is applied after the purchase', async () => {
    const {premium, settings} = await createTestStore({
      phoneState: BRIM_IN_FRONT,
    });
    settings.chooseStyle('accent', 'teal');

    await premium.buyPremium();

    expect(settings.accentName).toBe('teal');
  });
});
