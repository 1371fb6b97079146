import {
  buildContactAction,
  buildLaunchAction,
  expect,
  expectInside,
  expectTitles,
  getSampleApp,
  PACKAGES,
  SAMPLE_CONTACTS,
  test,
} from './support';
import {getCenter} from './support/pointer';

const gestures = {tap: 'panel'};
const THREE_SLOTS = ['flashlight', 'screenshot', 'stopwatch'];
const HOLD_MS = 500;

const buildSlots = count => Array(count).fill('flashlight');
const getSlots = scope =>
  scope.getByRole('button', {name: /^(Flashlight|Screenshot|Stopwatch)/});

test.describe('editor', () => {
  async function openEditor(phone, slots, options) {
    await phone.startPreview({gestures, slots, ...options});
    await phone.pressControls('Shortcut panel');
  }

  async function dragSlotOnto(phone, label, targetLabel) {
    const start = await getCenter(phone.getButton(label));
    const end = await getCenter(phone.getButton(targetLabel));
    await phone.startDrag(phone.getButton(label), {
      deltaX: end.x - start.x,
      deltaY: end.y - start.y,
      holdMs: HOLD_MS,
    });
  }

  test('an added slot runs from the card', async ({phone}) => {
    await openEditor(phone, []);
    await phone.pressControls('Add', 'Launch app');
    await phone.getControl('checkbox', 'Calculator').click();
    await phone.pressControls('Add 1 app');
    await expect(phone.getText('1 of 6')).toBeVisible();

    await phone.openCard('tap');
    await phone.getCardButton('Calculator').click();

    await expect(phone.getPage('Calculator')).toBeVisible();
    await expect(phone.card).toBeHidden();
  });

  test('the picker for a slot omits No Action and the panel', async ({
    phone,
  }) => {
    await openEditor(phone, []);

    await phone.pressControls('Add');

    await expect(phone.getControl('radio', 'Quick note')).toBeVisible();
    await expect(
      phone.app.getByRole('radio', {name: /No Action|panel/}),
    ).toHaveCount(0);
  });

  test('a changed slot keeps its position', async ({phone}) => {
    await openEditor(phone, THREE_SLOTS);

    await phone.pressControls('Screenshot', 'Flashlight toggle');

    await expectTitles(getSlots(phone.app), [
      'Flashlight',
      'Flashlight',
      'Stopwatch',
    ]);
  });

  test('the other slots make room during a drag', async ({phone}) => {
    await openEditor(phone, THREE_SLOTS);
    const firstPosition = await getCenter(phone.getButton('Flashlight'));

    await dragSlotOnto(phone, 'Flashlight', 'Stopwatch');

    await expect
      .poll(() => getCenter(phone.getButton('Screenshot')))
      .toEqual(firstPosition);
  });

  test('a dropped slot has its new position in the card', async ({
    page,
    phone,
  }) => {
    await openEditor(phone, THREE_SLOTS);

    await dragSlotOnto(phone, 'Flashlight', 'Stopwatch');
    await page.mouse.up();

    await expect(phone.getHeading('Shortcut panel')).toBeVisible();
    await phone.openCard('tap');
    await expectTitles(getSlots(phone.card), [
      'Screenshot',
      'Stopwatch',
      'Flashlight',
    ]);
  });

  test('Remove leaves no orphan action', async ({phone}) => {
    await openEditor(phone, THREE_SLOTS);

    await phone.pressControls('Remove Screenshot');

    await expectTitles(getSlots(phone.app), ['Flashlight', 'Stopwatch']);
    await phone.expectStored('actions', 'type', [
      'panel',
      'flashlight',
      'stopwatch',
    ]);
  });

  test('Undo returns a removed slot to its position', async ({phone}) => {
    await openEditor(phone, THREE_SLOTS);

    await phone.pressControls('Remove Screenshot', 'Undo');

    await expectTitles(getSlots(phone.app), [
      'Flashlight',
      'Screenshot',
      'Stopwatch',
    ]);
  });

  test('Add leads to Premium at the free limit', async ({phone}) => {
    await openEditor(phone, buildSlots(6));

    await phone.pressControls('Add', 'Upgrade');

    await expect(phone.getHeading('Premium')).toBeVisible();
  });

  test('slots beyond the free limit are locked, and left out of the card', async ({
    phone,
  }) => {
    await openEditor(phone, buildSlots(8), {isPremium: true});

    await phone.setPurchaseStatus('not_owned');

    await expect(phone.getButton('Flashlight, locked')).toHaveCount(2);
    await phone.openCard('tap');
    await expect(getSlots(phone.card)).toHaveCount(6);
  });

  test('offers to assign a gesture, then names it', async ({phone}) => {
    await openEditor(phone, THREE_SLOTS, {gestures: {}});

    await phone.pressControls(
      'Assign a gesture',
      'Long press',
      'Open shortcut panel',
      'Back',
    );

    await expect(phone.getButton('Opens with Long press')).toBeVisible();
  });
});

test.describe('card', () => {
  async function openPanel(phone, slots, options) {
    await phone.startPreview({
      gestures,
      slots,
      foregroundApp: PACKAGES.launcher,
      ...options,
    });
    await phone.openCard('tap');
  }

  test('an empty panel opens the editor', async ({phone}) => {
    await openPanel(phone, []);

    await phone.getCardButton('Add shortcuts').click();

    await expect(phone.getHeading('Shortcut panel')).toBeVisible();
  });

  test('contact slots name their mode and run it', async ({phone}) => {
    const [ana, , ben] = SAMPLE_CONTACTS;
    await openPanel(phone, [
      buildContactAction(ana, 'call'),
      buildContactAction(ben, 'message'),
    ]);
    await expect(phone.getCardButton('Call Ana')).toBeVisible();

    await phone.getCardButton('Message Ben').click();

    await expect(phone.getPage('Messages')).toContainText(ben.number);
  });

  test('a contact slot shows the first name', async ({phone}) => {
    await openPanel(phone, [buildContactAction(SAMPLE_CONTACTS[0], 'call')]);

    await expect(phone.card.getByText('Ana', {exact: true})).toBeVisible();
  });

  test('is only as wide as six slots in landscape', async ({phone}) => {
    await openPanel(phone, buildSlots(6), {rotation: 90});

    await expect(phone.card.getByRole('dialog')).toHaveCSS('width', '340px');
  });

  test('a Quick note slot replaces the panel', async ({phone}) => {
    await openPanel(phone, ['quick_note']);

    await phone.getCardButton('Quick note').click();

    await expect(phone.card.getByRole('textbox')).toBeFocused();
  });

  test('an uninstalled app’s slot can be reassigned', async ({phone}) => {
    const apps = [getSampleApp('Camera')];
    await openPanel(phone, [buildLaunchAction(getSampleApp('Mail'))], {apps});

    await phone.getCardButton('Mail, App not found').click();
    await phone.getCardButton('Reassign').click();
    await phone.pressControls('Camera');

    await expect(phone.getButton('Remove Camera')).toBeVisible();
  });

  const CARD_EXITS = {
    'a tap outside': phone => phone.getCardButton('Close').click(),
    'a swipe up': phone =>
      phone.dragElement(phone.getCardButton('Flashlight'), {deltaY: -36}),
    Back: phone => phone.pressBack(),
  };
  for (const [name, leaveCard] of Object.entries(CARD_EXITS)) {
    test(`${name} closes it and runs nothing`, async ({phone}) => {
      await openPanel(phone, THREE_SLOTS);

      await leaveCard(phone);

      await expect(phone.card).toBeHidden();
      expect((await phone.getState()).torch).toBe('off');
    });
  }

  for (const [orientation, rotation] of Object.entries({
    portrait: 0,
    landscape: 90,
  })) {
    test(`16 slots fit a 320 dp phone in ${orientation}`, async ({phone}) => {
      await openPanel(phone, buildSlots(16), {
        isPremium: true,
        screenSize: 'small',
        rotation,
      });
      const slots = getSlots(phone.card);
      const card = phone.card.getByRole('dialog');
      await expect(card).toHaveCSS('opacity', '1');

      await expect(slots).toHaveCount(16);
      await expectInside(card, phone.screen);
      await expectInside(slots.last(), card);
    });
  }
});

for (const [type, caption] of [
  ['notifications', 'Notifications'],
  ['quick_settings', 'Quick settings'],
]) {
  test(`"${caption}" is whole in four columns at 320 dp`, async ({phone}) => {
    await phone.startPreview({
      screenSize: 'small',
      gestures: {tap: 'panel'},
      slots: [type, 'back', 'recents', 'flashlight'],
    });

    await phone.openCard('tap');

    const hiddenWidth = await phone.card
      .getByText(caption)
      .evaluate(element => {
        // scrollWidth is rounded, and a fraction of a pixel causes an ellipsis.
        const range = element.ownerDocument.createRange();
        range.selectNodeContents(element);
        return (
          range.getBoundingClientRect().width -
          element.getBoundingClientRect().width
        );
      });
    expect(hiddenWidth).toBeLessThan(0.05);
  });
}
