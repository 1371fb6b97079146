/* eslint-env jest */
import '@shopify/flash-list/jestSetup';
import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {PACKAGES} from '../../dev/fakes';
import {StoreContext} from '../../src/components/store_context';
import {CardRoot} from '../../src/overlays/CardRoot';
import {App} from '../../src/screens/App';
import {createTestStore} from '../support/test_store';

const WINDOW_SIZE = {width: 360, height: 780};
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, ...WINDOW_SIZE},
  insets: {top: 36, right: 0, bottom: 24, left: 0},
};
const ANIMATION_DURATION_MS = 1000;

beforeEach(() => {
  // An asynchronous act() never resolves when these three are faked.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs action, then lets its promises and animations finish. */
export async function runAndFlush(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

/** Reports size to the nearest ancestor of element that measures itself. */
export function reportLayout(element, size) {
  return runAndFlush(() =>
    fireEvent(element, 'layout', {
      nativeEvent: {layout: {x: 0, y: 0, ...size}},
    }),
  );
}

export const pressButton = name =>
  runAndFlush(() => fireEvent.press(screen.getByRole('button', {name})));

/**
 * Renders the Activity and the card window over one store, as on Android.
 * Brim is in front and past onboarding unless options, those of createTestStore,
 * say otherwise.
 */
export async function renderApp({fontScale = 1, phoneState, ...options} = {}) {
  const dimensions = {...WINDOW_SIZE, scale: 2, fontScale};
  Dimensions.set({window: dimensions, screen: dimensions});
  const {phone, root, services} = await createTestStore({
    settings: {onboardingDone: true},
    phoneState: {foregroundApp: PACKAGES.brim, ...phoneState},
    ...options,
  });
  render(
    <StoreContext value={root}>
      <View>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
          <App NavigationContainer={NavigationContainer} />
        </SafeAreaProvider>
        <CardRoot />
      </View>
    </StoreContext>,
  );
  await runAndFlush(() => {});
  return {phone, root, services};
}

/** Renders the app with the screen called name above Home. */
export async function renderScreen(name, {params, ...options} = {}) {
  const app = await renderApp(options);
  await runAndFlush(() => app.root.openScreens([{name, params}]));
  return app;
}

/** Gives the open card a window of height, which Android would measure. */
export function layOutCard(height = WINDOW_SIZE.height) {
  return reportLayout(screen.getByRole('button', {name: 'Close'}), {
    ...WINDOW_SIZE,
    height,
  });
}

export async function openCard(phone, gesture, height) {
  await runAndFlush(() => phone.performGesture(gesture));
  await layOutCard(height);
}
