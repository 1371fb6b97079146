import {
  openContact,
  refreshContactActions,
} from '../../src/stores/contact_runner';
import {
  BRIM_IN_FRONT,
  buildContactAction,
  createTestStore,
  flushPromises,
  PACKAGES,
  recordWrites,
  restartProcess,
  SAMPLE_CONTACTS,
} from '../support';

const [MOBILE, WORK] = SAMPLE_CONTACTS;
const NEW_WORK = {...WORK, number: '+1 202 555 0199'};
const HOME = {...WORK, number: '+1 202 555 0100', numberLabel: 'Home'};

/** Starts a store whose tap has Ana's Work number, over an address book of contacts. */
function createStoreWith(contacts, {mode = 'call', fields, phoneState} = {}) {
  const action = {
    ...buildContactAction(WORK, mode),
    contactNumberLabel: 'Work',
    ...fields,
  };
  return createTestStore({
    gestures: {tap: action},
    phoneState: {canReadContacts: true, contacts, ...phoneState},
  });
}

async function runTap({root, shortcuts}) {
  await openContact(root, shortcuts.gestureActions.tap);
  await flushPromises();
}

/** Runs the tap of createStoreWith, and resolves with the logs of the phone. */
async function openWith(contacts, options) {
  const store = await createStoreWith(contacts, options);
  await runTap(store);
  return store.phone.logs;
}

const getDialerLaunch = ({number}) => ({
  packageName: PACKAGES.dialer,
  intent: {number},
});

describe('a changed number', () => {
  it('is replaced by the current one with its label', async () => {
    const {launches} = await openWith([MOBILE, NEW_WORK]);

    expect(launches).toEqual([getDialerLaunch(NEW_WORK)]);
  });

  it('is replaced by the only one for an action of 1.0.0', async () => {
    const {launches} = await openWith([HOME], {
      fields: {contactNumberLabel: null},
    });

    expect(launches).toEqual([getDialerLaunch(HOME)]);
  });

  it('opens the contact’s page when several could replace it', async () => {
    const {launches} = await openWith([MOBILE, HOME]);

    expect(launches).toEqual([
      {packageName: PACKAGES.contacts, intent: {lookupKey: WORK.lookupKey}},
    ]);
  });

  it('is stored for the time when access is revoked', async () => {
    const store = await createStoreWith([MOBILE, NEW_WORK]);
    await runTap(store);
    store.phone.revokeContactsPermission();

    await runTap(await restartProcess(store.phone));

    expect(store.phone.logs.launches.at(-1)).toEqual(getDialerLaunch(NEW_WORK));
  });
});

describe('the stored number', () => {
  it.each([
    ['without access', [NEW_WORK], {phoneState: {canReadContacts: false}}],
    ['for a deleted contact', [], {}],
    ['to view a deleted contact', [], {mode: 'view'}],
  ])('is dialed %s', async (_, contacts, options) => {
    const {launches} = await openWith(contacts, options);

    expect(launches).toEqual([getDialerLaunch(WORK)]);
  });

  it('is dialed when the lookup fails', async () => {
    const store = await createStoreWith([NEW_WORK]);
    jest
      .spyOn(store.services.contacts, 'getContact')
      .mockRejectedValue(new Error('Provider error.'));

    await runTap(store);

    expect(store.phone.logs.launches).toEqual([getDialerLaunch(WORK)]);
  });
});

describe('a message', () => {
  it.each([
    [
      'a deleted contact',
      [],
      {mode: 'view'},
      /^Ana Kowalski is no longer in your contacts/,
    ],
    [
      'a view without access',
      [WORK],
      {mode: 'view', phoneState: {canReadContacts: false}},
      /^Brim can’t see your contacts/,
    ],
    ['an unclear number', [MOBILE, HOME], {}, /has changed/],
    ['a launch that covers Brim', [], {phoneState: BRIM_IN_FRONT}, /no longer/],
  ])('explains %s', async (_, contacts, options, pattern) => {
    const {toasts} = await openWith(contacts, options);

    expect(toasts).toEqual([expect.stringMatching(pattern)]);
  });

  it.each([
    ['a call without access', [WORK], {phoneState: {canReadContacts: false}}],
    ['a view of a contact with other numbers', [MOBILE, HOME], {mode: 'view'}],
    ['a failed launch', [], {phoneState: {failsLaunches: true}}],
  ])('does not explain %s', async (_, contacts, options) => {
    expect((await openWith(contacts, options)).toasts).toEqual([]);
  });
});

describe('refreshContactActions', () => {
  it('takes over a changed name', async () => {
    const {root, shortcuts} = await createStoreWith([
      {...WORK, name: 'Ana Nowak'},
    ]);

    await refreshContactActions(root);

    expect(shortcuts.gestureActions.tap.contactName).toBe('Ana Nowak');
  });

  it('gives an action of 1.0.0 the label of its number', async () => {
    const {root, shortcuts} = await createStoreWith([MOBILE, WORK], {
      fields: {contactNumberLabel: null},
    });

    await refreshContactActions(root);

    expect(shortcuts.gestureActions.tap.contactNumberLabel).toBe('Work');
  });

  it('writes nothing for an unchanged contact', async () => {
    const {phone, root} = await createStoreWith([MOBILE, WORK]);

    expect(
      await recordWrites(phone, () => refreshContactActions(root)),
    ).toEqual([]);
  });
});
