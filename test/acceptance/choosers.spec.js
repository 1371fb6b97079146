import {
  buildApps,
  buildContacts,
  expect,
  expectFirstTitle,
  expectTitles,
  getSampleApp,
  PACKAGES,
  SAMPLE_APPS,
  SAMPLE_CONTACTS,
  test,
} from './support';

const MAX_RENDERED_ROW_COUNT = 50;

async function openChooser(phone, choice, options) {
  await phone.startPreview({gestures: {tap: 'flashlight'}, ...options});
  await phone.pressControls('Gestures', 'Tap', choice);
}

// The picker also has a radio button named Back.
async function leavePicker(phone) {
  await phone.getButton('Back').click();
  await phone.getControl('radio', 'Launch app').waitFor();
  await phone.getButton('Back').click();
}

test.describe('app chooser', () => {
  test('sorts the apps by label', async ({phone}) => {
    const apps = ['Weather', 'Browser', 'Mail'].map(getSampleApp);

    await openChooser(phone, 'Launch app', {apps});

    await expectTitles(phone.app.getByRole('radio'), [
      'Browser',
      'Mail',
      'Weather',
    ]);
  });

  test('search ignores case, accents and stray spaces', async ({phone}) => {
    const app = {...SAMPLE_APPS[0], packageName: 'org.meteo', label: 'Météo'};
    await openChooser(phone, 'Launch app', {apps: [...SAMPLE_APPS, app]});

    await phone.getControl('textbox', 'Search apps').fill('  METEO ');

    await expectTitles(phone.app.getByRole('radio'), ['Météo']);
  });

  test('apps with one label show their package names', async ({phone}) => {
    const camera = getSampleApp('Camera');
    const apps = [camera, {...camera, packageName: 'org.example.camera'}];

    await openChooser(phone, 'Launch app', {apps});

    await expect(phone.app.getByRole('radio')).toContainText([
      'com.example.camera',
      'org.example.camera',
    ]);
  });

  test('renders only the visible rows of 500 apps', async ({phone}) => {
    await openChooser(phone, 'Launch app', {apps: buildApps(500)});
    const rows = phone.app.getByRole('radio');

    await expectFirstTitle(rows, 'Browser 9');
    expect(await rows.count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });

  test('a search from far down 500 apps shows its first match', async ({
    phone,
  }) => {
    await openChooser(phone, 'Launch app', {apps: buildApps(500)});
    await phone.getControl('radio', 'Browser 9').hover();
    await phone.page.mouse.wheel(0, 20000);
    await expect(phone.getControl('radio', 'Browser 9')).toBeHidden();

    await phone.getControl('textbox', 'Search apps').fill('weather');

    await expect(phone.getControl('radio', 'Weather 8')).toBeInViewport();
  });

  test('shows a match above the keyboard in landscape', async ({phone}) => {
    await openChooser(phone, 'Launch app', {rotation: 90});

    await phone.getControl('textbox', 'Search apps').fill('maps');

    await expect(phone.getControl('radio', 'Maps')).toBeInViewport({
      ratio: 0.9,
    });
  });

  test('backing out changes nothing', async ({phone}) => {
    await openChooser(phone, 'Launch app');
    await expect(phone.getControl('radio', 'Calculator')).toBeVisible();

    await leavePicker(phone);

    await expect(phone.getButton('Tap')).toContainText('Flashlight toggle');
  });
});

test.describe('app chooser for a new slot', () => {
  const getAppRow = (phone, label) => phone.getControl('checkbox', label);

  async function tickApps(phone, labels, slots = []) {
    await phone.startPreview({slots});
    await phone.pressControls('Shortcut panel', 'Add', 'Launch app');
    for (const label of labels) {
      await getAppRow(phone, label).click();
    }
  }

  const expectSlots = (phone, labels) =>
    phone.expectStored('actions', 'appLabel', labels);

  test('adds the apps in the order of ticking', async ({phone}) => {
    await tickApps(phone, ['Maps', 'Calculator', 'Camera']);

    await phone.pressControls('Add 3 apps');

    await expectSlots(phone, ['Maps', 'Calculator', 'Camera']);
  });

  test('keeps a ticked app that a search hides', async ({phone}) => {
    await tickApps(phone, ['Camera']);
    await phone.getControl('textbox', 'Search apps').fill('maps');
    await getAppRow(phone, 'Maps').click();

    await phone.pressControls('Add 2 apps');

    await expectSlots(phone, ['Camera', 'Maps']);
  });

  test('refuses more apps than there are free slots', async ({phone}) => {
    await tickApps(phone, ['Camera', 'Maps'], Array(5).fill('flashlight'));

    await expect(phone.app.getByText(/Untick an app/)).toBeVisible();
    await expect(getAppRow(phone, 'Maps')).not.toBeChecked();
  });

  test('frees the slot of an unticked app', async ({phone}) => {
    await tickApps(
      phone,
      ['Camera', 'Camera', 'Maps'],
      Array(5).fill('flashlight'),
    );

    await expect(getAppRow(phone, 'Maps')).toBeChecked();
  });

  test('adds nothing when it is left with Back', async ({phone}) => {
    await tickApps(phone, ['Camera']);

    await leavePicker(phone);

    await expectSlots(phone, []);
  });
});

test.describe('contact chooser', () => {
  const openGranted = (phone, options) =>
    openChooser(phone, 'Open contact', {canReadContacts: true, ...options});

  test('lists the contacts once access is allowed', async ({phone}) => {
    await openChooser(phone, 'Open contact');

    await phone.dialog
      .getByRole('button', {name: 'Allow', exact: true})
      .click();

    await expect(phone.getControl('radio', 'Ben Okafor')).toContainText(
      '+44 7700 900123',
    );
  });

  test('asks again after one denial', async ({phone}) => {
    await openChooser(phone, 'Open contact');
    await phone.dialog.getByRole('button', {name: 'Don’t allow'}).click();

    await phone.pressControls('Back', 'Open contact');

    await expect(phone.dialog).toBeVisible();
  });

  test('asks again after Back dismissed the dialog', async ({phone}) => {
    await openChooser(phone, 'Open contact');
    await phone.dialog.waitFor();
    await phone.pressBack();

    await phone.pressControls('Back', 'Open contact');

    await expect(phone.dialog).toBeVisible();
  });

  test('shows a contact added elsewhere, under the same search', async ({
    phone,
  }) => {
    await openGranted(phone);
    await phone.getControl('textbox', 'Search').fill('zoe');
    await phone.updateState({foregroundApp: PACKAGES.browser});
    await phone.updateState({
      contacts: [{...SAMPLE_CONTACTS[0], lookupKey: 'zoe', name: 'Zoë'}],
    });

    await phone.updateState({foregroundApp: PACKAGES.brim});

    await expect(phone.getControl('radio', 'Zoë')).toBeVisible();
    await expect(phone.getControl('textbox', 'Search')).toHaveValue('zoe');
  });

  test('keeps the Work number when Call changes to Message', async ({
    phone,
  }) => {
    await openGranted(phone);
    await phone.pressControls('Ana Kowalski', '+1 202 555 0187', 'Call');

    await phone.pressControls('Tap', 'Open contact', 'Ana Kowalski', 'Message');

    await expect(phone.getButton('Tap')).toContainText(
      'Message Ana Kowalski (Work)',
    );
  });

  test('calls the number that was searched for', async ({phone}) => {
    await openGranted(phone);
    await phone.getControl('textbox', 'Search').fill('555 0187');
    await phone.pressControls('Ana Kowalski', 'Call');
    await phone.getButton('Tap').getByText('Call Ana').waitFor();

    await phone.performGesture('tap');

    await expect(phone.getPage('Phone')).toContainText('+1 202 555 0187');
  });

  test('picks up access granted in Settings after a permanent denial', async ({
    phone,
  }) => {
    await openChooser(phone, 'Open contact', {contactsDenialCount: 2});
    await phone.pressControls('Settings');

    await phone.getPage('App info').getByRole('switch').click();
    await phone.pressBack();

    await expect(phone.getControl('radio', 'Ana Kowalski')).toBeVisible();
  });

  test('uses the chosen one of several numbers', async ({phone}) => {
    await openGranted(phone);

    await phone.pressControls('Ana Kowalski', '+1 202 555 0187', 'Message');

    await expect(phone.getButton('Tap')).toContainText('Message Ana Kowalski');
    await phone.performGesture('tap');
    await expect(phone.getPage('Messages')).toContainText('+1 202 555 0187');
  });

  test('keeps * and # in a number', async ({phone}) => {
    await openGranted(phone);
    await phone.pressControls('Voicemail', 'Call');
    await expect(phone.getButton('Tap')).toContainText('Call Voicemail');

    await phone.performGesture('tap');

    await expect(phone.getPage('Phone')).toContainText('*86#');
  });

  for (const [query, expectedName] of [
    ['chloe 4996', 'Chloé Martin 4996'],
    ['555 000-4999', 'Mei Tanaka 4999'],
  ]) {
    test(`finds one of 5,000 contacts by "${query}"`, async ({phone}) => {
      await openGranted(phone, {contacts: buildContacts(5000)});

      await phone.getControl('textbox', 'Search').fill(query);

      await expect(phone.app.getByRole('radio')).toHaveText([
        new RegExp(expectedName),
      ]);
    });
  }

  test('backing out of the mode sheet changes nothing', async ({phone}) => {
    await openGranted(phone);
    await phone.pressControls('Dad');
    await phone.getButton('Call').hover();

    await phone.pressBack();
    await expect(phone.getButton('Call')).toBeHidden();
    await leavePicker(phone);

    await expect(phone.getButton('Tap')).toContainText('Flashlight toggle');
  });
});
