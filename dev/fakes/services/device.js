import {GLOBAL_ACTIONS, MEDIA_KEYS} from '../../../src/utils/device_commands';
import {DISMISS_REASONS} from '../../../src/utils/service_outcomes';
import {isServiceConnected} from '../phone/selectors';

const GLOBAL_ACTION_EFFECTS = {
  [GLOBAL_ACTIONS.back]: phone => phone.pressBack(),
  [GLOBAL_ACTIONS.lockScreen]: phone => phone.lockScreen(),
  [GLOBAL_ACTIONS.notifications]: phone => phone.openShade(),
  [GLOBAL_ACTIONS.quickSettings]: phone => phone.openShade('quick_settings'),
  [GLOBAL_ACTIONS.recents]: phone => phone.pressRecents(),
};

const MEDIA_KEY_PATCHES = {
  [MEDIA_KEYS.playPause]: media => ({isPlaying: !media.isPlaying}),
  [MEDIA_KEYS.nextTrack]: media => ({trackNumber: media.trackNumber + 1}),
  [MEDIA_KEYS.previousTrack]: media => ({
    trackNumber: Math.max(1, media.trackNumber - 1),
  }),
};

export function createFakeDevice(phone) {
  return {
    async toggleFlashlight() {
      const {torch} = phone.state;
      if (torch === 'on' || torch === 'off') {
        phone.updateState({torch: torch === 'on' ? 'off' : 'on'});
      }
      return phone.state.torch;
    },

    async takeScreenshot() {
      if (!isServiceConnected(phone.state)) {
        return false;
      }
      phone.dismissCard(DISMISS_REASONS.systemAction);
      phone.logs.screenshots.push({foregroundApp: phone.state.foregroundApp});
      phone.updateState({screenshotCount: phone.state.screenshotCount + 1});
      return true;
    },

    async performGlobalAction(action) {
      if (!isServiceConnected(phone.state)) {
        return false;
      }
      phone.dismissCard(DISMISS_REASONS.systemAction);
      GLOBAL_ACTION_EFFECTS[action](phone);
      phone.logs.globalActions.push(action);
      return true;
    },

    async sendMediaKey(key) {
      const {media} = phone.state;
      if (media !== null) {
        phone.updateState({
          media: {...media, ...MEDIA_KEY_PATCHES[key](media)},
        });
      }
      phone.logs.mediaKeys.push(key);
    },
  };
}
