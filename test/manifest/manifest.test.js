import {manifestText, resourceFiles} from '../contract/android_sources';

it('launches the Activity as singleTop, which leaves a purchase sheet open', () => {
  expect(manifestText).toContain('android:launchMode="singleTop"');
});

it('gives Settings no Activity to start a second time in its own task', () => {
  const {text} = resourceFiles.find(
    file => file.name === 'accessibility_service',
  );

  expect(text).not.toContain('android:settingsActivity');
});
