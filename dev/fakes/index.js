import {createFakeApps} from './services/apps';
import {createFakeBilling} from './services/billing';
import {createFakeClipboard} from './services/clipboard';
import {createFakeClock} from './services/clock';
import {createFakeConfig} from './services/config';
import {createFakeContacts} from './services/contacts';
import {createFakeDevice} from './services/device';
import {createFakeDisplay} from './services/display';
import {createFakeDocuments} from './services/documents';
import {createFakeNotch} from './services/notch';
import {createFakeOverlay} from './services/overlay';
import {createFakePermissions} from './services/permissions';
import {createFakeStorage} from './services/storage';

export {createPhone} from './phone';
export {PACKAGES} from './phone/packages';

/**
 * Returns the services of docs/services.md for a new JavaScript runtime on
 * phone. The services of the previous runtime stop working.
 */
export function createFakeServices(phone, {documentPicker} = {}) {
  const runtime = phone.startRuntime();
  const createService = factory => runtime.bindService(factory(phone, runtime));
  return {
    storage: createService(createFakeStorage),
    clock: createFakeClock(phone, runtime),
    config: createService(createFakeConfig),
    permissions: createService(createFakePermissions),
    display: createService(createFakeDisplay),
    notch: createService(createFakeNotch),
    overlay: createService(createFakeOverlay),
    apps: createService(createFakeApps),
    contacts: createService(createFakeContacts),
    device: createService(createFakeDevice),
    clipboard: createService(createFakeClipboard),
    documents: createService(() => createFakeDocuments(phone, documentPicker)),
    billing: createService(createFakeBilling),
    fetchLimits: null,
    logFailure: operation => {
      phone.logs.failures.push(operation);
    },
  };
}
