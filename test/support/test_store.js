import {setImmediate} from 'timers/promises';
import {createFakeServices, createPhone} from '../../dev/fakes';
import {
  buildShortcuts,
  buildStorageRows,
  PREMIUM_ENTITLEMENT,
} from '../../dev/sample_data';
import {createStore, startStore} from '../../src/stores/startup';

/** Resolves once every promise that does not wait for the phone has settled. */
export function flushPromises() {
  return setImmediate();
}

/**
 * Starts a new process on phone, which ends the previous one. Resolves with the
 * feature stores, root, phone and services, also while a read is stalled.
 */
export async function startProcess(phone, serviceOverrides = {}) {
  const services = {...createFakeServices(phone), ...serviceOverrides};
  const root = createStore(services);
  await Promise.race([startStore(root, services), flushPromises()]);
  await flushPromises();
  return {...root, root, phone, services};
}

/**
 * Starts the store on a new phone that has both permissions, a frozen clock and
 * no Activity, and resolves as startProcess does.
 *
 * - isPremium: owns the purchase and stores the entitlement.
 * - gestures, slots: the arguments of buildShortcuts.
 * - phoneState: options of createPhone.
 * - services: replacements for fake services, such as fetchLimits.
 * - storageRows: raw strings, which replace rows of the same key.
 * - Any other option is a storage key with its records.
 */
export function createTestStore({
  isPremium = false,
  gestures,
  slots,
  phoneState,
  services,
  storageRows,
  ...collections
} = {}) {
  const rows = buildStorageRows({
    ...(isPremium && {entitlement: PREMIUM_ENTITLEMENT}),
    ...((gestures || slots) && buildShortcuts({gestures, slots})),
    ...collections,
  });
  const phone = createPhone({
    purchaseStatus: isPremium ? 'purchased' : 'not_owned',
    storageRows: {...rows, ...storageRows},
    ...phoneState,
  });
  return startProcess(phone, services);
}
