import {buildClips, expect, test} from './support';

const getTextField = phone =>
  phone.card.getByRole('textbox', {name: 'Note text'});

async function startTyping(phone, text, collections) {
  await phone.startPreview({gestures: {tap: 'quick_note'}, collections});
  await phone.openCard('tap');
  await getTextField(phone).fill(text);
}

test.describe('a checklist', () => {
  test('continues on Enter, and ends on an empty item', async ({phone}) => {
    await startTyping(phone, 'Shopping');
    await phone.getCardButton('Make a checklist').click();

    await phone.page.keyboard.type('milk\neggs\n\nby six');

    await expect(getTextField(phone)).toHaveValue(
      'Shopping\n☐ milk\n☐ eggs\nby six',
    );
  });

  test('gets a new item at a cursor in its middle', async ({phone}) => {
    await startTyping(phone, '☐ milk\n☐ eggs');
    await phone.page.keyboard.press('ArrowUp');

    await phone.page.keyboard.type('\ntea');

    await expect(getTextField(phone)).toHaveValue('☐ milk\n☐ tea\n☐ eggs');
  });

  test('turns back into text', async ({phone}) => {
    await startTyping(phone, 'Shopping\n- [x] milk');

    await phone.getCardButton('Remove checkboxes').click();

    await expect(getTextField(phone)).toHaveValue('Shopping\nmilk');
  });
});

test.describe('Insert a copy', () => {
  test('inserts a clip at the cursor', async ({phone}) => {
    await startTyping(phone, 'see ()', {clips: buildClips(2)});
    await phone.page.keyboard.press('ArrowLeft');
    await phone.getCardButton('Insert a copy').click();

    await phone.getCardButton('Insert Clip 1').click();
    await phone.page.keyboard.type('!');

    await expect(getTextField(phone)).toHaveValue('see (Clip 1!)');
  });

  test('offers the current clipboard without a history', async ({phone}) => {
    await startTyping(phone, '');
    await phone.copyText('gate B32');
    await phone.getCardButton('Insert a copy').click();

    await phone.getCardButton('Insert gate B32').click();

    await expect(getTextField(phone)).toHaveValue('gate B32');
  });

  test('does not show a sensitive clipboard', async ({phone}) => {
    await startTyping(phone, '');
    await phone.copyText('hunter2', {isSensitive: true});

    await phone.getCardButton('Insert a copy').click();

    await expect(phone.card).toContainText('marked as sensitive');
    await expect(phone.card).not.toContainText('hunter2');
  });
});
