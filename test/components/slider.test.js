import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {Slider} from '../../src/components/controls/slider';
import {Touchable} from '../../src/components/controls/touchable';
import {ThemeProvider} from '../../src/theme/theme_context';

function renderSlider(props) {
  const callbacks = {
    onChange: jest.fn(),
    onCommit: jest.fn(),
    onCancel: jest.fn(),
  };
  render(
    <ThemeProvider scheme="light" accentName="orange">
      <GestureHandlerRootView>
        <Touchable aria-label="Tile" />
        <Slider
          label="Offset"
          unit="dp"
          value={0}
          min={0}
          max={100}
          {...callbacks}
          {...props}
        />
      </GestureHandlerRootView>
    </ThemeProvider>,
  );
  const [drag, tap] = screen
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.toGestureArray();
  return {...callbacks, drag: drag.handlers, tap: tap.handlers};
}

it('shows the nearest value in range for a value outside it', () => {
  renderSlider({value: 0, min: 32});

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({now: 32});
});

it('cancels a drag that the system ends', () => {
  const {drag, onCancel, onCommit} = renderSlider();
  act(() => drag.onStart({x: 50}));

  act(() => drag.onEnd({}, false));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onCommit).not.toHaveBeenCalled();
});

it.each([
  [150, 0],
  [500, 1],
])(
  'commits a tap %i ms after a press at its point %i times',
  (timeStamp, expectedCount) => {
    const {tap, onCommit} = renderSlider();
    const nativeEvent = {pageX: 100, pageY: 200};
    fireEvent.press(screen.getByRole('button'), {timeStamp: 0, nativeEvent});

    screen
      .getByRole('slider')
      .props.onStartShouldSetResponderCapture({timeStamp, nativeEvent});
    act(() => tap.onStart({x: 50}));

    expect(onCommit).toHaveBeenCalledTimes(expectedCount);
  },
);
