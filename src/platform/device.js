import {NativeModules} from 'react-native';

export function createDeviceService() {
  const {BrimDevice} = NativeModules;
  return {
    toggleFlashlight: () => BrimDevice.toggleFlashlight(),
    takeScreenshot: () => BrimDevice.takeScreenshot(),
    openNotifications: () => BrimDevice.openNotifications(),
  };
}
