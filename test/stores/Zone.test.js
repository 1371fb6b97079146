import {createTestStore, recordWrites, restartProcess} from '../support';

const createZoneStore = () => createTestStore({gestures: {tap: 'panel'}});

it('moves the zone with the slider and writes nothing', async () => {
  const {phone, zone} = await createZoneStore();

  const writes = await recordWrites(phone, () =>
    zone.previewZone({zoneWidthDp: 200}),
  );

  expect(phone.windows.zone.zoneBounds.width).toBe(200);
  expect(writes).toEqual([]);
});

it('stores the released value with the detected values of the other sliders', async () => {
  const {phone, zone} = await createZoneStore();
  zone.saveZone({zoneOffsetDp: 30});

  const restarted = await restartProcess(phone);

  expect(restarted.zone.dimensions).toEqual({
    zoneWidthDp: 120,
    zoneHeightDp: 36,
    zoneOffsetDp: 30,
  });
});

it('keeps the offset from the cutout when the phone unfolds', async () => {
  const {phone, zone} = await createZoneStore();
  zone.saveZone({zoneOffsetDp: 30});

  phone.updateState({screenSize: 'tablet'});

  const {x, width} = phone.windows.zone.zoneBounds;
  expect(x + width / 2).toBe(800 / 2 + 30);
});

it('returns to the detected zone on Detect again', async () => {
  const {phone, zone} = await createZoneStore();
  const detectedBounds = phone.windows.zone.zoneBounds;
  zone.saveZone({zoneWidthDp: 200});

  zone.detectZone();

  expect(phone.windows.zone.zoneBounds).toEqual(detectedBounds);
});

it('discards a previewed value on Detect again', async () => {
  const {phone, zone} = await createZoneStore();
  zone.previewZone({zoneWidthDp: 200});

  zone.detectZone();

  expect(phone.windows.zone.zoneBounds.width).toBe(120);
});
