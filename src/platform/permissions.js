import {NativeModules} from 'react-native';
import {addNativeListener, EVENTS} from './events';

export function createPermissionsService() {
  const {BrimPermissions} = NativeModules;
  return {
    getStatus: () => BrimPermissions.getStatus(),
    addStatusListener: listener =>
      addNativeListener(EVENTS.permissionStatus, listener),
    openAccessibilitySettings: () =>
      BrimPermissions.openAccessibilitySettings(),
    openOverlaySettings: () => BrimPermissions.openOverlaySettings(),
    openAppSettings: () => BrimPermissions.openAppSettings(),
    openBatterySettings: () => BrimPermissions.openBatterySettings(),
    disableAccessibilityService: () =>
      BrimPermissions.disableAccessibilityService(),
  };
}
