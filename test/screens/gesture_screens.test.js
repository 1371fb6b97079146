import {screen} from '@testing-library/react-native';
import {getColumnCount} from '../../src/screens/gestures/action_grid';
import {buildNote} from '../support';
import {renderScreen, runAndFlush} from './render_app';

it.each([
  [320, 1, 3],
  [360, 1.15, 3],
  [360, 1.3, 2],
  [360, 2, 1],
  [780, 1, 3],
  [780, 2, 2],
])(
  'at %i dp and a font scale of %d, the picker has %i columns',
  (width, fontScale, expectedCount) => {
    expect(getColumnCount({width, fontScale})).toBe(expectedCount);
  },
);

describe('the row of Use one note', () => {
  const renderGestures = () =>
    renderScreen('Gestures', {
      gestures: {tap: {type: 'note', noteId: 'list', noteMode: 'open'}},
      notes: [buildNote({id: 'list', text: 'Shopping\nmilk'})],
    });

  it('follows the first line of the note', async () => {
    const {root} = await renderGestures();

    await runAndFlush(() => {
      root.notes.setDraftText('list', 'Groceries\nmilk');
      return root.notes.saveDraft('list');
    });

    expect(screen.getByText('Open “Groceries”')).toBeTruthy();
  });

  it('says that the note was deleted', async () => {
    const {root} = await renderGestures();

    await runAndFlush(() => root.notes.deleteNote('list'));

    expect(screen.getByText('Note not found. Reassign')).toBeTruthy();
  });

  it('names the note again after Undo', async () => {
    const {root} = await renderGestures();
    await runAndFlush(() => root.notes.deleteNote('list'));

    await runAndFlush(root.toasts.runUndo);

    expect(screen.getByText('Open “Shopping”')).toBeTruthy();
  });
});
