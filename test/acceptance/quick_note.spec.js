import {
  buildNotes,
  expect,
  expectFirstTitle,
  expectInside,
  PACKAGES,
  test,
} from './support';

const TEXT = 'call the dentist';
const gestures = {swipe_down: 'quick_note', swipe_left: 'clipboard'};

const getTextField = phone =>
  phone.card.getByRole('textbox', {name: 'Note text'});

async function startTyping(phone, options, text = TEXT) {
  await phone.startPreview({
    gestures,
    foregroundApp: PACKAGES.launcher,
    ...options,
  });
  await phone.openCard('swipe_down');
  await getTextField(phone).fill(text);
}

test('Save returns to the app that was in front', async ({phone}) => {
  await phone.startPreview({gestures, foregroundApp: PACKAGES.calculator});
  await phone.performGesture('swipe_down');
  await expect(getTextField(phone)).toBeFocused();
  await phone.page.keyboard.type(TEXT);

  await phone.getCardButton('Save').click();

  await phone.expectToast('Note saved');
  await expect(phone.card).toBeHidden();
  expect((await phone.getState()).foregroundApp).toBe(PACKAGES.calculator);
});

test('white space cannot be saved', async ({phone}) => {
  await startTyping(phone, {}, ' \n\t ');

  await expect(phone.getCardButton('Save')).toBeDisabled();
});

test('a double tap on Save makes one note', async ({phone}) => {
  await startTyping(phone);

  await phone.doubleTapElement(phone.getCardButton('Save'));

  await phone.expectToast('Note saved');
  await phone.expectStored('notes', 'text', [TEXT]);
});

test('a saved note appears at once at the top of an open list', async ({
  phone,
}) => {
  await phone.startPreview({gestures, collections: {notes: buildNotes(3)}});
  await phone.pressControls('Notes');
  await phone.performGesture('swipe_down');
  await getTextField(phone).fill('Note 4');

  await phone.getCardButton('Save').click();

  await expectFirstTitle(phone.getButton('Note'), 'Note 4');
});

for (const label of ['Save', 'Cancel']) {
  test(`${label} clears the draft`, async ({phone}) => {
    await startTyping(phone);

    await phone.getCardButton(label).click();
    await expect(phone.card).toBeHidden();

    await phone.openCard('swipe_down');
    await expect(getTextField(phone)).toHaveValue('');
  });
}

const CARD_EXITS = {
  'a tap outside': {
    leaveCard: phone =>
      phone.getCardButton('Close').click({position: {x: 4, y: 4}}),
  },
  Back: {leaveCard: phone => phone.pressBack()},
  Home: {leaveCard: phone => phone.pressHome()},
  'the same gesture': {leaveCard: phone => phone.performGesture('swipe_down')},
  'another card’s gesture': {
    leaveCard: phone => phone.performGesture('swipe_left'),
  },
  'the lock screen': {
    leaveCard: phone => phone.lockScreen(),
    removeCause: phone => phone.unlockScreen(),
  },
  'process death': {leaveCard: phone => phone.killProcess()},
  'a force-stop': {
    leaveCard: phone => phone.forceStopApp(),
    removeCause: phone => phone.updateState({isAccessibilityEnabled: true}),
  },
  'losing the overlay permission': {
    leaveCard: phone => phone.updateState({canDrawOverlays: false}),
    removeCause: phone => phone.updateState({canDrawOverlays: true}),
  },
  'losing the accessibility permission': {
    leaveCard: phone => phone.updateState({isAccessibilityEnabled: false}),
    removeCause: phone => phone.updateState({isAccessibilityEnabled: true}),
  },
};

for (const [name, {leaveCard, removeCause}] of Object.entries(CARD_EXITS)) {
  test(`${name} closes the card and keeps the draft`, async ({phone}) => {
    await startTyping(phone);

    await leaveCard(phone);

    await expect(getTextField(phone)).toBeHidden();
    await removeCause?.(phone);
    await phone.openCard('swipe_down');
    await expect(getTextField(phone)).toHaveValue(TEXT);
  });
}

test('rotation keeps the text, with Save on the screen', async ({phone}) => {
  const text = 'line\n'.repeat(40);
  await startTyping(phone, {screenSize: 'small'}, text);

  await phone.rotateScreen();

  await expect(getTextField(phone)).toHaveValue(text);
  await expectInside(phone.getCardButton('Save'), phone.screen);
});

test('text kept at the limit is saved after a note is deleted', async ({
  phone,
}) => {
  await startTyping(phone, {collections: {notes: buildNotes(20)}});
  await phone.getCardButton('Save').click();
  await phone.getCardButton('Open list').click();
  await phone.longPressElement(phone.getCardButton('Note 20'));
  await phone.card.getByRole('button', {name: 'Delete', exact: true}).click();
  await phone.expectToast('Note deleted');

  await phone.pressBack();
  await phone.getCardButton('Save').click();

  await phone.expectToast('Note saved');
  expect((await phone.getStoredRecords('notes')).at(-1).text).toBe(TEXT);
});

test('a counter appears near 5,000 characters', async ({phone}) => {
  await startTyping(phone);
  await expect(phone.card).not.toContainText('5,000');

  await getTextField(phone).fill('a'.repeat(4900));

  await expect(phone.card).toContainText('4,900 / 5,000');
});

test('a longer paste is kept whole, and Save says why it is blocked', async ({
  phone,
}) => {
  const text = 'a'.repeat(5003);
  await startTyping(phone, {}, text);

  await phone.getCardButton('Save').click();

  await expect(phone.card).toContainText('Remove 3 characters');
  await expect(getTextField(phone)).toHaveValue(text);
});

test('a paste past 50,000 characters is refused, and the field keeps its text', async ({
  phone,
}) => {
  await startTyping(phone);

  await phone.page.keyboard.insertText('a'.repeat(50_000));

  await phone.expectToast(
    'That’s too much text to add. A note holds 5,000 characters.',
  );
  await expect(getTextField(phone)).toHaveValue(TEXT);
});

test('the field grows with its text', async ({phone}) => {
  const getHeight = async () =>
    (await getTextField(phone).boundingBox()).height;
  await startTyping(phone);
  const initialHeight = await getHeight();

  await getTextField(phone).fill('line\n'.repeat(6));

  await expect.poll(getHeight).toBeGreaterThan(2 * initialHeight);
});

test('the note count is hidden four notes below the limit', async ({phone}) => {
  await startTyping(phone, {collections: {notes: buildNotes(16)}});

  await expect(phone.card).not.toContainText('of 20');
});

test('the note count shows three notes below the limit', async ({phone}) => {
  await startTyping(phone, {collections: {notes: buildNotes(17)}});

  await expect(phone.card).toContainText('17 of 20');
});

test('Save after a failed write makes one note', async ({phone}) => {
  await startTyping(phone);
  await phone.updateState({failsStorageWrites: true});
  await phone.getCardButton('Save').click();
  await expect(phone.card).toContainText('Couldn’t save this note');
  await phone.updateState({failsStorageWrites: false});

  await phone.getCardButton('Save').click();

  await phone.expectToast('Note saved');
  await phone.expectStored('notes', 'text', [TEXT]);
});
