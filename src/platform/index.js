import {createAppsService} from './apps';
import {createBillingService} from './billing';
import {createClipboardService} from './clipboard';
import {createClockService} from './clock';
import {createConfigService} from './config';
import {createContactsService} from './contacts';
import {createDeviceService} from './device';
import {createDisplayService} from './display';
import {createDocumentsService} from './documents';
import {createLimitsService} from './limits';
import {logFailure} from './log';
import {createNotchService} from './notch';
import {createOverlayService} from './overlay';
import {createPermissionsService} from './permissions';
import {createStorageService} from './storage';

/** Returns the services of docs/services.md, backed by the Kotlin modules. */
export function createAndroidServices() {
  return {
    storage: createStorageService(),
    clock: createClockService(),
    config: createConfigService(),
    permissions: createPermissionsService(),
    display: createDisplayService(),
    notch: createNotchService(),
    overlay: createOverlayService(),
    apps: createAppsService(),
    contacts: createContactsService(),
    device: createDeviceService(),
    clipboard: createClipboardService(),
    documents: createDocumentsService(),
    billing: createBillingService(),
    fetchLimits: createLimitsService(),
    logFailure,
  };
}
