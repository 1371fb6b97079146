import {expect, test} from './support';

const CACHED_LIMITS = {
  freeNoteLimit: 7,
  freeClipLimit: 8,
  freePanelSlots: 3,
  fetchedAt: 1,
};

test('the preview replaces a stale cache with the limits server’s values', async ({
  page,
  phone,
}) => {
  const pendingResponse = page.waitForResponse('**/limits');

  await phone.startPreview({collections: {remoteLimits: CACHED_LIMITS}});

  const response = await pendingResponse;
  expect(await response.json()).toEqual({
    freeNoteLimit: 20,
    freeClipLimit: 30,
    freePanelSlots: 6,
  });
  await phone.pressControls('Notes');
  await expect(phone.getText('0 of 20')).toBeVisible();
});

test('Premium lists the free numbers from the server', async ({phone}) => {
  await phone.mockLimits({
    freeNoteLimit: 11,
    freeClipLimit: 12,
    freePanelSlots: 4,
  });
  await phone.startPreview();

  await phone.pressControls('Premium');

  await expect(phone.getText(/^\d+ on the free plan$/)).toHaveText([
    /^11 /,
    /^12 /,
    /^4 /,
  ]);
});

test('a server error leaves the cached limits in force', async ({
  page,
  phone,
}) => {
  await phone.mockLimits(
    {freeNoteLimit: 1, freeClipLimit: 1, freePanelSlots: 1},
    500,
  );
  const pendingResponse = page.waitForResponse('**/limits');

  await phone.startPreview({collections: {remoteLimits: CACHED_LIMITS}});
  await pendingResponse;

  await phone.pressControls('Notes');
  await expect(phone.getText('0 of 7')).toBeVisible();
});
