import packageInfo from '../../../package.json';
import {PACKAGES} from '../phone/packages';
import {launchPackage} from './helpers';

export function createFakeConfig(phone) {
  return {
    getBuildInfo: () => ({
      versionName: packageInfo.version,
      publisherContact: phone.state.publisherContact,
      privacyPolicyUrl: phone.state.privacyPolicyUrl,
    }),

    async openPrivacyPolicy() {
      const {privacyPolicyUrl: url, hasBrowser} = phone.state;
      if (url === null || !hasBrowser) {
        return false;
      }
      launchPackage(phone, PACKAGES.browser, {url});
      return true;
    },
  };
}
