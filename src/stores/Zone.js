import {getRoot, types} from 'mobx-state-tree';
import {detectZoneSettings} from '../utils/zone_geometry';

/** The size and offset of the touch zone, and whether it is lit. */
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

    saveZone(changes) {
      const dimensions = {...self.dimensions, ...changes};
      self.previewDimensions = null;
      getRoot(self).settings.setZoneDimensions(dimensions);
    },

    detectZone() {
      getRoot(self).settings.clearZoneDimensions();
    },

    addHighlight() {
      self.highlightCount += 1;
    },

    removeHighlight() {
      self.highlightCount -= 1;
    },
  }));
