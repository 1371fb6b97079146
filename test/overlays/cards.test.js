import {screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {PACKAGES} from '../../dev/fakes';
import {
  buildAction,
  buildClips,
  buildLaunchAction,
  buildNotes,
} from '../../dev/sample_data';
import {CARD_TYPES} from '../../src/stores/Cards';
import {
  layOutCard,
  openCard,
  pressButton,
  renderApp,
  reportLayout,
  runAndFlush,
} from '../screens/render_app';

const MISSING_APP = buildLaunchAction({
  packageName: 'org.gone',
  label: 'Radio',
});

const NOTE_ACTION = {type: 'note', noteId: 'note-1', noteMode: 'open'};

const queryCard = () => screen.UNSAFE_queryByProps({role: 'dialog'});

const renderOverLauncher = options =>
  renderApp({phoneState: {foregroundApp: PACKAGES.launcher}, ...options});

describe('on Android', () => {
  it.each([
    ['quick note', 'quick_note', 'Open list'],
    ['Notes', 'show_notes', 'Open note: Note 1'],
    ['note', NOTE_ACTION, 'Copy'],
    ['panel', 'panel', 'Flashlight'],
    ['clipboard', 'clipboard', /^Clip 1/],
    ['App not found', MISSING_APP, 'Reassign'],
  ])('the %s card mounts', async (_, action, buttonName) => {
    const {phone} = await renderOverLauncher({
      gestures: {tap: action},
      slots: ['flashlight'],
      clips: buildClips(1),
      notes: buildNotes(1),
    });

    await openCard(phone, 'tap');

    expect(
      within(queryCard()).getByRole('button', {name: buttonName}),
    ).toBeOnTheScreen();
  });

  it('the stopwatch card mounts', async () => {
    const {phone} = await renderOverLauncher({gestures: {tap: 'stopwatch'}});
    await runAndFlush(() => phone.performGesture('tap'));

    await runAndFlush(phone.pressCapsule);
    await layOutCard();

    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });
});

describe.each(Object.values(CARD_TYPES))(
  'after a layout of width 0, the %s card',
  type => {
    async function openWithoutWidth() {
      const {root} = await renderOverLauncher({
        slots: ['flashlight'],
        clips: buildClips(1),
        notes: buildNotes(1),
      });
      const action =
        type === CARD_TYPES.noteNotFound
          ? {...NOTE_ACTION, noteId: 'deleted'}
          : MISSING_APP;
      await runAndFlush(() =>
        root.cards.openCard({
          type,
          noteId: 'note-1',
          clipId: 'clip-1',
          action: buildAction('action', action),
          target: {gesture: 'tap'},
        }),
      );
      await reportLayout(screen.getByRole('button', {name: 'Close'}), {
        width: 0,
        height: 780,
      });
    }

    it('keeps a positive width', async () => {
      await openWithoutWidth();

      const {width, maxWidth} = StyleSheet.flatten(queryCard().props.style);
      expect(width ?? maxWidth).toBeGreaterThan(0);
    });
  },
);

describe('an error in a card', () => {
  const gestures = {
    tap: 'clipboard',
    double_tap: 'quick_note',
    long_press: 'flashlight',
  };

  function throwError() {
    throw new Error('Simulated service failure.');
  }

  async function expectRecovery(phone) {
    expect(phone.windows.card).toBeNull();
    expect(phone.logs.toasts).toEqual(['Couldn’t open the card']);
    await runAndFlush(() => phone.performGesture('long_press'));
    expect(phone.state.torch).toBe('on');
  }

  // React logs each error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    console.error.mockRestore();
  });

  it('during rendering closes it and leaves gestures working', async () => {
    const {phone, services} = await renderOverLauncher({gestures});
    jest.spyOn(services.clock, 'getWallTimeMs').mockImplementation(throwError);

    await runAndFlush(() => phone.performGesture('tap'));

    await expectRecovery(phone);
  });

  it('in a press handler closes it and leaves gestures working', async () => {
    const {phone, services} = await renderOverLauncher({gestures});
    jest.spyOn(services.overlay, 'openActivity').mockImplementation(throwError);
    await openCard(phone, 'double_tap');
    await pressButton('Open list');

    await pressButton('Open in Brim');

    await expectRecovery(phone);
  });
});

describe('the quick note card above a keyboard', () => {
  const HEIGHT_ABOVE_KEYBOARD = 400;

  async function openQuickNote(fontScale) {
    const {phone} = await renderOverLauncher({
      gestures: {tap: 'quick_note'},
      fontScale,
    });
    await openCard(phone, 'tap', HEIGHT_ABOVE_KEYBOARD);
  }

  it('has its header at 100% font scale', async () => {
    await openQuickNote(1);

    expect(screen.getByText('Quick note')).toBeOnTheScreen();
  });

  it('drops its header and keeps its buttons at 200% font scale', async () => {
    await openQuickNote(2);

    expect(screen.queryByText('Quick note')).toBeNull();
    expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
  });
});

it('an opened note keeps its buttons in landscape at 200% font scale', async () => {
  const LANDSCAPE_HEIGHT = 300;
  const {phone} = await renderOverLauncher({
    gestures: {tap: NOTE_ACTION},
    notes: buildNotes(1),
    fontScale: 2,
  });

  await openCard(phone, 'tap', LANDSCAPE_HEIGHT);

  expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
});
