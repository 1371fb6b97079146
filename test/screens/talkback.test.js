import {fireEvent, screen} from '@testing-library/react-native';
import {buildClips, buildNotes} from '../../dev/sample_data';
import {SlotGridEditor} from '../../src/components/panel/slot_grid_editor';
import {renderScreen, reportLayout, runAndFlush} from './render_app';

const getButton = name => screen.getByRole('button', {name});

/** Runs the action that TalkBack lists under label, or by name without one. */
function runAccessibilityAction(element, label) {
  const {name: actionName} = element.props.accessibilityActions.find(
    action => (action.label ?? action.name) === label,
  );
  return runAndFlush(() =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

describe('a panel slot', () => {
  async function renderEditor() {
    const {root} = await renderScreen('Panel', {
      slots: ['flashlight', 'screenshot', 'stopwatch'],
    });
    const [grid] = screen.UNSAFE_getByType(SlotGridEditor).children;
    await reportLayout(grid, {width: 328, height: 106});
    return root;
  }

  it.each([
    ['Move earlier', ['screenshot', 'flashlight', 'stopwatch']],
    ['Move later', ['flashlight', 'stopwatch', 'screenshot']],
    ['Remove', ['flashlight', 'stopwatch']],
  ])('has the action %s', async (label, expectedTypes) => {
    const {shortcuts} = await renderEditor();

    await runAccessibilityAction(getButton('Screenshot'), label);

    expect(shortcuts.slots.map(slot => slot.action.type)).toEqual(
      expectedTypes,
    );
  });

  it('cannot move earlier from the first position', async () => {
    await renderEditor();

    const {accessibilityActions} = getButton('Flashlight').props;

    expect(accessibilityActions.map(action => action.label)).toEqual([
      'Move later',
      'Remove',
    ]);
  });
});

describe('a note', () => {
  async function runNoteAction(label) {
    await renderScreen('Notes', {notes: buildNotes(1)});
    await runAccessibilityAction(getButton(/^Note 1/), label);
  }

  it('has the action Edit', async () => {
    await runNoteAction('Edit');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Note 1');
  });

  it('has the action Pin', async () => {
    await runNoteAction('Pin');

    expect(getButton(/^Pinned, Note 1/)).toBeOnTheScreen();
  });

  it('has the action Delete', async () => {
    await runNoteAction('Delete');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});

it('a clip has the action Delete', async () => {
  const {root} = await renderScreen('Clipboard', {clips: buildClips(2)});

  await runAccessibilityAction(getButton(/^Clip 2/), 'Delete');

  expect(root.clips.records.map(clip => clip.text)).toEqual(['Clip 1']);
});

it.each([
  ['increment', 124],
  ['decrement', 116],
])('a slider’s %s resizes the zone', async (actionName, expectedWidth) => {
  const {phone} = await renderScreen('Appearance');

  await runAccessibilityAction(
    screen.getByRole('slider', {name: 'Width'}),
    actionName,
  );

  expect(phone.windows.zone.zoneBounds.width).toBe(expectedWidth);
});
