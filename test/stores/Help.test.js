import {buildNotes, createTestStore, flushPromises} from '../support';

it('turns the accessibility service off without opening Settings', async () => {
  const {help, phone, system} = await createTestStore();

  await help.disableAccessibility();
  await flushPromises();

  expect(system.accessibilityStatus).toBe('missing');
  expect(phone.logs.launches).toEqual([]);
});

it('keeps all stored data when it turns the service off', async () => {
  const {help, phone} = await createTestStore({notes: buildNotes(2)});
  const rows = new Map(phone.storageRows);

  await help.disableAccessibility();
  await flushPromises();

  expect(phone.storageRows).toEqual(rows);
});

it('opens Settings to turn off a service that is not connected', async () => {
  const {help, phone} = await createTestStore({
    phoneState: {isServiceCrashed: true},
  });

  await help.disableAccessibility();

  expect(phone.state.intent).toEqual({page: 'accessibility'});
});

it('says so when no browser opens the privacy policy', async () => {
  const {help, phone} = await createTestStore({
    phoneState: {privacyPolicyUrl: 'https://example.com', hasBrowser: false},
  });

  await help.openPrivacyPolicy();

  expect(phone.logs.toasts).toEqual(['No browser could open the address']);
});
