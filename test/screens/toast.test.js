import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderApp, runAndFlush} from './render_app';

async function offerUndoAndWait(durationMs) {
  const {root} = await renderApp();
  await runAndFlush(() =>
    root.toasts.offerUndo({kind: 'test', describe: () => 'Deleted', undo() {}}),
  );
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it('ends the offer to undo after its timeout', async () => {
  await offerUndoAndWait(10_000);

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

it('keeps the offer for the timeout that Android recommends', async () => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(30_000);

  await offerUndoAndWait(10_000);

  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});
