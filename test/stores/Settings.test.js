import {
  createTestStore,
  recordWrites,
  restartProcess,
  setPurchaseStatus,
} from '../support';

const createZoneStore = () => createTestStore({gestures: {tap: 'panel'}});

describe('zone', () => {
  it('moves the zone with the slider and writes nothing', async () => {
    const {phone, settings} = await createZoneStore();

    const writes = await recordWrites(phone, () =>
      settings.previewZone({zoneWidthDp: 200}),
    );

    expect(phone.windows.zone.zoneBounds.width).toBe(200);
    expect(writes).toEqual([]);
  });

  it('stores the released value with the detected values of the other sliders', async () => {
    const {phone, settings} = await createZoneStore();
    settings.saveZone({zoneOffsetDp: 30});

    const restarted = await restartProcess(phone);

    expect(restarted.settings.zoneSettings).toEqual({
      zoneWidthDp: 120,
      zoneHeightDp: 36,
      zoneOffsetDp: 30,
    });
  });

  it('keeps the offset from the cutout when the phone unfolds', async () => {
    const {phone, settings} = await createZoneStore();
    settings.saveZone({zoneOffsetDp: 30});

    phone.update({screenSize: 'tablet'});

    const {x, width} = phone.windows.zone.zoneBounds;
    expect(x + width / 2).toBe(800 / 2 + 30);
  });

  it('returns to the detected zone on Detect again', async () => {
    const {phone, settings} = await createZoneStore();
    const detectedBounds = phone.windows.zone.zoneBounds;
    settings.saveZone({zoneWidthDp: 200});

    settings.detectZone();

    expect(phone.windows.zone.zoneBounds).toEqual(detectedBounds);
  });
});

it('plays the haptic level that is chosen', async () => {
  const {phone, settings} = await createTestStore();

  settings.setHapticLevel(3);

  expect(phone.logs.vibrations).toEqual([3]);
  expect(settings.record.hapticLevel).toBe(3);
});

it('stays paused across a restart', async () => {
  const {phone, settings} = await createTestStore();
  settings.updateRecord({serviceEnabled: false});

  const {system} = await restartProcess(phone);

  expect(system.serviceState).toBe('paused');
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
