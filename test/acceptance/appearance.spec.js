import {expect, expectInside, test} from './support';

const gestures = {tap: 'flashlight', swipe_down: 'quick_note'};

const getZoneBounds = async phone => (await phone.getWindows()).zone.zoneBounds;
const getSlider = (phone, label) => phone.getControl('slider', label);

async function openAppearance(phone, options) {
  await phone.startPreview({gestures, ...options});
  await phone.pressControls('Appearance');
  await expect(phone.zone).toHaveClass(/highlighted/);
}

async function countSettingsWrites(phone) {
  const {storageWrites} = await phone.getLogs();
  return storageWrites.filter(keys => keys.includes('settings')).length;
}

for (const cutoutShape of [
  'center_hole',
  'corner_hole',
  'wide_notch',
  'none',
]) {
  test(`a gesture works on an adjusted zone with cutout ${cutoutShape}`, async ({
    phone,
  }) => {
    await openAppearance(phone, {cutoutShape});
    const detectedBounds = await getZoneBounds(phone);
    await phone.dragElement(getSlider(phone, 'Width'), {deltaX: -80});
    await phone.dragElement(getSlider(phone, 'Horizontal offset'), {
      deltaX: 140,
    });
    await expect
      .poll(async () => (await getZoneBounds(phone)).x)
      .toBeGreaterThan(detectedBounds.x);
    await phone.closeFromRecents();

    await phone.performGesture('swipe_down');

    await expect(phone.card.getByRole('textbox')).toBeVisible();
    await expectInside(phone.zone, phone.screen);
  });
}

test('the zone moves during a drag, and is stored on release', async ({
  page,
  phone,
}) => {
  await openAppearance(phone);

  await phone.startDrag(getSlider(phone, 'Width'), {deltaX: 160});

  await expect(phone.zone).toHaveCSS('width', '280px');
  expect(await countSettingsWrites(phone)).toBe(0);
  await page.mouse.up();
  await phone.expectStored('settings', 'zoneWidthDp', [280]);
  expect(await countSettingsWrites(phone)).toBe(1);
});

test('the whole offset track moves the zone beside a corner hole', async ({
  phone,
}) => {
  await openAppearance(phone, {cutoutShape: 'corner_hole'});
  const {x} = await getZoneBounds(phone);

  await getSlider(phone, 'Horizontal offset').click({position: {x: 30, y: 24}});

  await expect
    .poll(async () => (await getZoneBounds(phone)).x)
    .toBeGreaterThan(x);
});

test('leaving during a drag restores the stored zone', async ({phone}) => {
  await openAppearance(phone);
  await phone.startDrag(getSlider(phone, 'Width'), {deltaX: 160});
  await expect(phone.zone).toHaveCSS('width', '280px');

  await phone.pressBack();

  await expect(phone.zone).toHaveCSS('width', '120px');
});

test('Detect again restores the detected zone', async ({phone}) => {
  await openAppearance(phone);
  await phone.dragElement(getSlider(phone, 'Height'), {deltaX: 160});
  await expect(phone.zone).toHaveCSS('height', '64px');

  await phone.pressControls('Detect again');

  await expect(phone.zone).toHaveCSS('height', '36px');
});

test('a haptic strength is felt when chosen, and on the next gesture', async ({
  phone,
}) => {
  await openAppearance(phone);

  await phone.pressControls('Strong');
  await phone.performGesture('tap');

  await expect
    .poll(async () => (await phone.getLogs()).vibrations)
    .toEqual([3, 3]);
});

test('the panel theme changes the color of a card', async ({phone}) => {
  await openAppearance(phone);
  const card = phone.card.getByRole('dialog');
  await phone.performGesture('swipe_down');
  const darkColor = await card.evaluate(
    element => getComputedStyle(element).backgroundColor,
  );
  await phone.pressBack();

  await phone
    .getControl('radiogroup', 'Panel theme')
    .getByRole('radio', {name: 'Light'})
    .click();
  await phone.performGesture('swipe_down');

  await expect(card).not.toHaveCSS('background-color', darkColor);
});

test('Hide in landscape closes the card and removes the zone there', async ({
  phone,
}) => {
  await openAppearance(phone);
  await phone.getControl('switch', 'Hide in landscape').click();
  await phone.openCard('swipe_down');

  await phone.rotateScreen();

  await expect(phone.card).toBeHidden();
  await expect(phone.zone).toBeHidden();
});

for (const label of ['Teal', 'Outline']) {
  test(`choosing ${label} on the free plan leads to Premium`, async ({
    phone,
  }) => {
    await openAppearance(phone);

    await phone.pressControls(label);

    await expect(phone.getHeading('Premium')).toBeVisible();
  });
}

test('a premium color is remembered through a downgrade', async ({phone}) => {
  await openAppearance(phone, {isPremium: true});
  const teal = phone.getControl('radio', 'Teal');
  await teal.click();

  await phone.setPurchaseStatus('not_owned');
  await expect(teal).not.toBeChecked();
  await phone.setPurchaseStatus('purchased');

  await expect(teal).toBeChecked();
});
