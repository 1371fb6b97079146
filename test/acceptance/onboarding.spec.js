import {expect, test} from './support';

const FRESH_INSTALL = {
  isOnboarded: false,
  isAccessibilityEnabled: false,
  canDrawOverlays: false,
};
const DISCLOSURE = /Brim uses Android’s accessibility service/;

async function grantInSettings(phone, pageTitle) {
  await phone.getPage(pageTitle).getByRole('switch').click();
  await phone.pressBack();
}

test('granting both permissions ends on a running Home', async ({phone}) => {
  await phone.startPreview(FRESH_INSTALL);

  await phone.pressControls('Get started', 'Agree and open settings');
  await grantInSettings(phone, 'Accessibility');
  await phone.pressControls('Continue', 'Open settings');
  await grantInSettings(phone, 'Display over other apps');
  await phone.pressControls('Done');

  await expect(phone.getText('Running')).toBeVisible();
});

test('Skip leads to Home, which names both missing permissions', async ({
  phone,
}) => {
  await phone.startPreview(FRESH_INSTALL);

  await phone.pressControls('Skip');

  await expect(
    phone.getText('Brim needs Accessibility and Display over other apps.'),
  ).toBeVisible();
});

test('skipped onboarding does not return after a restart', async ({phone}) => {
  await phone.startPreview(FRESH_INSTALL);
  await phone.pressControls('Skip');

  await phone.forceStopApp();
  await phone.openBrim();

  await expect(phone.getText('Needs permission')).toBeVisible();
});

test('declining both permissions opens no settings page', async ({phone}) => {
  await phone.startPreview(FRESH_INSTALL);

  await phone.pressControls('Get started', 'Not now', 'Not now');

  await expect(phone.getText('Needs permission')).toBeVisible();
  expect((await phone.getLogs()).launches).toEqual([]);
});

test('Back returns to the previous step', async ({phone}) => {
  await phone.startPreview(FRESH_INSTALL);
  await phone.pressControls('Get started');

  await phone.pressBack();

  await expect(phone.getButton('Get started')).toBeVisible();
});

for (const {step, labels, field} of [
  {
    step: 'accessibility',
    labels: ['Get started'],
    field: 'isAccessibilityEnabled',
  },
  {
    step: 'overlay',
    labels: ['Get started', 'Not now'],
    field: 'canDrawOverlays',
  },
]) {
  test(`the ${step} step shows a live status`, async ({phone}) => {
    await phone.startPreview(FRESH_INSTALL);
    await phone.pressControls(...labels);
    await expect(phone.getText('Missing')).toBeVisible();

    await phone.updateState({[field]: true});

    await expect(phone.getText('Granted')).toBeVisible();
  });
}

for (const {route, options, labels} of [
  {route: 'onboarding', options: FRESH_INSTALL, labels: ['Get started']},
  {route: 'Home', options: {isAccessibilityEnabled: false}, labels: ['Fix']},
  {
    route: 'Gestures',
    options: {isAccessibilityEnabled: false},
    labels: ['Gestures', 'Fix'],
  },
  {
    route: 'a stopped service',
    options: {isServiceCrashed: true},
    labels: ['Fix'],
  },
]) {
  test(`the disclosure precedes the accessibility settings from ${route}`, async ({
    phone,
  }) => {
    await phone.startPreview(options);

    await phone.pressControls(...labels);

    await expect(phone.getText(DISCLOSURE)).toBeVisible();
    expect((await phone.getLogs()).launches).toEqual([]);
    await phone.pressControls('Agree and open settings');
    await expect(phone.getPage('Accessibility')).toBeVisible();
  });
}

test('returning without the grant shows the restricted settings steps', async ({
  phone,
}) => {
  await phone.startPreview(FRESH_INSTALL);
  await phone.pressControls('Get started', 'Agree and open settings');

  await phone.pressBack();

  await expect(phone.getText(/Allow restricted settings/)).toBeVisible();
  await phone.pressControls('Open App info');
  await expect(phone.getPage('App info')).toBeVisible();
});

test('onboarding resumes at its step after the process dies', async ({
  phone,
}) => {
  await phone.startPreview(FRESH_INSTALL);
  await phone.pressControls('Get started', 'Not now', 'Open settings');

  await phone.killProcess();
  await phone.openBrim();

  await expect(phone.getHeading('Open your cards over any app')).toBeVisible();
});

test('Back reaches the earlier step of a resumed onboarding', async ({
  phone,
}) => {
  await phone.startPreview({
    ...FRESH_INSTALL,
    collections: {settings: {onboardingStepIndex: 2}},
  });

  await phone.pressControls('Back');

  await expect(phone.getText(DISCLOSURE)).toBeVisible();
});

test('the overlay step says to choose Brim in the list', async ({phone}) => {
  await phone.startPreview(FRESH_INSTALL);

  await phone.pressControls('Get started', 'Not now');

  await expect(phone.getText(/list of apps\. Choose Brim/)).toBeVisible();
});

for (const [isAccessibilityEnabled, label] of [
  [false, 'Off'],
  [true, 'On'],
]) {
  test(`the picture of the switch says ${label} as the setting does`, async ({
    phone,
  }) => {
    await phone.startPreview({...FRESH_INSTALL, isAccessibilityEnabled});

    await phone.pressControls('Get started');

    await expect(phone.getText(label)).toBeVisible();
  });
}

test('the disclosure links to Privacy', async ({phone}) => {
  await phone.startPreview(FRESH_INSTALL);

  await phone.pressControls('Get started', 'Privacy');

  await expect(phone.getHeading('What Brim reads')).toBeVisible();
});

for (const [windowName, options] of Object.entries({
  'in portrait': {},
  'at 320 dp': {screenSize: 'small'},
  'in landscape': {rotation: 90},
  'at 320 dp in landscape': {screenSize: 'small', rotation: 90},
})) {
  test(`each main button is in view ${windowName}`, async ({phone}) => {
    await phone.startPreview({...FRESH_INSTALL, ...options});
    const expectInView = label =>
      expect(phone.getButton(label)).toBeInViewport({ratio: 1});

    await expectInView('Get started');
    await phone.pressControls('Get started');
    await expectInView('Agree and open settings');
    await phone.pressControls('Not now');
    await expectInView('Open settings');
  });

  test(`the whole disclosure is in view ${windowName}`, async ({phone}) => {
    await phone.startPreview({...FRESH_INSTALL, ...options});

    await phone.pressControls('Get started');

    await expect(phone.getText(/It keeps only copied text/)).toBeInViewport({
      ratio: 1,
    });
  });
}
