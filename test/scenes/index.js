import {CARD_SCENES} from './card_scenes';
import {FEATURE_SCENES} from './feature_scenes';
import {SETUP_SCENES} from './setup_scenes';

const ANIMATION_DURATION_MS = 600;

/**
 * Every screen, card and state, as {name, options, steps, isMain}. options are
 * those of phone.start, and steps lead from there to the state.
 */
export const SCENES = Object.entries({
  ...SETUP_SCENES,
  ...FEATURE_SCENES,
  ...CARD_SCENES,
}).map(([name, scene]) => ({
  name,
  steps: [],
  ...scene,
}));

export async function showScene(phone, scene, extraOptions) {
  await phone.start({...scene.options, ...extraOptions});
  await phone.app.getByRole('heading').first().waitFor();
  for (const step of scene.steps) {
    await step(phone);
  }
  await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
}
