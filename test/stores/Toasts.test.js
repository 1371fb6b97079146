import {BRIM_IN_FRONT, createTestStore} from '../support';

it('uses the native toast while no root is visible', async () => {
  const {phone, toasts} = await createTestStore();

  toasts.showSuccess('Done');

  expect(phone.logs.toasts).toEqual(['Done']);
  expect(toasts.current).toBeNull();
});

it('draws in the app while its Activity is visible', async () => {
  const {phone, toasts} = await createTestStore({phoneState: BRIM_IN_FRONT});

  toasts.showError('Failed');

  expect(toasts.current).toMatchObject({message: 'Failed', tone: 'error'});
  expect(phone.logs.toasts).toEqual([]);
});

it('draws in the card when one covers the app', async () => {
  const {cards, toasts} = await createTestStore({phoneState: BRIM_IN_FRONT});

  cards.toggleCard('panel');

  expect(toasts.hostName).toBe('card');
});

it('uses the native toast for a confirmation that follows closing the card', async () => {
  const {cards, phone, toasts} = await createTestStore();
  cards.toggleCard('quick_note');

  cards.closeCardAndRun(() => toasts.showSuccess('Note saved'));

  expect(phone.logs.toasts).toEqual(['Note saved']);
});

it('drops the toast when the user leaves the app', async () => {
  const {phone, toasts} = await createTestStore({phoneState: BRIM_IN_FRONT});
  toasts.showUndo('Deleted', jest.fn());

  phone.pressHome();

  expect(toasts.current).toBeNull();
});

it('runs Undo once on a double tap', async () => {
  const {toasts} = await createTestStore({phoneState: BRIM_IN_FRONT});
  const undo = jest.fn();
  toasts.showUndo('Deleted', undo);

  toasts.runUndo();
  toasts.runUndo();

  expect(undo).toHaveBeenCalledTimes(1);
});
