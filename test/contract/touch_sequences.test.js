import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createGestureRecognizer} from '../../dev/preview/windows/gesture_recognizer';

const DISPLAY_WIDTH = 780;

// TouchSequenceTest.kt runs the same table through the Kotlin recognizer.
const CASES = readFileSync(path.join(__dirname, 'touch_sequences.txt'), 'utf8')
  .split('\n')
  .filter(line => line !== '' && !line.startsWith('#'))
  .map(line => line.split('|').map(cell => cell.trim()));

function runStep(recognizer, step) {
  const [command, ...values] = step.split(' ');
  const [x, y] = values.map(Number);
  const sendDown = () =>
    recognizer.handleDown({x, y}, command.startsWith('capsule_'));
  const sendUp = () => recognizer.handleUp({x, y});
  const sendTap = () => {
    sendDown();
    sendUp();
  };
  const commands = {
    down: sendDown,
    capsule_down: sendDown,
    tap: sendTap,
    capsule_tap: sendTap,
    move: () => recognizer.handleMove({x, y}),
    up: sendUp,
    wait: () => jest.advanceTimersByTime(Number(values[0])),
    cancel: recognizer.handleCancel,
    reset: recognizer.resetState,
  };
  commands[command]();
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it.each(CASES)('%s', (_, enabledIds, steps, expectedReports) => {
  const reports = [];
  const recognizer = createGestureRecognizer({
    isEnabled: gesture =>
      enabledIds === 'all' || enabledIds.split(' ').includes(gesture),
    getDisplayWidth: () => DISPLAY_WIDTH,
    onGesture: gesture => reports.push(gesture),
    onCapsuleTap: () => reports.push('capsule_tap'),
  });

  steps.split(', ').forEach(step => runStep(recognizer, step));

  expect(reports.join(' ')).toBe(expectedReports);
});
