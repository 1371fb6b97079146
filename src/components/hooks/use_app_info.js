import {useEffect} from 'react';
import {useStore} from '../store_context';

/**
 * Returns {label, iconUri} for packageName, null when the app is not installed,
 * or undefined while loading and for a null packageName.
 */
export function useAppInfo(packageName) {
  const {apps} = useStore();
  const {infoRevision} = apps;
  useEffect(() => {
    if (packageName) {
      apps.loadAppInfo(packageName);
    }
  }, [apps, packageName, infoRevision]);
  return apps.appInfos.get(packageName);
}
