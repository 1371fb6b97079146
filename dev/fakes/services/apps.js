import {launchPackage} from './helpers';

export function createFakeApps(phone) {
  const findApp = packageName =>
    phone.state.apps.find(app => app.packageName === packageName);

  return {
    listApps: async () =>
      Array.from(phone.state.apps, ({packageName, label}) => ({
        packageName,
        label,
      })),

    async getApp(packageName) {
      const app = findApp(packageName);
      return app ? {label: app.label, iconUri: app.iconUri} : null;
    },

    async launchApp(packageName) {
      if (!findApp(packageName)) {
        return 'not_found';
      }
      if (phone.state.failsLaunches) {
        return 'failed';
      }
      launchPackage(phone, packageName);
      return 'launched';
    },
  };
}
