import {
  buildNote,
  buildNotes,
  expect,
  expectInside,
  expectTitles,
  test,
} from './support';

const getRows = phone =>
  phone.app.getByRole('button', {name: /^(Pinned, )?Note \d/});
const getTextField = phone => phone.getControl('textbox', 'Note text');

async function openNotes(phone, notes = [], options = {}) {
  await phone.startPreview({collections: {notes}, ...options});
  await phone.pressControls('Notes');
}

async function chooseFromMenu(phone, noteLabel, optionLabel) {
  await phone.longPressElement(phone.getButton(noteLabel));
  await phone.pressControls(optionLabel);
}

test.describe('list', () => {
  test('is empty at first', async ({phone}) => {
    await openNotes(phone);

    await expect(phone.getHeading('No notes yet')).toBeVisible();
  });

  test('Pin moves a note above the newer ones', async ({phone}) => {
    await openNotes(phone, buildNotes(3));
    await expectTitles(getRows(phone), ['Note 3', 'Note 2', 'Note 1']);

    await chooseFromMenu(phone, 'Note 1', 'Pin');

    await expectTitles(getRows(phone), ['Note 1', 'Note 3', 'Note 2']);
  });

  test('a long press does not copy', async ({phone}) => {
    await openNotes(phone, buildNotes(1));

    await phone.longPressElement(phone.getButton('Note 1'));

    await expect(phone.getButton('Edit')).toBeVisible();
    expect((await phone.getState()).clip).toBeNull();
  });

  test('Undo restores a deleted note’s position and pin', async ({phone}) => {
    await openNotes(
      phone,
      buildNotes(4, index => ({pinned: index < 3})),
    );
    await chooseFromMenu(phone, 'Pinned, Note 2', 'Delete');
    await expectTitles(getRows(phone), ['Note 3', 'Note 1', 'Note 4']);

    await phone.pressControls('Undo');

    await expectTitles(getRows(phone), [
      'Note 3',
      'Note 2',
      'Note 1',
      'Note 4',
    ]);
  });

  test('search matches every word in any order, ignoring accents', async ({
    phone,
  }) => {
    const texts = ['Note 1\nCafé (2*3) C:\\menu', 'Note 2\ncafe', 'Note 3'];
    await openNotes(
      phone,
      buildNotes(3, index => ({text: texts[index]})),
    );

    await phone.getControl('textbox', 'Search').fill('\\MENU (2* cafe');

    await expectTitles(getRows(phone), ['Note 1']);
  });

  test('a search without matches says so until it is cleared', async ({
    phone,
  }) => {
    await openNotes(phone, buildNotes(2));
    await phone.getControl('textbox', 'Search').fill('zzz');
    await expect(phone.getHeading('No matches')).toBeVisible();

    await phone.pressControls('Clear search');

    await expectTitles(getRows(phone), ['Note 2', 'Note 1']);
  });

  test('search shows and highlights a match far into a note', async ({
    phone,
  }) => {
    const text = `Pancakes\na\nb\nc\n${'whisk '.repeat(60)}heat the Oil`;
    await openNotes(phone, [buildNote({id: 'note', text})]);

    await phone.getControl('textbox', 'Search').fill('oil');

    await expect(phone.getText('Oil')).toHaveCSS(
      'background-color',
      'rgb(255, 214, 102)',
    );
  });

  test('search does not hide a note that was just saved', async ({phone}) => {
    await openNotes(phone, buildNotes(1));
    await phone.getControl('textbox', 'Search').fill('Note');
    await phone.pressControls('New note');
    await getTextField(phone).fill('buy milk');

    await phone.pressControls('Save');

    await expect(phone.getButton('buy milk')).toBeVisible();
  });

  test('a checklist shows its progress', async ({phone}) => {
    await openNotes(phone, [buildNote({id: 'note', text: 'List\n☑ a\n☐ b'})]);

    await expect(phone.getButton('List')).toContainText('1 of 2 done');
  });

  for (const {kind, text, title} of [
    {kind: 'emoji', text: '👨‍👩‍👧‍👦 Party 🎉', title: '👨‍👩‍👧‍👦 Party'},
    {kind: 'right-to-left text', text: 'مرحبا بالعالم', title: 'مرحبا'},
    {kind: 'CRLF', text: '\r\n  First\r\nSecond \r\n', title: 'First'},
    {kind: 'a 5,000-character word', text: 'W'.repeat(5000), title: 'WWW'},
  ]) {
    test(`a note of ${kind} fits the screen and copies exactly`, async ({
      phone,
    }) => {
      await openNotes(phone, [buildNote({id: 'note', text})]);
      const row = phone.app.getByRole('button', {name: title}).first();

      await row.click();

      await expectInside(row, phone.screen);
      expect((await phone.getState()).clip.text).toBe(text);
    });
  }
});

test.describe('an opened note', () => {
  async function openList(phone, options) {
    await openNotes(
      phone,
      [buildNote({id: 'note', text: 'List\n☐ milk'})],
      options,
    );
    await phone.pressControls('Open note: List');
  }

  test('ticks an item', async ({phone}) => {
    await openList(phone);

    await phone.getControl('checkbox', 'milk').click();

    await phone.expectStored('notes', 'text', ['List\n☑ milk']);
  });

  test('shows an edit after Save', async ({phone}) => {
    await openList(phone);
    await phone.pressControls('Edit');
    await getTextField(phone).fill('List\n☐ tea');

    await phone.pressControls('Save');

    await expect(phone.getControl('checkbox', 'tea')).toBeVisible();
  });

  test('says so when a card deletes it', async ({phone}) => {
    await openList(phone, {gestures: {tap: 'show_notes'}});
    await phone.performGesture('tap');
    await phone.longPressElement(phone.getCardButton('List'));

    await phone.getCardButton('Delete').click();

    await expect(phone.getHeading('This note was deleted')).toBeVisible();
  });
});

test.describe('chooser', () => {
  async function openChooser(phone, notes) {
    await phone.startPreview({collections: {notes}});
    await phone.pressControls('Gestures', 'Tap', 'Use one note');
  }

  for (const [label, noteMode] of [
    ['Copy', 'copy'],
    ['Open', 'open'],
  ]) {
    test(`assigns ${label} with the chosen note`, async ({phone}) => {
      await openChooser(phone, buildNotes(2));

      await phone.pressControls('Note 1', label);

      await expect
        .poll(() => phone.getStoredRecords('actions'))
        .toContainEqual(expect.objectContaining({noteId: 'note-1', noteMode}));
    });
  }

  test('lists a first note written from its empty state', async ({phone}) => {
    await openChooser(phone, []);
    await phone.pressControls('Write a note');
    await getTextField(phone).fill('buy milk');

    await phone.pressControls('Save');

    await expect(phone.getControl('radio', 'buy milk')).toBeVisible();
  });
});

test.describe('editor', () => {
  async function typeNewNote(phone, notes, options) {
    await openNotes(phone, notes, options);
    await phone.pressControls('New note');
    await getTextField(phone).fill('buy milk');
  }

  test('creates a note', async ({phone}) => {
    await typeNewNote(phone);

    await phone.pressControls('Save');

    await expect(phone.getButton('buy milk')).toContainText('Just now');
  });

  test('turns the lines after the title into a checklist', async ({phone}) => {
    await typeNewNote(phone);
    await getTextField(phone).fill('List\nmilk');

    await phone.pressControls('Make a checklist');

    await expect(getTextField(phone)).toHaveValue('List\n☐ milk');
  });

  test('keeps the text through a visit to Premium at the limit', async ({
    phone,
  }) => {
    await typeNewNote(phone, buildNotes(20));

    await phone.pressControls('Save', 'Upgrade', 'Buy');
    await expect(phone.getText('Premium is active')).toBeVisible();
    await phone.pressControls('Back', 'Save');

    await expect(phone.getButton('buy milk')).toContainText('Just now');
  });

  test('edits a note while over the limit', async ({phone}) => {
    await openNotes(phone, buildNotes(22));
    await chooseFromMenu(phone, 'Note 22', 'Edit');
    await expect(getTextField(phone)).toHaveValue('Note 22');

    await getTextField(phone).fill('Edited');
    await phone.pressControls('Save');

    await expect(phone.getButton('Edited')).toBeVisible();
    await expect(phone.getText('22 of 20')).toBeVisible();
  });

  test('leaves an unchanged note without asking', async ({phone}) => {
    await openNotes(phone, buildNotes(1));
    await chooseFromMenu(phone, 'Note 1', 'Edit');
    await expect(getTextField(phone)).toBeVisible();

    await phone.pressBack();

    await expect(phone.getHeading('Notes')).toBeVisible();
  });

  test('Keep editing returns to the unsaved text', async ({phone}) => {
    await typeNewNote(phone);
    await phone.pressBack();

    await phone.pressControls('Keep editing');

    await expect(phone.getButton('Keep editing')).toBeHidden();
    await expect(getTextField(phone)).toHaveValue('buy milk');
  });

  test('Discard changes leaves no note and no draft', async ({phone}) => {
    await typeNewNote(phone);

    await phone.pressControls('Back', 'Discard changes');

    await expect(phone.getHeading('No notes yet')).toBeVisible();
  });

  test('Keep as draft lists the text, ready to continue', async ({phone}) => {
    await typeNewNote(phone);

    await phone.pressControls('Back', 'Keep as draft', 'buy milk');

    await expect(getTextField(phone)).toHaveValue('buy milk');
  });

  test('the draft survives a force-stop while typing', async ({phone}) => {
    await typeNewNote(phone);

    await phone.forceStopApp();
    await phone.openBrim();

    await phone.pressControls('Notes');
    await expect(phone.getButton('buy milk')).toContainText('Draft');
  });

  test('Open in Brim in the card asks before leaving unsaved text', async ({
    phone,
  }) => {
    await typeNewNote(phone, [], {gestures: {tap: 'quick_note'}});
    await phone.performGesture('tap');

    await phone.getCardButton('Open list').click();
    await phone.getCardButton('Open in Brim').click();
    await phone.pressControls('Keep as draft');

    await expect(phone.getButton('buy milk')).toContainText('Draft');
  });

  test('its draft is separate from the card’s', async ({phone}) => {
    await typeNewNote(phone, [], {gestures: {tap: 'quick_note'}});

    await phone.performGesture('tap');
    await expect(phone.card.getByRole('textbox')).toHaveValue('');
    await phone.getCardButton('Cancel').click();

    await expect(getTextField(phone)).toHaveValue('buy milk');
  });
});
