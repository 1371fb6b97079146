import {NativeModules} from 'react-native';
import {createLimitsFetcher} from '../api/LimitsApi';

export function createLimitsService() {
  const {limitsUrl} = NativeModules.BrimConfig.getConstants();
  return createLimitsFetcher({baseUrl: limitsUrl, allowsHttp: __DEV__});
}
