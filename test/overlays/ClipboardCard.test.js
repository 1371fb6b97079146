import {screen} from '@testing-library/react-native';
import {buildClips} from '../../dev/sample_data';
import {openCard, pressButton, renderApp} from '../screens/render_app';

it.each([
  ['keeps', 450, 1],
  ['drops', 136, 0],
])(
  '%s its footer during a search in a window of %i dp',
  async (_, height, expectedCount) => {
    const {phone} = await renderApp({
      gestures: {tap: 'clipboard'},
      clips: buildClips(3),
    });
    await openCard(phone, 'tap', height);

    await pressButton('Search');

    expect(screen.queryAllByText('Save current clipboard')).toHaveLength(
      expectedCount,
    );
  },
);
