import {NativeModules} from 'react-native';

export function createAppsService() {
  const {BrimApps} = NativeModules;
  return {
    listApps: () => BrimApps.listApps(),
    getApp: packageName => BrimApps.getApp(packageName),
    launchApp: packageName => BrimApps.launchApp(packageName),
  };
}
