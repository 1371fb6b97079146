import {BRIM_IN_FRONT, createTestStore} from '../support';

it.each([
  ['granted', {}],
  ['missing', {isAccessibilityEnabled: false}],
  ['stopped', {isServiceCrashed: true}],
])('reports accessibility as %s for %j', async (expectedStatus, phoneState) => {
  const {system} = await createTestStore({phoneState});

  expect(system.accessibilityStatus).toBe(expectedStatus);
});

describe('a visit to the accessibility settings', () => {
  async function openSettings() {
    const store = await createTestStore({
      phoneState: {...BRIM_IN_FRONT, isAccessibilityEnabled: false},
    });
    store.system.openAccessibilitySettings();
    await Promise.resolve();
    return store;
  }

  it('is no refusal while the user is still there', async () => {
    const {system} = await openSettings();

    expect(system.wasAccessibilityRefused).toBe(false);
  });

  it('is a refusal when the user returns without the grant', async () => {
    const {phone, system} = await openSettings();

    phone.pressBack();

    expect(system.wasAccessibilityRefused).toBe(true);
  });

  it('is no refusal when a grant is revoked later', async () => {
    const {phone, system} = await openSettings();
    phone.updateState({isAccessibilityEnabled: true});
    phone.pressBack();

    phone.updateState({isAccessibilityEnabled: false});

    expect(system.wasAccessibilityRefused).toBe(false);
  });
});
