import {LAUNCH_OUTCOMES} from '../../../src/utils/service_outcomes';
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
        return LAUNCH_OUTCOMES.notFound;
      }
      if (phone.state.failsLaunches) {
        return LAUNCH_OUTCOMES.failed;
      }
      launchPackage(phone, packageName);
      return LAUNCH_OUTCOMES.launched;
    },
  };
}
