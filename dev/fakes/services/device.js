import {isServiceConnected} from '../phone/selectors';
import {waitForState} from './helpers';

export function createFakeDevice(phone, runtime) {
  return {
    async toggleFlashlight() {
      const {torch} = phone.state;
      if (torch === 'on' || torch === 'off') {
        phone.update({torch: torch === 'on' ? 'off' : 'on'});
      }
      return phone.state.torch;
    },

    async takeScreenshot() {
      if (!isServiceConnected(phone.state)) {
        return false;
      }
      await waitForState(phone, runtime, state => state.card === null);
      phone.logs.screenshots.push({foregroundApp: phone.state.foregroundApp});
      phone.update({screenshotCount: phone.state.screenshotCount + 1});
      return true;
    },

    async openNotifications() {
      if (!isServiceConnected(phone.state)) {
        return false;
      }
      phone.update({isShadeOpen: true});
      return true;
    },
  };
}
