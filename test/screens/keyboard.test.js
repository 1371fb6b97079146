import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {openCard, pressButton, renderApp, runAndFlush} from './render_app';

const emitKeyboardEvent = (name, height) =>
  runAndFlush(() => DeviceEventEmitter.emit(name, {endCoordinates: {height}}));

function getAppBottomPadding() {
  const [appRoot] = screen.UNSAFE_getAllByType(GestureHandlerRootView);
  return StyleSheet.flatten(appRoot.props.style).paddingBottom;
}

it('keeps the app above its keyboard', async () => {
  await renderApp();

  await emitKeyboardEvent('keyboardDidShow', 286);

  expect(getAppBottomPadding()).toBe(286);
});

it('gives the space back when the keyboard hides', async () => {
  await renderApp();
  await emitKeyboardEvent('keyboardDidShow', 286);

  await emitKeyboardEvent('keyboardDidHide', 0);

  expect(getAppBottomPadding()).toBe(0);
});

it('leaves no padding after a card closes with its keyboard open', async () => {
  const {phone} = await renderApp({gestures: {tap: 'quick_note'}});
  await openCard(phone, 'tap');
  await emitKeyboardEvent('keyboardDidShow', 286);

  await pressButton('Cancel');

  expect(getAppBottomPadding()).toBe(0);
});
