import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen, runAndFlush} from './render_app';

const CHOOSERS = [
  ['AppChooser', 'Search apps', 'Calculator'],
  ['ContactChooser', 'Search name or number', 'Chloé Martin'],
];

const OPTIONS = {
  params: {target: {gesture: 'tap'}},
  phoneState: {canReadContacts: true},
};

const typeQuery = (label, query) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), query));

it.each(CHOOSERS)(
  'a keystroke in %s does not render a row that stays',
  async (screenName, label, title) => {
    await renderScreen(screenName, OPTIONS);
    await typeQuery(label, title.slice(0, 4));
    const previousProps = screen.getByText(title).props;

    await typeQuery(label, title.slice(0, 5));

    expect(screen.getByText(title).props === previousProps).toBe(true);
  },
);

it('the app chooser frees its search index when it closes', async () => {
  const {root} = await renderScreen('AppChooser', OPTIONS);
  const {installedApps, searchIndex} = root.apps;
  const previousEntries = searchIndex.getEntries(installedApps);

  await runAndFlush(() => root.openScreens([]));

  expect(searchIndex.getEntries(installedApps)).not.toBe(previousEntries);
});
