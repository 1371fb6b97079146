import {
  buildNote,
  buildNotes,
  expect,
  expectInside,
  expectTitles,
  PACKAGES,
  test,
} from './support';

const LIST = 'Shopping\n☑ milk\n☐ eggs';
const gestures = {tap: 'show_notes', swipe_down: 'quick_note'};

const getField = (phone, name) => phone.card.getByRole('textbox', {name});
const getItem = (phone, name) => phone.card.getByRole('checkbox', {name});
const getRows = phone => phone.card.getByRole('button', {name: /^Note \d/});

async function pressInCard(phone, ...labels) {
  for (const label of labels) {
    await phone.getCardButton(label).click();
  }
}

async function openCard(phone, gesture, notes, options) {
  await phone.startPreview({gestures, collections: {notes}, ...options});
  await phone.openCard(gesture);
}

const openNotes = (phone, notes = buildNotes(3)) =>
  openCard(phone, 'tap', notes);

async function openNote(phone, text = LIST) {
  await openNotes(phone, [buildNote({id: 'note', text})]);
  await pressInCard(phone, 'Open note');
}

async function continueNote(phone, text = LIST, options = {}) {
  await openCard(phone, 'swipe_down', [buildNote({id: 'note', text})], options);
  await pressInCard(phone, 'Add to');
}

test.describe('Open list', () => {
  async function typeAndOpenList(phone) {
    await openCard(phone, 'swipe_down', buildNotes(1));
    await getField(phone, 'Note text').fill('buy milk');
    await pressInCard(phone, 'Open list');
  }

  test('stays over the same app', async ({phone}) => {
    await typeAndOpenList(phone);

    await expect(phone.getCardButton('Note 1')).toBeVisible();
    expect((await phone.getState()).foregroundApp).toBe(PACKAGES.launcher);
  });

  test('then Back returns to the draft, with the cursor at its end', async ({
    phone,
  }) => {
    await typeAndOpenList(phone);

    await phone.pressBack();
    await expect(getField(phone, 'Note text')).toBeFocused();
    await phone.page.keyboard.type('!');

    await expect(getField(phone, 'Note text')).toHaveValue('buy milk!');
  });
});

test.describe('the list', () => {
  test('has pinned notes first', async ({phone}) => {
    await openNotes(
      phone,
      buildNotes(3, index => ({pinned: index === 0})),
    );

    await expectTitles(getRows(phone), ['Note 1', 'Note 3', 'Note 2']);
  });

  test('closes on a tap that copies', async ({phone}) => {
    await openNotes(phone);

    await pressInCard(phone, 'Note 2');

    await phone.expectToast('Note copied');
    await expect(phone.card).toBeHidden();
  });

  test('pins from the menu of a long press', async ({phone}) => {
    await openNotes(phone);
    await phone.longPressElement(phone.getCardButton('Note 1'));

    await pressInCard(phone, 'Pin');

    await expectTitles(getRows(phone), ['Note 1', 'Note 3', 'Note 2']);
  });

  test('undoes a deletion', async ({phone}) => {
    await openNotes(phone);
    await phone.longPressElement(phone.getCardButton('Note 2'));

    await pressInCard(phone, 'Delete', 'Undo');

    await expectTitles(getRows(phone), ['Note 3', 'Note 2', 'Note 1']);
  });

  test('keeps its search through a visit to a note', async ({phone}) => {
    await openNotes(phone);
    await pressInCard(phone, 'Search');
    await getField(phone, 'Search notes').fill('2');

    await pressInCard(phone, 'Open note: Note 2', 'Back');

    await expect(getField(phone, 'Search notes')).toHaveValue('2');
    await expectTitles(getRows(phone), ['Note 2']);
  });

  test('returns from its search on Back', async ({phone}) => {
    await openNotes(phone);
    await pressInCard(phone, 'Search');
    await getField(phone, 'Search notes').fill('2');

    await phone.pressBack();

    await expectTitles(getRows(phone), ['Note 3', 'Note 2', 'Note 1']);
  });

  test('shows an edited note that its search no longer matches', async ({
    phone,
  }) => {
    await openNotes(phone);
    await pressInCard(phone, 'Search');
    await getField(phone, 'Search notes').fill('2');
    await phone.longPressElement(phone.getCardButton('Note 2'));
    await pressInCard(phone, 'Edit');
    await getField(phone, 'Note text').fill('Edited');

    await pressInCard(phone, 'Save');

    await expect(phone.getCardButton('Edited')).toBeVisible();
  });

  test('shows a note written from its new-note button', async ({phone}) => {
    await openNotes(phone);
    await pressInCard(phone, 'New note');
    await getField(phone, 'Note text').fill('Note 4');

    await pressInCard(phone, 'Save');

    await expectTitles(getRows(phone), [
      'Note 4',
      'Note 3',
      'Note 2',
      'Note 1',
    ]);
  });

  test('opens the Notes screen', async ({phone}) => {
    await openNotes(phone);

    await pressInCard(phone, 'Open in Brim');

    await expect(phone.getButton('Note 3')).toBeVisible();
    await expect(phone.card).toBeHidden();
  });
});

test.describe('an opened note', () => {
  test('shows its whole text', async ({phone}) => {
    const text = `${'A long first line. '.repeat(20)}\n\nمرحبا\nThe end`;

    await openNote(phone, text);

    await expect(phone.card.getByText('The end')).toHaveText(text);
  });

  test('has selectable text, also in its header', async ({phone}) => {
    await openNote(phone, 'Home\n14 Harbour Lane');

    for (const text of ['Home', '14 Harbour Lane']) {
      await expect(phone.card.getByText(text)).toHaveCSS('user-select', 'text');
    }
  });

  test('opens without the keyboard', async ({phone}) => {
    await openNote(phone);

    await expect(getField(phone, 'Add an item')).not.toBeFocused();
  });

  test('copies as readable text', async ({phone}) => {
    await openNote(phone);

    await pressInCard(phone, 'Copy');

    expect(await phone.pasteInTextPad()).toBe(LIST);
  });

  test('copies an item on a long press, and does not tick it', async ({
    phone,
  }) => {
    await openNote(phone);

    await phone.longPressElement(getItem(phone, 'eggs'));

    await expect(getItem(phone, 'eggs')).not.toBeChecked();
    await phone.pressHome();
    expect(await phone.pasteInTextPad()).toBe('eggs');
  });

  test('keeps a tick through a reboot', async ({phone}) => {
    await openNote(phone);
    await getItem(phone, 'eggs').click();

    await phone.rebootDevice();

    await phone.expectStored('notes', 'text', ['Shopping\n☑ milk\n☑ eggs']);
  });

  test('unticks all', async ({phone}) => {
    await openNote(phone);

    await pressInCard(phone, 'Untick all');

    await expect(getItem(phone, 'milk')).not.toBeChecked();
  });

  test('is edited inside the card', async ({phone}) => {
    await openNote(phone);
    await pressInCard(phone, 'Edit');
    await phone.page.keyboard.type('\ntea');

    await pressInCard(phone, 'Save');

    await expect(getItem(phone, 'tea')).toBeVisible();
  });

  test('offers to continue an edit left with Back', async ({phone}) => {
    await openNote(phone);
    await pressInCard(phone, 'Edit');
    await getField(phone, 'Note text').fill('Market');

    await pressInCard(phone, 'Back', 'Continue');

    await expect(getField(phone, 'Note text')).toHaveValue('Market');
  });

  test('offers Undo for a cancelled edit', async ({phone}) => {
    await openNote(phone);
    await pressInCard(phone, 'Edit');
    await getField(phone, 'Note text').fill('Market');

    await pressInCard(phone, 'Cancel', 'Undo', 'Continue');

    await expect(getField(phone, 'Note text')).toHaveValue('Market');
  });
});

test.describe('continuing a note', () => {
  test('is not offered once the field has text', async ({phone}) => {
    await openCard(phone, 'swipe_down', buildNotes(1));
    await expect(phone.getCardButton('Add to Note 1')).toBeVisible();

    await getField(phone, 'Note text').fill('a');

    await expect(phone.getCardButton('Add to Note 1')).toBeHidden();
  });

  test('stays ready for the next line', async ({phone}) => {
    await continueNote(phone);

    await phone.page.keyboard.type('tea\nrice\n', {delay: 30});

    await phone.expectStored('notes', 'text', [`${LIST}\n☐ tea\n☐ rice`]);
  });

  test('scrolls a long list to the added item', async ({phone}) => {
    await continueNote(phone, `Shopping${'\n☐ item'.repeat(40)}`);

    await phone.page.keyboard.type('tea\n');

    await expectInside(getItem(phone, 'tea'), phone.card.getByRole('dialog'));
  });

  test('keeps a line that does not fit, and says why', async ({phone}) => {
    await continueNote(phone, 'a'.repeat(4998));

    await phone.page.keyboard.type('tea\n');

    await expect(phone.card).toContainText('Remove 2 characters');
    await expect(getField(phone, 'Add a line')).toHaveValue('tea');
  });

  test('keeps a typed line when the card is left', async ({phone}) => {
    await continueNote(phone);
    await phone.page.keyboard.type('te');

    await phone.openCard('swipe_down');
    await pressInCard(phone, 'Add to');

    await expect(getField(phone, 'Add an item')).toHaveValue('te');
  });

  test('fits above the keyboard of a small phone in landscape', async ({
    phone,
  }) => {
    await continueNote(phone, LIST, {screenSize: 'small', rotation: 90});

    await expectInside(getField(phone, 'Add an item'), phone.card);
  });
});
