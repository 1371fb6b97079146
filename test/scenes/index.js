import {APPEARANCE_SCENES} from './appearance_scenes';
import {CHOOSER_SCENES} from './chooser_scenes';
import {CLIP_SCENES} from './clip_scenes';
import {GESTURE_SCENES} from './gesture_scenes';
import {HELP_SCENES} from './help_scenes';
import {HOME_SCENES} from './home_scenes';
import {NOTE_SCENES} from './note_scenes';
import {ONBOARDING_SCENES} from './onboarding_scenes';
import {PANEL_SCENES} from './panel_scenes';
import {PREMIUM_SCENES} from './premium_scenes';
import {STOPWATCH_SCENES} from './stopwatch_scenes';

const ANIMATION_DURATION_MS = 600;

/**
 * Every screen, card and state, as {name, options, steps, isMain}. options are
 * those of phone.startPreview, and steps lead from there to the state.
 */
export const SCENES = Object.entries({
  ...ONBOARDING_SCENES,
  ...HOME_SCENES,
  ...CHOOSER_SCENES,
  ...GESTURE_SCENES,
  ...NOTE_SCENES,
  ...CLIP_SCENES,
  ...PANEL_SCENES,
  ...STOPWATCH_SCENES,
  ...APPEARANCE_SCENES,
  ...PREMIUM_SCENES,
  ...HELP_SCENES,
}).map(([name, scene]) => ({
  name,
  steps: [],
  ...scene,
}));

export async function showScene(phone, scene, extraOptions) {
  await phone.startPreview({...scene.options, ...extraOptions});
  await phone.app.getByRole('heading').first().waitFor();
  for (const step of scene.steps) {
    await step(phone);
  }
  await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
}
