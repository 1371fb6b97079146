import {createFakeServices, createPhone, PACKAGES} from '../../dev/fakes';
import {GLOBAL_ACTIONS} from '../../src/utils/device_commands';

it('reports success for a background launch that Android blocks', async () => {
  const phone = createPhone({blocksLaunches: true});

  const outcome = await createFakeServices(phone).apps.launchApp(
    PACKAGES.calculator,
  );

  expect([outcome, phone.state.foregroundApp]).toEqual([
    'launched',
    PACKAGES.launcher,
  ]);
});

it('closes an open card before it sends Back to the app beneath', async () => {
  const phone = createPhone({foregroundApp: PACKAGES.calculator});
  const {device, overlay} = createFakeServices(phone);
  overlay.showCard({needsKeyboard: false});

  await device.performGlobalAction(GLOBAL_ACTIONS.back);

  expect(phone.state).toMatchObject({
    card: null,
    foregroundApp: PACKAGES.launcher,
  });
});
