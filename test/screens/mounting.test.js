import {screen} from '@testing-library/react-native';
import {buildSampleCollections} from '../../dev/sample_data';
import {pressButton, renderApp, renderScreen} from './render_app';

const collections = buildSampleCollections(Date.now());
const params = {target: {gesture: 'tap'}};

it.each([
  ['Accessibility', 'Let Brim feel your taps on the notch', {}],
  ['Gestures', 'Calculator', {}],
  ['ActionPicker', 'Flashlight toggle', {params}],
  ['AppChooser', 'Browser', {params}],
  [
    'ContactChooser',
    'Ana Kowalski',
    {params, phoneState: {canReadContacts: true}},
  ],
  ['Panel', 'Opens with Tap', {}],
  ['Notes', 'buy milk', {}],
  ['NoteEditor', 'Edit note', {params: {source: 'editor', noteId: 'note-1'}}],
  ['Clipboard', '14 Harbour Street, Flat 2', {}],
  ['Stopwatch', '00:00:00.00', {}],
  ['Appearance', 'Haptic strength', {}],
  ['Premium', 'Buy for $3.99', {}],
])('%s mounts on Android and shows "%s"', async (name, text, options) => {
  await renderScreen(name, {...collections, ...options});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('onboarding mounts on Android and leads to Home', async () => {
  await renderApp({settings: {onboardingDone: false}});

  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Done');

  expect(screen.getByText('Running')).toBeOnTheScreen();
});
