import {PACKAGES} from '../../dev/fakes';
import {readStoredRecords} from '../../dev/sample_data';
import {flushPromises, startProcess} from './test_store';

/** The phoneState in which Brim's Activity is visible. */
export const BRIM_IN_FRONT = {foregroundApp: PACKAGES.brim};

export const getTexts = records => records.map(record => record.text);

export const getStoredRecords = (phone, key) =>
  readStoredRecords(phone.storageRows, key);

export const getStoredTexts = (phone, key) =>
  getTexts(getStoredRecords(phone, key));

export const getRecoveryRows = phone =>
  [...phone.storageRows]
    .filter(([key]) => key.startsWith('recovery/'))
    .map(([, json]) => json);

/** Lets pending writes finish, then starts a new process on phone. */
export async function restartProcess(phone, serviceOverrides) {
  await flushPromises();
  return startProcess(phone, serviceOverrides);
}

export async function performGesture(phone, gesture) {
  phone.performGesture(gesture);
  await flushPromises();
}

/** Copies text in another app, one minute after the previous event. */
export async function copyInOtherApp(phone, text, options) {
  phone.advanceTime(60_000);
  phone.copyText(text, options);
  await flushPromises();
}

/**
 * Changes the purchase, and lets Brim learn of it. Premium ends only while the
 * Activity is visible, so a hidden Activity opens for that time.
 */
export async function setPurchaseStatus(phone, purchaseStatus) {
  const {foregroundApp} = phone.state;
  phone.updateState(BRIM_IN_FRONT);
  phone.setPurchaseStatus(purchaseStatus);
  await flushPromises();
  phone.updateState({foregroundApp});
}

/** Runs callback, and resolves with the keys of each storage write it causes. */
export async function recordWrites(phone, callback) {
  await flushPromises();
  const previousCount = phone.logs.storageWrites.length;
  await callback();
  await flushPromises();
  return phone.logs.storageWrites.slice(previousCount);
}
