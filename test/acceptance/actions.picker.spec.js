import {
  buildContactAction,
  buildLaunchAction,
  buildNote,
  expect,
  getSampleApp,
  SAMPLE_CONTACTS,
  test,
} from './support';

const getTile = (phone, label) => phone.getControl('radio', label);
const getTop = async locator => (await locator.boundingBox()).y;
const getHighlight = (phone, label) =>
  phone.getButton(label).locator('xpath=preceding-sibling::div');

test('the picker offers 18 actions and No Action', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures', 'Tap');

  await expect(phone.app.getByRole('radio')).toHaveCount(19);
});

test('the picker has five sections', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures', 'Tap');

  await expect(phone.app.getByRole('heading')).toHaveText([
    'Tap',
    'Open',
    'Notes',
    'Tools',
    'Phone',
    'Media',
  ]);
});

test('the picker has three columns', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures', 'Tap');

  const rowTop = await getTop(getTile(phone, 'Screenshot'));
  expect(await getTop(getTile(phone, 'Open notifications'))).toBe(rowTop);
  expect(await getTop(getTile(phone, 'Quick settings'))).toBeGreaterThan(
    rowTop,
  );
});

test('a slot cannot open the panel', async ({phone}) => {
  await phone.startPreview({slots: ['flashlight']});

  await phone.pressControls('Shortcut panel', 'Flashlight');

  await expect(getTile(phone, 'Flashlight toggle')).toBeChecked();
  await expect(getTile(phone, 'Open shortcut panel')).toBeHidden();
});

test('a tile names the other gestures that have its action', async ({
  phone,
}) => {
  await phone.startPreview({
    gestures: {tap: 'back', long_press: 'back', swipe_left: 'back'},
  });

  await phone.pressControls('Gestures', 'Tap');

  await expect(getTile(phone, 'Back')).toHaveAccessibleName(
    'Back, used by Long press and Swipe left',
  );
});

for (const [label, action, expectedText] of [
  ['Launch app', buildLaunchAction(getSampleApp('Camera')), 'Camera'],
  [
    'Open contact',
    buildContactAction(SAMPLE_CONTACTS[0], 'call'),
    'Call Ana Kowalski',
  ],
  [
    'Use one note',
    {type: 'note', noteId: 'list', noteMode: 'open'},
    'Open “Shopping”',
  ],
]) {
  test(`${label} shows what was chosen`, async ({phone}) => {
    await phone.startPreview({
      gestures: {tap: action},
      collections: {notes: [buildNote({id: 'list', text: 'Shopping\nmilk'})]},
    });

    await phone.pressControls('Gestures', 'Tap');

    await expect(getTile(phone, label)).toContainText(expectedText);
  });
}

test('Undo returns a replaced action to its row', async ({phone}) => {
  await phone.startPreview({gestures: {tap: 'quick_note'}});
  await phone.pressControls('Gestures', 'Tap', 'Next track');
  await expect(phone.getButton('Tap')).toContainText('Next track');

  await phone.pressControls('Undo');

  await expect(phone.getButton('Tap')).toContainText('Quick note');
});

test('the first gesture shows Open notifications in the Swipe down row', async ({
  phone,
}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures', 'Tap', 'Quick note');

  await expect(phone.getButton('Swipe down')).toContainText(
    'Open notifications',
  );
});

test('No Action for Swipe down says where the shade still opens', async ({
  phone,
}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures', 'Swipe down');

  await expect(getTile(phone, 'No Action')).toContainText(
    'beside the notch zone',
  );
});

test('only the row of the gesture that was made lights up', async ({phone}) => {
  await phone.startPreview({
    gestures: {tap: 'flashlight', swipe_left: 'quick_note'},
  });
  await phone.pressControls('Gestures');

  await phone.performGesture('swipe_left');

  await expect(getHighlight(phone, 'Swipe left')).toHaveCSS('opacity', '1');
  await expect(getHighlight(phone, 'Tap')).toHaveCSS('opacity', '0');
});

test('a lit row fades once its card is closed', async ({phone}) => {
  await phone.startPreview({gestures: {swipe_left: 'quick_note'}});
  await phone.pressControls('Gestures');
  await phone.performGesture('swipe_left');
  await expect(getHighlight(phone, 'Swipe left')).toHaveCSS('opacity', '1');

  await phone.performGesture('swipe_left');

  await expect(getHighlight(phone, 'Swipe left')).toHaveCSS('opacity', '0');
});
