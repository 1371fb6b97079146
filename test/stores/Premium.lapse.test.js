import {
  BRIM_IN_FRONT,
  buildClips,
  copyInOtherApp,
  createTestStore,
  flushPromises,
  restartProcess,
  setPurchaseStatus,
} from '../support';

const STALE_CACHE = {staleCacheStatus: 'not_owned'};

describe('a reply while no Activity is visible', () => {
  it('grants Premium', async () => {
    const {premium} = await createTestStore({
      phoneState: {purchaseStatus: 'purchased'},
    });

    expect(premium.isActive).toBe(true);
  });

  it.each([
    ['a stored entitlement', {}],
    ['a damaged entitlement', {storageRows: {entitlement: '{'}}],
  ])('trims no history of an owner with %s', async (_, options) => {
    const {clips, phone} = await createTestStore({
      isPremium: true,
      clips: buildClips(500),
      settings: {clipCaptureEnabled: true},
      phoneState: STALE_CACHE,
      ...options,
    });

    await copyInOtherApp(phone, 'new');

    expect(clips.count).toBe(501);
  });
});

describe('a lapse', () => {
  const createLapsedStore = () =>
    createTestStore({
      isPremium: true,
      phoneState: {...BRIM_IN_FRONT, ...STALE_CACHE},
    });

  it('is announced until it is acknowledged, also after a restart', async () => {
    const {phone} = await createLapsedStore();

    const {premium} = await restartProcess(phone);

    expect(premium.hasUnacknowledgedLapse).toBe(true);
  });

  it('is announced once', async () => {
    const {phone, premium} = await createLapsedStore();
    premium.acknowledgeLapse();

    const restarted = await restartProcess(phone);

    expect(restarted.premium.hasUnacknowledgedLapse).toBe(false);
  });

  it('ends with Restore once the cache is fresh', async () => {
    const {phone, premium} = await createLapsedStore();
    phone.updateState({staleCacheStatus: null});

    await premium.restorePremium();

    expect(premium).toMatchObject({isActive: true, hasLapsed: false});
  });

  it('is announced again when Premium ends a second time', async () => {
    const {phone, premium} = await createLapsedStore();
    premium.acknowledgeLapse();
    phone.updateState({staleCacheStatus: null});
    await premium.restorePremium();

    await setPurchaseStatus(phone, 'not_owned');

    expect(premium.hasUnacknowledgedLapse).toBe(true);
  });

  it('is not reported to someone who never bought', async () => {
    const {premium} = await createTestStore({phoneState: BRIM_IN_FRONT});

    expect(premium.hasLapsed).toBe(false);
  });

  it('is not applied to an unreadable entitlement', async () => {
    const {phone, premium, root} = await createTestStore({
      isPremium: true,
      phoneState: {
        ...BRIM_IN_FRONT,
        ...STALE_CACHE,
        failsStorageReads: ['entitlement'],
      },
    });
    phone.updateState({failsStorageReads: false});

    await root.persistence.retryFailures();
    await flushPromises();

    expect(premium.isActive).toBe(true);
  });
});
