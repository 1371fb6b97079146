import {buildNotes, expect, test} from './support';

const FREE_PLAN = 'You’re on the free plan';
const PREMIUM_ACTIVE = 'Premium is active';

async function openPremium(phone, options) {
  await phone.start(options);
  await phone.pressControls('Premium');
}

const answerPurchase = (phone, name) =>
  phone.dialog.getByRole('button', {name}).click();

test('the price loads from the store', async ({phone}) => {
  await openPremium(phone, {isStoreStalled: true});
  await expect(phone.getButton('Loading price')).toBeDisabled();

  await phone.update({isStoreStalled: false});

  await expect(phone.getButton('Buy for $3.99')).toBeEnabled();
});

test('Retry loads a price that was unavailable', async ({phone}) => {
  await openPremium(phone, {isAirplaneMode: true});
  await expect(phone.getText('Price unavailable')).toBeVisible();
  await phone.update({isAirplaneMode: false});

  await phone.pressControls('Retry');

  await expect(phone.getButton('Buy for $3.99')).toBeEnabled();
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

test('a pending purchase unlocks Premium once it is paid', async ({phone}) => {
  await openPremium(phone, {storeOutcome: 'prompt'});
  await phone.pressControls('Buy');
  await answerPurchase(phone, 'Pay later');
  await expect(phone.getText('Payment pending')).toBeVisible();
  await expect(phone.getText(FREE_PLAN)).toBeVisible();

  await phone.setPurchaseStatus('purchased');

  await expect(phone.getText(PREMIUM_ACTIVE)).toBeVisible();
});

for (const [storeOutcome, title] of Object.entries({
  refused: 'The purchase didn’t go through',
  unavailable: 'Couldn’t reach Google Play',
})) {
  test(`a purchase that is ${storeOutcome} says so and can be retried`, async ({
    phone,
  }) => {
    await openPremium(phone);
    await expect(phone.getButton('Buy')).toBeEnabled();
    await phone.update({storeOutcome});

    await phone.pressControls('Buy');

    await expect(phone.getText(title)).toBeVisible();
    await expect(phone.getButton('Buy')).toBeEnabled();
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
  await phone.start({purchaseStatus: 'pending'});
  await phone.forceStop();
  await phone.update({purchaseStatus: 'purchased'});

  await phone.openBrim();

  await expect(phone.getButton('Premium')).toContainText('Active');
});

test('a lapse keeps every note and blocks new ones', async ({phone}) => {
  await phone.start({isPremium: true, collections: {notes: buildNotes(25)}});
  await expect(phone.getButton('Notes')).toContainText('25 notes');

  await phone.setPurchaseStatus('not_owned');

  await expect(phone.getButton('Notes')).toContainText('25 of 20');
  await phone.pressControls('Notes', 'New note');
  await phone.getControl('textbox', 'Note text').fill('one more');
  await phone.pressControls('Save');
  await expect(phone.getText(/Delete 6 notes/)).toBeVisible();
});
