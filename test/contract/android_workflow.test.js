import {readProjectFile} from './android_sources';

const steps = readProjectFile('.github/workflows/android.yml').split(/^ +- /m);

function getStepIndex(pattern) {
  const index = steps.findIndex(step => pattern.test(step));
  if (index === -1) {
    throw new Error(`No step of android.yml matches ${pattern}`);
  }
  return index;
}

const getUploadIndex = () => getStepIndex(/path: .*\.apk/);

it('uploads the APKs after it builds them', () => {
  const buildIndex = getStepIndex(/gradlew .*:app:assemble/);

  expect(getUploadIndex()).toBeGreaterThan(buildIndex);
});

it('runs lint after the upload, so that a finding still leaves the APKs', () => {
  const lintIndex = getStepIndex(/gradlew .*:app:lint/);

  expect(lintIndex).toBeGreaterThan(getUploadIndex());
});
