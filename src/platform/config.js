import {NativeModules} from 'react-native';

export function createConfigService() {
  const {BrimConfig} = NativeModules;
  return {
    getBuildInfo() {
      const constants = BrimConfig.getConstants();
      return {
        versionName: constants.versionName,
        publisherContact: constants.publisherContact || null,
        privacyPolicyUrl: constants.privacyPolicyUrl || null,
      };
    },
    openPrivacyPolicy: () => BrimConfig.openPrivacyPolicy(),
  };
}
