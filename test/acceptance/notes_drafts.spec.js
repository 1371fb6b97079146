import {buildNotes, expect, test} from './support';

const TEXT = 'door code 4711';
const DRAFT = {noteId: 'draft', text: TEXT, isQuickNote: true};
const EDIT_DRAFT = {noteId: 'note-1', text: 'Edited'};
const UNWRITTEN_TITLE = 'Some changes aren’t saved yet';
const gestures = {tap: 'quick_note'};

const getCardField = phone =>
  phone.card.getByRole('textbox', {name: 'Note text'});
const getEditorField = phone => phone.getControl('textbox', 'Note text');

async function openNotes(phone, collections, options) {
  await phone.startPreview({gestures, collections, ...options});
  await phone.pressControls('Notes');
}

async function typeInCard(phone, collections) {
  await openNotes(phone, collections);
  await phone.performGesture('tap');
  await getCardField(phone).fill(TEXT);
}

test.describe('after a failed Save', () => {
  async function failSave(phone) {
    await typeInCard(phone);
    await phone.updateState({failsStorageWrites: true});
    await phone.getCardButton('Save').click();
    await expect(phone.card).toContainText('Couldn’t save this note');
    await phone.updateState({failsStorageWrites: false});
    await phone.pressBack();
  }

  test('the list shows the text as a draft', async ({phone}) => {
    await failSave(phone);

    await expect(phone.getButton(TEXT)).toContainText('Draft');
  });

  test('the draft is there after a reboot', async ({phone}) => {
    await failSave(phone);

    await phone.rebootDevice();
    await phone.unlockScreen();
    await phone.openBrim();
    await phone.pressControls('Notes');

    await expect(phone.getButton(TEXT)).toContainText('Draft');
  });

  test('an edit saved in the editor empties the card', async ({phone}) => {
    await failSave(phone);
    await phone.pressControls(TEXT);
    await getEditorField(phone).fill('door code 5');
    await phone.pressControls('Save');

    await phone.performGesture('tap');

    await expect(getCardField(phone)).toHaveValue('');
    await phone.expectStored('notes', 'text', ['door code 5']);
  });
});

test('Discard changes after a failed Save keeps the original', async ({
  phone,
}) => {
  await openNotes(phone, {notes: buildNotes(1), drafts: [EDIT_DRAFT]});
  await phone.pressControls('Edited');
  await phone.updateState({failsStorageWrites: true});
  await phone.pressControls('Save');
  await expect(phone.app).toContainText('Couldn’t save this note');
  await phone.updateState({failsStorageWrites: false});

  await phone.pressControls('Back', 'Discard changes');

  await phone.expectStored('drafts', 'text', []);
  await phone.expectStored('notes', 'text', ['Note 1']);
});

test.describe('with one draft in both the editor and the card', () => {
  async function openBoth(phone) {
    await openNotes(phone, {drafts: [DRAFT]});
    await phone.pressControls(TEXT);
    await phone.performGesture('tap');
  }

  test('Save in the card makes the editor show the saved note', async ({
    phone,
  }) => {
    await openBoth(phone);

    await phone.getCardButton('Save').click();

    await expect(phone.getHeading('Edit note')).toBeVisible();
    await expect(getEditorField(phone)).toHaveValue(TEXT);
  });

  test('Cancel in the card makes the editor offer it back', async ({phone}) => {
    await openBoth(phone);

    await phone.getCardButton('Cancel').click();
    await phone.pressControls('Bring back');

    await expect(getEditorField(phone)).toHaveValue(TEXT);
  });
});

test.describe('when a card deletes the note of the editor', () => {
  async function deleteEditedNote(phone) {
    await openNotes(phone, {notes: buildNotes(1), drafts: [EDIT_DRAFT]});
    await phone.pressControls('Edited');
    await phone.performGesture('tap');
    await phone.getCardButton('Open list').click();
    await phone.longPressElement(phone.getCardButton('Note 1'));
    await phone.getCardButton('Delete').last().click();
  }

  test('the editor says so', async ({phone}) => {
    await deleteEditedNote(phone);

    await expect(phone.getText('This note was deleted')).toBeVisible();
  });

  test('Undo returns the edited text to the editor', async ({phone}) => {
    await deleteEditedNote(phone);

    await phone.getCardButton('Undo').click();

    await expect(getEditorField(phone)).toHaveValue('Edited');
  });
});

test('the next card brings back a cancelled note', async ({phone}) => {
  await typeInCard(phone);
  await phone.getCardButton('Cancel').click();

  await phone.openCard('tap');
  await phone.getCardButton('Bring back').click();

  await expect(getCardField(phone)).toHaveValue(TEXT);
});

test('saving the next quick note ends the offer to bring one back', async ({
  phone,
}) => {
  await typeInCard(phone);
  await phone.getCardButton('Cancel').click();
  await phone.openCard('tap');
  await getCardField(phone).fill('buy milk');

  await phone.getCardButton('Save').click();
  await phone.openCard('tap');

  await expect(phone.getCardButton('Add to buy milk')).toBeVisible();
  await expect(phone.getCardButton('Bring back')).toBeHidden();
});

test('Not now at the limit keeps the text', async ({phone}) => {
  await typeInCard(phone, {notes: buildNotes(20)});
  await phone.getCardButton('Save').click();

  await phone.getCardButton('Not now').click();

  await expect(phone.getButton(TEXT)).toContainText('Draft');
});

test.describe('a draft’s row', () => {
  async function deleteEditedNote(phone) {
    await openNotes(phone, {notes: buildNotes(1), drafts: [EDIT_DRAFT]});
    await phone.longPressElement(phone.getButton('Note 1'));
    await phone.app.getByRole('button', {name: 'Delete', exact: true}).click();
  }

  test('goes with its deleted note', async ({phone}) => {
    await deleteEditedNote(phone);

    await expect(phone.getHeading('No notes yet')).toBeVisible();
  });

  test('returns with Undo', async ({phone}) => {
    await deleteEditedNote(phone);

    await phone.pressControls('Undo');

    await expect(phone.getButton('Edited')).toContainText('Draft');
  });

  test('deletes the draft', async ({phone}) => {
    await openNotes(phone, {drafts: [DRAFT]});

    await phone.pressControls('Delete draft');

    await phone.expectStored('drafts', 'text', []);
  });

  test('is found by search', async ({phone}) => {
    await openNotes(phone, {notes: buildNotes(1), drafts: [DRAFT]});

    await phone.getControl('textbox', 'Search').fill('4711');

    await expect(phone.getButton('Note 1')).toBeHidden();
    await expect(phone.getButton(TEXT)).toBeVisible();
  });

  test('stays while the notes are unreadable', async ({phone}) => {
    await openNotes(phone, {drafts: [DRAFT]}, {failsStorageReads: ['notes']});

    await expect(phone.getHeading('Couldn’t open your notes')).toBeVisible();
    await expect(phone.getButton(TEXT)).toBeVisible();
  });

  test('of a line opens the note that it adds to', async ({phone}) => {
    await openNotes(phone, {notes: buildNotes(1)});
    await phone.pressControls('Open note');
    await phone.getControl('textbox', 'Add a line').fill(TEXT);

    await phone.pressControls('Back', TEXT);

    await expect(phone.getControl('textbox', 'Add a line')).toHaveValue(TEXT);
  });
});

test('text typed while drafts are unreadable stays apart from them', async ({
  phone,
}) => {
  await openNotes(
    phone,
    {drafts: [{...DRAFT, text: 'Pay 150'}]},
    {failsStorageReads: ['drafts']},
  );
  await phone.performGesture('tap');
  await getCardField(phone).fill('Pay 200');
  await phone.updateState({failsStorageReads: false});

  await phone.getCardButton('Retry').click();

  await phone.expectStored('drafts', 'text', ['Pay 150', 'Pay 200']);
});

test.describe('an unwritten draft', () => {
  async function typeWhileWritesFail(phone) {
    await typeInCard(phone);
    await phone.updateState({failsStorageWrites: true});
    await getCardField(phone).fill('more');
  }

  test('is reported in the card', async ({phone}) => {
    await typeWhileWritesFail(phone);

    await expect(phone.card).toContainText(UNWRITTEN_TITLE);
  });

  test('is reported on the list', async ({phone}) => {
    await typeWhileWritesFail(phone);

    await phone.pressBack();

    await expect(phone.card).toBeHidden();
    await expect(phone.getText(UNWRITTEN_TITLE)).toBeVisible();
  });
});
