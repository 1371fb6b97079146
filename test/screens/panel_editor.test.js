import {screen} from '@testing-library/react-native';
import {Animated, StyleSheet} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {GestureDetector} from 'react-native-gesture-handler';
import {SLOT_ICON_SIZE} from '../../src/components/panel/grid_layout';
import {SlotGridEditor} from '../../src/components/panel/slot_grid_editor';
import {PromptSheet} from '../../src/components/sheets/prompt_sheet';
import {
  pressButton,
  renderScreen,
  reportLayout,
  runAndFlush,
} from './render_app';

const SLOTS = ['flashlight', 'screenshot', 'stopwatch'];
const CELL_WIDTH = 104;

async function renderEditor({slots = SLOTS, width = 328} = {}) {
  const app = await renderScreen('Panel', {slots});
  const [grid] = screen.UNSAFE_getByType(SlotGridEditor).children;
  await reportLayout(grid, {width, height: 106});
  return app;
}

const getSlotTypes = root => root.shortcuts.slots.map(slot => slot.action.type);

/** Calls a callback of the drag gesture of the slot that has that name. */
function sendDragEvent(name, callbackName, translationX = 0) {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(element => element.findAllByProps({caption: name}).length > 0);
  return runAndFlush(() =>
    detector.props.gesture.handlers[callbackName]({
      translationX,
      translationY: 0,
    }),
  );
}

async function startDrag(name, columnDelta) {
  await sendDragEvent(name, 'onStart');
  await sendDragEvent(name, 'onUpdate', columnDelta * CELL_WIDTH);
}

describe('dragging', () => {
  it.each([
    ['Flashlight', 'Stopwatch'],
    ['Stopwatch', 'Flashlight'],
  ])(
    'two slots moves only the first, with %s released before %s',
    async (...names) => {
      const {root} = await renderEditor();
      await startDrag('Flashlight', 1);
      await startDrag('Stopwatch', -2);

      await sendDragEvent(names[0], 'onEnd');
      await sendDragEvent(names[1], 'onEnd');

      expect(getSlotTypes(root)).toEqual([
        'screenshot',
        'flashlight',
        'stopwatch',
      ]);
    },
  );

  it('moves the dragged slot when another is removed meanwhile', async () => {
    const {root} = await renderEditor();
    await startDrag('Stopwatch', -2);
    await pressButton('Remove Flashlight');

    await sendDragEvent('Stopwatch', 'onEnd');

    expect(getSlotTypes(root)).toEqual(['stopwatch', 'screenshot']);
  });

  it('works again after a slot was removed during its drag', async () => {
    const {root} = await renderEditor();
    await startDrag('Flashlight', 1);
    await pressButton('Remove Flashlight');

    await startDrag('Screenshot', 1);
    await sendDragEvent('Screenshot', 'onEnd');

    expect(getSlotTypes(root)).toEqual(['stopwatch', 'screenshot']);
  });
});

describe.each([288, 328, 568])(
  'the remove badge in an editor of %i dp',
  width => {
    /** Returns the cell's width and the edges of the target within it. */
    async function measureTarget() {
      await renderEditor({slots: [...SLOTS, 'clipboard'], width});
      const getProps = name => screen.getByRole('button', {name}).props;
      const {hitSlop, style} = getProps('Remove Flashlight');
      const badge = StyleSheet.flatten(style);
      return {
        cellWidth: StyleSheet.flatten(getProps('Flashlight').style).width,
        left: badge.left - (hitSlop.left ?? 0),
        right: badge.left + badge.width + hitSlop.right,
      };
    }

    it('covers only the outer quarter of its icon’s width', async () => {
      const {cellWidth, left} = await measureTarget();

      expect(left - cellWidth / 2).toBeGreaterThanOrEqual(SLOT_ICON_SIZE / 4);
    });

    it('does not reach the next icon', async () => {
      const {cellWidth, right} = await measureTarget();

      expect(right).toBeLessThanOrEqual(
        cellWidth + (cellWidth - SLOT_ICON_SIZE) / 2,
      );
    });
  },
);

it('says that a change is not saved yet', async () => {
  const {phone} = await renderEditor();
  phone.updateState({failsStorageWrites: true});

  await pressButton('Remove Flashlight');

  expect(screen.getByText('Some changes aren’t saved yet')).toBeOnTheScreen();
});

it('ends the opening spring of a sheet within 250 ms of animation time', async () => {
  await renderEditor({slots: Array(6).fill('flashlight')});
  await pressButton('Add');
  const {openAnimationConfig} = screen.UNSAFE_getByType(ActionSheet).props;
  const onEnd = jest.fn();

  Animated.spring(new Animated.Value(800), {
    ...openAnimationConfig,
    toValue: 0,
    useNativeDriver: false,
  }).start(onEnd);
  jest.advanceTimersByTime(250);

  expect(onEnd).toHaveBeenCalledWith({finished: true});
});

it.each([
  [6, /^Remove a shortcut/],
  [9, /^Drag a locked shortcut/],
])(
  'advises what helps when Add is refused at %i slots',
  async (count, advice) => {
    await renderEditor({slots: Array(count).fill('flashlight')});

    await pressButton('Add');

    expect(screen.UNSAFE_getByType(PromptSheet).props.message).toMatch(advice);
  },
);
