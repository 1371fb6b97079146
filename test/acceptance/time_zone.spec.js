import {buildNotes, expect, test} from './support';

test('note times follow a change of time zone', async ({page, phone}) => {
  const session = await page.context().newCDPSession(page);
  const setTimeZone = timezoneId =>
    session.send('Emulation.setTimezoneOverride', {timezoneId});
  await setTimeZone('Europe/London');
  await phone.startPreview({
    clock: {isRealTime: false, wallTimeMs: Date.parse('2027-01-10T22:00:00Z')},
    collections: {
      notes: buildNotes(1, () => ({
        createdAt: Date.parse('2027-01-10T15:00:00Z'),
      })),
    },
  });
  await phone.pressControls('Notes');
  await expect(phone.getText('Today, 15:00')).toBeVisible();
  await phone.pressControls('Back');

  await setTimeZone('America/New_York');
  await phone.pressControls('Notes');

  await expect(phone.getText('Today, 10:00')).toBeVisible();
});
