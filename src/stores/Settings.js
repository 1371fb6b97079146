import {getEnv, getRoot} from 'mobx-state-tree';
import {DEFAULT_CAPSULE_STYLE} from '../theme/capsule_styles';
import {DEFAULT_ACCENT} from '../theme/tokens';
import {detectZoneSettings} from '../utils/zone_geometry';
import {createSingleRecordModel} from './models/Collection';
import {settingsSchema} from './models/schemas';

export const SettingsStore = createSingleRecordModel('settings', settingsSchema)
  .props({zoneHighlightCount: 0})
  .volatile(() => ({
    /** The zone settings under a slider that is being dragged, or null. */
    zonePreview: null,
  }))
  .views(self => ({
    get zoneSettings() {
      const {isZoneAdjusted, zoneWidthDp, zoneHeightDp, zoneOffsetDp} =
        self.record;
      const savedSettings = isZoneAdjusted
        ? {zoneWidthDp, zoneHeightDp, zoneOffsetDp}
        : detectZoneSettings(getRoot(self).system.display);
      return {...savedSettings, ...self.zonePreview};
    },
    get isZoneHighlighted() {
      return (
        self.zoneHighlightCount > 0 &&
        getRoot(self).system.display.isActivityVisible
      );
    },
    // Premium choices stay stored after a downgrade, and the defaults show.
    get accentName() {
      return getRoot(self).premium.isActive
        ? self.record.accent
        : DEFAULT_ACCENT;
    },
    get capsuleStyleName() {
      return getRoot(self).premium.isActive
        ? self.record.capsuleStyle
        : DEFAULT_CAPSULE_STYLE;
    },
  }))
  .actions(self => ({
    previewZone(changes) {
      self.zonePreview = changes;
    },

    saveZone(changes) {
      const zoneSettings = {...self.zoneSettings, ...changes};
      self.zonePreview = null;
      self.updateRecord({...zoneSettings, isZoneAdjusted: true});
    },

    detectZone() {
      self.updateRecord({isZoneAdjusted: false});
    },

    addZoneHighlight() {
      self.zoneHighlightCount += 1;
    },

    removeZoneHighlight() {
      self.zoneHighlightCount -= 1;
    },

    setHapticLevel(hapticLevel) {
      getEnv(self).notch.vibrate(hapticLevel);
      self.updateRecord({hapticLevel});
    },
  }));
