import {
  buildClips,
  buildNotes,
  expect,
  expectTitles,
  PACKAGES,
  test,
} from './support';

const getRows = scope => scope.getByRole('button', {name: /^Clip \d/});

function startWithClips(phone, clips, {collections, ...options} = {}) {
  return phone.startPreview({
    gestures: {tap: 'clipboard'},
    collections: {clips, settings: {clipCaptureEnabled: true}, ...collections},
    ...options,
  });
}

test.describe('capture', () => {
  test('saves only what is copied while the switch is on', async ({phone}) => {
    await phone.startPreview();
    await phone.copyInTextPad('Clip 1');
    await phone.openBrim();
    await phone.pressControls('Clipboard');

    await phone.getControl('switch', 'Save what I copy').click();
    await phone.copyInTextPad('Clip 2');

    await phone.expectStored('clips', 'text', ['Clip 2']);
  });

  test('skips a password', async ({phone}) => {
    await startWithClips(phone, [], {foregroundApp: PACKAGES.textPad});

    await phone.screen.getByLabel('Password').fill('secret');
    await phone.screen.getByRole('button', {name: 'Copy password'}).click();
    await phone.copyInTextPad('Clip 1');

    await phone.expectStored('clips', 'text', ['Clip 1']);
  });

  test('ignores Brim’s own copy of a note', async ({phone}) => {
    await startWithClips(phone, [], {collections: {notes: buildNotes(1)}});

    await phone.pressControls('Notes', 'Note 1');
    await phone.copyInTextPad('Clip 1');

    await phone.expectStored('clips', 'text', ['Clip 1']);
  });

  test('explains a copy skipped because every item is pinned', async ({
    phone,
  }) => {
    await startWithClips(
      phone,
      buildClips(30, () => ({pinned: true})),
    );

    await phone.copyInTextPad('one more');

    await phone.expectToast(
      'Not saved: pinned items fill the limit of 30. Unpin 1 to make room.',
    );
  });

  test('marks text over 10,000 characters as shortened', async ({phone}) => {
    await startWithClips(phone, []);

    await phone.copyInTextPad(`Clip 1 ${'a'.repeat(10000)}`);

    await phone.openCard('tap');
    await expect(getRows(phone.card)).toContainText('Shortened');
  });
});

test.describe('screen', () => {
  async function openClipboard(phone, clips = buildClips(3), options = {}) {
    await startWithClips(phone, clips, options);
    await phone.pressControls('Clipboard');
  }

  test('a tap copies an item', async ({phone}) => {
    await openClipboard(phone);

    await phone.pressControls('Clip 1');

    await phone.expectToast('Copied');
    expect(await phone.pasteInTextPad()).toBe('Clip 1');
  });

  test('a double tap on Pin pins one item', async ({phone}) => {
    await openClipboard(phone);

    await phone.doubleTapElement(phone.getButton('Pin').last());

    await expect(phone.getButton('Unpin')).toHaveCount(1);
  });

  test('Pin moves an item to the top', async ({phone}) => {
    await openClipboard(phone, buildClips(2));

    await phone.getButton('Pin').last().click();

    await expectTitles(getRows(phone.app), ['Clip 1', 'Clip 2']);
  });

  test('a swipe deletes an item without copying it', async ({phone}) => {
    await openClipboard(phone);

    await phone.dragElement(phone.getButton('Clip 2'), {deltaX: -140});

    await expectTitles(getRows(phone.app), ['Clip 3', 'Clip 1']);
    expect((await phone.getState()).clip).toBeNull();
  });

  for (const [kind, deltaX] of Object.entries({
    'a short swipe': -30,
    'a swipe to the right': 100,
  })) {
    test(`${kind} neither deletes nor copies`, async ({phone}) => {
      await openClipboard(phone);

      await phone.dragElement(phone.getButton('Clip 2'), {deltaX});

      expect((await phone.getState()).clip).toBeNull();
      await phone.pressControls('Clip 2');
      await phone.expectToast('Copied');
      await phone.expectStored('clips', 'text', ['Clip 1', 'Clip 2', 'Clip 3']);
    });
  }

  test('Back right after a swipe does not cancel the deletion', async ({
    phone,
  }) => {
    await openClipboard(phone);
    await phone.dragElement(phone.getButton('Clip 2'), {deltaX: -140});

    await phone.pressBack();

    await phone.expectStored('clips', 'text', ['Clip 1', 'Clip 3']);
  });

  test('Undo restores two items swiped in a row', async ({phone}) => {
    await openClipboard(phone);
    await phone.dragElement(phone.getButton('Clip 3'), {deltaX: -140});
    await phone.dragElement(phone.getButton('Clip 2'), {deltaX: -140});
    await phone.expectToast('2 items deleted');

    await phone.pressControls('Undo');

    await expectTitles(getRows(phone.app), ['Clip 3', 'Clip 2', 'Clip 1']);
  });

  test('search shows a match from deep inside an item', async ({phone}) => {
    await openClipboard(
      phone,
      buildClips(1, () => ({text: `${'word '.repeat(500)}needle`})),
    );

    await phone.getControl('textbox', 'Search').fill('NEEDLE');

    await expect(phone.app.getByText('needle', {exact: true})).toBeInViewport();
  });

  test('a swipe deletes the search result that a recycled cell shows', async ({
    phone,
  }) => {
    await openClipboard(phone, buildClips(30));
    await phone.getControl('textbox', 'Search').fill('17');

    await phone.dragElement(phone.getButton('Clip 17'), {deltaX: -140});

    await expect(phone.getText('No matches')).toBeVisible();
  });

  test('Undo returns a deleted item to its position', async ({phone}) => {
    await openClipboard(phone);
    await phone.dragElement(phone.getButton('Clip 2'), {deltaX: -140});

    await phone.pressControls('Undo');

    await expectTitles(getRows(phone.app), ['Clip 3', 'Clip 2', 'Clip 1']);
  });

  test('Clear unpinned asks first and keeps pinned items', async ({phone}) => {
    await openClipboard(
      phone,
      buildClips(3, index => ({pinned: index === 0})),
    );

    await phone.pressControls('Clear unpinned', 'Clear 2 items');

    await expectTitles(getRows(phone.app), ['Clip 1']);
  });

  test('search keeps its focus while the list narrows', async ({
    page,
    phone,
  }) => {
    await openClipboard(phone);

    await phone.getControl('textbox', 'Search').click();
    await page.keyboard.type('2 CLIP');

    await expectTitles(getRows(phone.app), ['Clip 2']);
    await expect(phone.getControl('textbox', 'Search')).toHaveValue('2 CLIP');
  });
});

test.describe('card', () => {
  const CLOSED = {foregroundApp: PACKAGES.launcher};

  test('lists copies made with Brim closed, newest first, with their app', async ({
    phone,
  }) => {
    await startWithClips(phone, [], CLOSED);
    await phone.copyInTextPad('Clip 1');
    await phone.copyInTextPad('Clip 2');

    await phone.openCard('tap');

    await expectTitles(getRows(phone.card), ['Clip 2', 'Clip 1']);
    await expect(phone.getCardButton('Clip 2')).toContainText('Text Pad');
  });

  test('a tap copies an item and closes the card', async ({phone}) => {
    await startWithClips(phone, buildClips(3), CLOSED);
    await phone.openCard('tap');

    await phone.getCardButton('Clip 2').click();

    await phone.expectToast('Copied');
    await expect(phone.card).toBeHidden();
    expect(await phone.pasteInTextPad()).toBe('Clip 2');
  });

  test('offers to turn capture on while it is off', async ({phone}) => {
    await startWithClips(phone, buildClips(1), {
      ...CLOSED,
      collections: {settings: {clipCaptureEnabled: false}},
    });
    await phone.openCard('tap');

    await phone.getCardButton('Turn on').click();

    await phone.expectStored('settings', 'clipCaptureEnabled', [true]);
  });

  test('search narrows the list', async ({phone}) => {
    await startWithClips(phone, buildClips(30), CLOSED);
    await phone.openCard('tap');

    await phone.getCardButton('Search').click();
    await phone.card.getByRole('textbox').fill('17');

    await expectTitles(getRows(phone.card), ['Clip 17']);
  });

  test('Save current clipboard stores a copy that Android hid', async ({
    phone,
  }) => {
    await startWithClips(phone, [], CLOSED);
    await phone.copyText('Clip 1', {isDetected: false});
    await phone.openCard('tap');

    await phone.getCardButton('Save current clipboard').click();

    await expectTitles(getRows(phone.card), ['Clip 1']);
  });

  for (const {kind, clip, message} of [
    {kind: 'empty', clip: null, message: 'Your clipboard is empty'},
    {
      kind: 'an image',
      clip: {text: null, isSensitive: false, copiedAt: 1},
      message: 'Brim keeps only text, not images or files',
    },
    {
      kind: 'sensitive',
      clip: {text: 'secret', isSensitive: true, copiedAt: 1},
      message: 'Brim skips this copy: it’s marked as sensitive',
    },
  ]) {
    test(`Save current clipboard says when it is ${kind}`, async ({phone}) => {
      await startWithClips(phone, [], {...CLOSED, clip});
      await phone.openCard('tap');

      await phone.getCardButton('Save current clipboard').click();

      await phone.expectToast(message);
      expect(await phone.getStoredRecords('clips')).toEqual([]);
    });
  }
});
