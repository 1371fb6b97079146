import {waitForState} from './helpers';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_SIZE = 999;
const MAX_BYTES_PER_CODE_UNIT = 3;

const isRowOversized = value =>
  value.length * MAX_BYTES_PER_CODE_UNIT > MAX_ROW_BYTES &&
  new TextEncoder().encode(value).length > MAX_ROW_BYTES;

const affectsKeys = (condition, keys) =>
  Array.isArray(condition)
    ? keys.some(key => condition.includes(key))
    : condition;

function assertBatchSize(keys) {
  if (keys.length > MAX_BATCH_SIZE) {
    throw new Error(`Batch of ${keys.length} keys exceeds ${MAX_BATCH_SIZE}.`);
  }
}

export function createFakeStorage(phone, runtime) {
  function readRow(key) {
    const value = phone.storageRows.get(key) ?? null;
    if (value !== null && isRowOversized(value)) {
      throw new Error(`Row "${key}" exceeds ${MAX_ROW_BYTES} bytes.`);
    }
    return value;
  }

  function beginWrite(keys) {
    assertBatchSize(keys);
    if (affectsKeys(phone.state.failsStorageWrites, keys)) {
      throw new Error(`Simulated write failure for keys: ${keys}.`);
    }
    phone.logs.storageWrites.push(keys);
  }

  return {
    async getAllKeys() {
      if (phone.state.failsStorageReads === true) {
        throw new Error('Simulated read failure for all keys.');
      }
      return [...phone.storageRows.keys()];
    },

    async getMany(keys) {
      assertBatchSize(keys);
      phone.logs.storageReads.push(keys);
      await waitForState(
        phone,
        runtime,
        state => !affectsKeys(state.stallsStorageReads, keys),
      );
      if (affectsKeys(phone.state.failsStorageReads, keys)) {
        throw new Error(`Simulated read failure for keys: ${keys}.`);
      }
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    },

    async setMany(entries) {
      const keys = Object.keys(entries);
      const invalidKey = keys.find(key => typeof entries[key] !== 'string');
      if (invalidKey !== undefined) {
        throw new TypeError(`The value of "${invalidKey}" is not a string.`);
      }
      beginWrite(keys);
      keys.forEach(key => phone.storageRows.set(key, entries[key]));
    },

    async removeMany(keys) {
      beginWrite(keys);
      keys.forEach(key => phone.storageRows.delete(key));
    },
  };
}
