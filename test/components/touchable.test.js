import {fireEvent, render, screen} from '@testing-library/react-native';
import {Touchable} from '../../src/components/controls/touchable';
import {ThemeProvider} from '../../src/theme/theme_context';

let testStartMs = 0;

beforeEach(() => {
  testStartMs += 60_000;
});

/** Renders three controls, and returns the list that their presses append to. */
function renderControls() {
  const presses = [];
  render(
    <ThemeProvider scheme="light" accentName="orange">
      {['Row', 'Option', 'Lap'].map(name => (
        <Touchable
          key={name}
          aria-label={name}
          isRepeatable={name === 'Lap'}
          onPress={() => presses.push(name)}
        />
      ))}
    </ThemeProvider>,
  );
  return presses;
}

function sendEvent(name, type, timeMs, nativeEvent) {
  fireEvent(screen.getByRole('button', {name}), type, {
    timeStamp: testStartMs + timeMs,
    nativeEvent,
  });
}

function tapControl(name, {downMs, upMs = downMs + 50, pageX = 100}) {
  sendEvent(name, 'pressIn', downMs, {pageX, pageY: 200});
  sendEvent(name, 'press', upMs, {pageX, pageY: 200});
}

// Android reports TalkBack and the Enter key as a click with an empty payload.
const clickControl = (name, timeMs) => sendEvent(name, 'press', timeMs, {});

it('ignores a second tap on the control that moved under the finger', () => {
  const presses = renderControls();

  tapControl('Row', {downMs: 0});
  tapControl('Option', {downMs: 150, pageX: 110});

  expect(presses).toEqual(['Row']);
});

it('measures the timeout from the first release to the second touch', () => {
  const presses = renderControls();

  tapControl('Row', {downMs: 0, upMs: 120});
  tapControl('Option', {downMs: 420, upMs: 540});

  expect(presses).toEqual(['Row']);
});

it('accepts a tap at the same point after the timeout', () => {
  const presses = renderControls();

  tapControl('Row', {downMs: 0, upMs: 50});
  tapControl('Option', {downMs: 351});

  expect(presses).toEqual(['Row', 'Option']);
});

it('accepts a quick tap at another point', () => {
  const presses = renderControls();

  tapControl('Row', {downMs: 0});
  tapControl('Option', {downMs: 100, pageX: 148});

  expect(presses).toEqual(['Row', 'Option']);
});

it('does not extend the timeout with an ignored tap', () => {
  const presses = renderControls();

  [0, 200, 400].forEach(downMs => tapControl('Row', {downMs}));

  expect(presses).toEqual(['Row', 'Row']);
});

it('accepts every quick tap on a repeatable control', () => {
  const presses = renderControls();

  [0, 100, 200].forEach(downMs => tapControl('Lap', {downMs}));

  expect(presses).toEqual(['Lap', 'Lap', 'Lap']);
});

it('ignores a second tap on a repeatable control that moved under the finger', () => {
  const presses = renderControls();

  tapControl('Row', {downMs: 0});
  tapControl('Lap', {downMs: 150});

  expect(presses).toEqual(['Row']);
});

it('accepts quick TalkBack and keyboard activations', () => {
  const presses = renderControls();

  clickControl('Row', 0);
  clickControl('Row', 100);

  expect(presses).toEqual(['Row', 'Row']);
});

it('accepts a keyboard activation of a control that ignored a tap', () => {
  const presses = renderControls();
  tapControl('Row', {downMs: 0});
  tapControl('Option', {downMs: 100});

  clickControl('Option', 200);

  expect(presses).toEqual(['Row', 'Option']);
});
