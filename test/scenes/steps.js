import {buildSampleCollections} from '../../dev/sample_data';

/** Returns start options with the sample data, and collections over it. */
export function withSampleData({settings, ...collections} = {}, options = {}) {
  const sample = buildSampleCollections(Date.now());
  return {
    collections: {
      ...sample,
      ...collections,
      settings: {...sample.settings, theme: 'system', ...settings},
    },
    ...options,
  };
}

/** Returns a step that presses the controls whose names start with labels. */
export const pressControls =
  (...labels) =>
  async phone => {
    for (const label of labels) {
      // A click that Playwright retries can scroll its target.
      await phone.waitForDoubleTapTimeout();
      await phone.pressControls(label);
    }
  };

export const typeText = text => phone =>
  phone.app.getByRole('textbox').last().fill(text);

export const updatePhone = changes => phone => phone.updateState(changes);

export const openCard = gesture => phone => phone.openCard(gesture);

export const typeInCard = text => phone =>
  phone.card.getByRole('textbox').fill(text);

export const pressInCard = name => phone =>
  phone.card.getByRole('button', {name, exact: true}).click();

export const withTapAction = (action, collections, options) =>
  withSampleData(collections, {gestures: {tap: action}, ...options});
