import {buildClips, buildNotes, expect, test} from './support';

const LONG_TEXT = `Clip 1\n${'A line of the text.\n'.repeat(100)}The end.`;

const HOSTS = {
  screen: {
    getScope: phone => phone.app,
    openList: phone => phone.pressControls('Clipboard'),
  },
  card: {
    getScope: phone => phone.card,
    openList: phone => phone.openCard('tap'),
  },
};

const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** Long-presses the only clip, and resolves with the locator of its host. */
async function openItem(phone, host, {text = LONG_TEXT, notes = []} = {}) {
  await phone.startPreview({
    gestures: {tap: 'clipboard'},
    collections: {clips: buildClips(1, () => ({text})), notes},
  });
  await host.openList(phone);
  const scope = host.getScope(phone);
  await phone.longPressElement(scope.getByRole('button', {name: /^Clip 1/}));
  return scope;
}

for (const [hostName, host] of Object.entries(HOSTS)) {
  test.describe(`a long press in the ${hostName}`, () => {
    test('shows the whole text', async ({phone}) => {
      const scope = await openItem(phone, host);

      await expect(scope.getByText(/The end\.$/)).toBeVisible();
    });

    test('keeps the buttons in view below a long text', async ({phone}) => {
      const scope = await openItem(phone, host);

      await expect(getButton(scope, 'Copy')).toBeInViewport({ratio: 1});
    });

    test('offers Copy', async ({phone}) => {
      const scope = await openItem(phone, host);

      await getButton(scope, 'Copy').click();

      await expect
        .poll(async () => (await phone.getState()).clip?.text)
        .toBe(LONG_TEXT);
    });

    test('offers Delete', async ({phone}) => {
      const scope = await openItem(phone, host);

      await getButton(scope, 'Delete').click();

      await phone.expectStored('clips', 'text', []);
    });

    test('offers Save as note', async ({phone}) => {
      const scope = await openItem(phone, host);

      await getButton(scope, 'Save as note').click();

      await phone.expectStored('notes', 'text', [LONG_TEXT]);
    });

    for (const [limitName, options, message] of [
      ['the note limit', {notes: buildNotes(20)}, /All 20 free notes are used/],
      [
        '5,000 characters',
        {text: 'Clip 1'.padEnd(5001, 'x')},
        /Remove 1 character/,
      ],
    ]) {
      test(`explains that Save as note exceeds ${limitName}`, async ({
        phone,
      }) => {
        const scope = await openItem(phone, host, options);

        await getButton(scope, 'Save as note').click();

        await expect(scope.getByText(message)).toBeVisible();
      });
    }
  });
}

test('Back returns from an item to the search in the card', async ({phone}) => {
  await phone.startPreview({
    gestures: {tap: 'clipboard'},
    collections: {clips: buildClips(3)},
  });
  await phone.openCard('tap');
  await phone.getCardButton('Search').click();
  await phone.card.getByRole('textbox').fill('2');
  await phone.longPressElement(phone.getCardButton('Clip 2'));
  await phone.getCardButton('Save as note').waitFor();

  await phone.pressBack();

  await expect(phone.card.getByRole('textbox')).toHaveValue('2');
});

test('the keyboard of a search does not cover the buttons of an item', async ({
  phone,
}) => {
  await phone.startPreview({collections: {clips: buildClips(3)}});
  await phone.pressControls('Clipboard');
  await phone.getControl('textbox', 'Search').fill('2');
  await phone.longPressElement(phone.getButton('Clip 2'));

  await phone.pressControls('Delete');

  await phone.expectStored('clips', 'text', ['Clip 1', 'Clip 3']);
});
