import {expect, test} from './support';

const FREE_PLAN = 'You’re on the free plan';
const PREMIUM_ACTIVE = 'Premium is active';

async function openPremium(phone, options) {
  await phone.startPreview(options);
  await phone.pressControls('Premium');
}

const answerPurchase = (phone, name) =>
  phone.dialog.getByRole('button', {name}).click();

test('Buy waits for the price', async ({phone}) => {
  await openPremium(phone, {isStoreStalled: true});

  await expect(phone.getButton('Loading price')).toBeDisabled();
});

test('Buy shows the price from the store', async ({phone}) => {
  await openPremium(phone);

  await expect(phone.getButton('Buy for $3.99')).toBeEnabled();
});

test('a price that cannot load is explained', async ({phone}) => {
  await openPremium(phone, {isAirplaneMode: true});

  await expect(phone.getText('Price unavailable')).toBeVisible();
});

test('Retry loads a price that was unavailable', async ({phone}) => {
  await openPremium(phone, {isAirplaneMode: true});
  await phone.getButton('Retry').waitFor();
  await phone.updateState({isAirplaneMode: false});

  await phone.pressControls('Retry');

  await expect(phone.getButton('Buy for $3.99')).toBeEnabled();
});

test('Retry withdraws the notice of a failed Restore', async ({phone}) => {
  const notice = phone.getText('Couldn’t reach Google Play');
  await openPremium(phone, {isAirplaneMode: true});
  await phone.pressControls('Restore');
  await notice.waitFor();
  await phone.updateState({isAirplaneMode: false});

  await phone.pressControls('Retry');

  await expect(notice).toBeHidden();
});

test('Buy and Restore are disabled during a purchase', async ({phone}) => {
  await openPremium(phone, {storeOutcome: 'prompt'});

  await phone.pressControls('Buy');

  await expect(phone.getButton('Waiting for Google Play')).toBeDisabled();
  await expect(phone.getButton('Restore')).toBeDisabled();
});

test('a cancelled purchase changes nothing', async ({phone}) => {
  await openPremium(phone, {storeOutcome: 'prompt'});
  await phone.pressControls('Buy');

  await answerPurchase(phone, 'Cancel');

  await expect(phone.getButton('Buy')).toBeEnabled();
  await expect(phone.getText(FREE_PLAN)).toBeVisible();
});

test.describe('a pending payment', () => {
  test.beforeEach(async ({phone}) => {
    await openPremium(phone, {storeOutcome: 'pending'});
    await phone.pressControls('Buy');
    await phone.getText('Payment pending').waitFor();
  });

  test('leaves the free plan in force', async ({phone}) => {
    await expect(phone.getText(FREE_PLAN)).toBeVisible();
  });

  test('unlocks Premium once it is paid', async ({phone}) => {
    await phone.setPurchaseStatus('purchased');

    await expect(phone.getText(PREMIUM_ACTIVE)).toBeVisible();
  });

  test('is reported once it is declined', async ({phone}) => {
    await phone.pressHome();
    await phone.updateState({purchaseStatus: 'not_owned'});

    await phone.openBrim();

    await expect(phone.getText('The payment didn’t go through')).toBeVisible();
  });
});

for (const [storeOutcome, title] of Object.entries({
  refused: 'The purchase didn’t go through',
  unavailable: 'Couldn’t reach Google Play',
})) {
  test.describe(`a purchase that is ${storeOutcome}`, () => {
    test.beforeEach(async ({phone}) => {
      await openPremium(phone);
      await phone.getButton('Buy').waitFor();
      await phone.updateState({storeOutcome});
      await phone.pressControls('Buy');
    });

    test('says so', async ({phone}) => {
      await expect(phone.getText(title)).toBeVisible();
    });

    test('can be retried', async ({phone}) => {
      await phone.updateState({storeOutcome: 'purchased'});

      await phone.pressControls('Buy');

      await expect(phone.getText(PREMIUM_ACTIVE)).toBeVisible();
    });
  });
}

for (const [layoutName, layout] of Object.entries({
  'at 320 dp': {screenSize: 'small'},
  'in landscape': {rotation: 90},
  'at 320 dp in landscape': {screenSize: 'small', rotation: 90},
})) {
  test.describe(layoutName, () => {
    test('Buy is in view without scrolling', async ({phone}) => {
      await openPremium(phone, layout);

      await expect(phone.getButton('Buy')).toBeInViewport({ratio: 1});
    });

    for (const storeOutcome of ['purchased', 'refused']) {
      test(`the result ${storeOutcome} is in view without scrolling`, async ({
        phone,
      }) => {
        await openPremium(phone, {...layout, storeOutcome});

        await phone.pressControls('Buy');

        await expect(phone.app.getByRole('status')).toBeInViewport({ratio: 1});
      });
    }
  });
}

test('Restore without a purchase says there is nothing to restore', async ({
  phone,
}) => {
  await openPremium(phone);

  await phone.pressControls('Restore');

  await expect(phone.getText('Nothing to restore')).toBeVisible();
});

test('a purchase completed while Brim was closed applies when it opens', async ({
  phone,
}) => {
  await phone.startPreview({purchaseStatus: 'pending'});
  await phone.forceStopApp();
  await phone.updateState({purchaseStatus: 'purchased'});

  await phone.openBrim();

  await expect(phone.getButton('Premium')).toContainText('Active');
});
