import {PACKAGES} from '../phone/packages';
import {didActivityResume, isServiceConnected} from '../phone/selectors';
import {addSelectorListener, launchPackage} from './helpers';

const getPermissionStatus = state => ({
  isAccessibilityEnabled: state.isAccessibilityEnabled,
  isServiceConnected: isServiceConnected(state),
  canDrawOverlays: state.canDrawOverlays,
  canReadContacts: state.canReadContacts,
});

export function createFakePermissions(phone, runtime) {
  const openPage = page => launchPackage(phone, PACKAGES.settings, {page});
  return {
    getStatus: async () => getPermissionStatus(phone.state),
    addStatusListener: listener =>
      addSelectorListener(
        runtime,
        getPermissionStatus,
        listener,
        didActivityResume,
      ),
    openAccessibilitySettings: () => openPage('accessibility'),
    openOverlaySettings: () => openPage('overlay'),
    openAppSettings: () => openPage('app'),
    openBatterySettings: () => openPage('battery'),

    async disableAccessibilityService() {
      if (!isServiceConnected(phone.state)) {
        return false;
      }
      phone.updateState({isAccessibilityEnabled: false});
      return true;
    },
  };
}
