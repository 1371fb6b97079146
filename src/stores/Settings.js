import {getEnv, getRoot} from 'mobx-state-tree';
import {DEFAULT_CAPSULE_STYLE} from '../theme/capsule_styles';
import {DEFAULT_ACCENT} from '../theme/tokens';
import {createSingleRecordModel} from './models/SingleRecord';
import {settingsSchema} from './schemas/settings';

const FREE_STYLE = {
  accent: DEFAULT_ACCENT,
  capsuleStyle: DEFAULT_CAPSULE_STYLE,
};

export const SettingsStore = createSingleRecordModel({
  key: 'settings',
  recordSchema: settingsSchema,
})
  .volatile(() => ({
    /** The style fields that were chosen without Premium, or null. */
    requestedStyle: null,
  }))
  .views(self => ({
    // Without Premium, FREE_STYLE applies and the stored style fields are unchanged.
    get style() {
      return getRoot(self).premium.isActive ? self.record : FREE_STYLE;
    },
    get accentName() {
      return self.style.accent;
    },
    get capsuleStyleName() {
      return self.style.capsuleStyle;
    },
    /** name is 'accent' or 'capsuleStyle'. */
    canUseStyle(name, value) {
      return getRoot(self).premium.isActive || value === FREE_STYLE[name];
    },
  }))
  .actions(self => ({
    setServiceEnabled(serviceEnabled) {
      self.updateRecord({serviceEnabled});
    },

    setClipCaptureEnabled(clipCaptureEnabled) {
      self.updateRecord({clipCaptureEnabled});
    },

    setTheme(theme) {
      self.updateRecord({theme});
    },

    setHidesInLandscape(hidesInLandscape) {
      self.updateRecord({hidesInLandscape});
    },

    setHapticLevel(hapticLevel) {
      getEnv(self).notch.vibrate(hapticLevel);
      self.updateRecord({hapticLevel});
    },

    /** Returns false for a value that needs Premium, and remembers it. */
    chooseStyle(name, value) {
      if (!self.canUseStyle(name, value)) {
        self.requestedStyle = {[name]: value};
        return false;
      }
      self.requestedStyle = null;
      self.updateRecord({[name]: value});
      return true;
    },

    /** Call this when Premium becomes active. */
    applyRequestedStyle() {
      Object.entries(self.requestedStyle ?? {}).forEach(([name, value]) =>
        self.chooseStyle(name, value),
      );
    },

    clearRequestedStyle() {
      self.requestedStyle = null;
    },

    setZoneDimensions({zoneWidthDp, zoneHeightDp, zoneOffsetDp}) {
      self.updateRecord({
        zoneWidthDp,
        zoneHeightDp,
        zoneOffsetDp,
        isZoneAdjusted: true,
      });
    },

    clearZoneDimensions() {
      self.updateRecord({isZoneAdjusted: false});
    },

    setOnboardingStepIndex(onboardingStepIndex) {
      self.updateRecord({onboardingStepIndex}, {isSilent: true});
    },

    completeOnboarding() {
      self.updateRecord({onboardingDone: true}, {isSilent: true});
    },
  }));
