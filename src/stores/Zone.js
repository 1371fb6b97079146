import {getRoot, types} from 'mobx-state-tree';
import {
  detectZoneSettings,
  getZoneOffsetRange,
  getZoneRanges,
} from '../utils/zone_geometry';

/** The size and offset of the touch zone, and whether it is highlighted. */
export const ZoneStore = types
  .model('Zone', {highlightCount: 0})
  .volatile(() => ({
    /** The dimensions under a slider that is being dragged, or null. */
    previewDimensions: null,
  }))
  .views(self => ({
    /** {zoneWidthDp, zoneHeightDp, zoneOffsetDp} */
    get dimensions() {
      const {settings, system} = getRoot(self);
      const {isZoneAdjusted, zoneWidthDp, zoneHeightDp, zoneOffsetDp} =
        settings.record;
      const savedDimensions = isZoneAdjusted
        ? {zoneWidthDp, zoneHeightDp, zoneOffsetDp}
        : detectZoneSettings(system.display);
      return {...savedDimensions, ...self.previewDimensions};
    },
    /** {min, max} for each field of dimensions. */
    get ranges() {
      const {display} = getRoot(self).system;
      return {
        ...getZoneRanges(display),
        zoneOffsetDp: getZoneOffsetRange(display, self.dimensions.zoneWidthDp),
      };
    },
    get isHighlighted() {
      return (
        self.highlightCount > 0 &&
        getRoot(self).system.display.isActivityVisible
      );
    },
  }))
  .actions(self => ({
    previewZone(changes) {
      self.previewDimensions = changes;
    },

    cancelPreview() {
      self.previewDimensions = null;
    },

    saveZone(changes) {
      const dimensions = {...self.dimensions, ...changes};
      self.cancelPreview();
      getRoot(self).settings.setZoneDimensions(dimensions);
    },

    detectZone() {
      self.cancelPreview();
      getRoot(self).settings.clearZoneDimensions();
    },

    addHighlight() {
      self.highlightCount += 1;
    },

    removeHighlight() {
      self.highlightCount -= 1;
    },
  }));
