import {expect, test} from './support';

const getKeyboard = phone =>
  phone.page.frameLocator('iframe').locator('.keyboard');

async function expectAboveKeyboard(phone, locator) {
  await expect(getKeyboard(phone)).toBeVisible();
  await expect(async () => {
    const {y, height} = await locator.boundingBox();
    const keyboardBox = await getKeyboard(phone).boundingBox();
    expect(y + height).toBeLessThanOrEqual(keyboardBox.y);
  }).toPass({timeout: 10000});
}

async function openNoteEditor(phone, options) {
  await phone.startPreview(options);
  await phone.pressControls('Notes', 'New note');
}

for (const [orientation, rotation] of [
  ['portrait', 0],
  ['landscape', 90],
]) {
  test(`a card ends above the keyboard in ${orientation}`, async ({phone}) => {
    await phone.startPreview({gestures: {tap: 'quick_note'}, rotation});

    await phone.openCard('tap');

    await expectAboveKeyboard(phone, phone.card.getByRole('dialog'));
  });

  test(`the note editor ends above the keyboard in ${orientation}`, async ({
    phone,
  }) => {
    await openNoteEditor(phone, {rotation});

    await expectAboveKeyboard(phone, phone.app.getByRole('textbox'));
  });
}

test('the keyboard closes with its card', async ({phone}) => {
  await phone.startPreview({gestures: {tap: 'quick_note'}});
  await phone.openCard('tap');
  await expect(getKeyboard(phone)).toBeVisible();

  await phone.pressHome();

  await expect(getKeyboard(phone)).toBeHidden();
});

test('the keyboard closes with the screen of its field', async ({phone}) => {
  await openNoteEditor(phone);
  await expect(getKeyboard(phone)).toBeVisible();

  await phone.pressBack();

  await expect(getKeyboard(phone)).toBeHidden();
});
