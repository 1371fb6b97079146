import {test} from '../acceptance/support';
import {SCENES, showScene} from '../scenes';

const SCHEME_VARIANTS = {light: {}, dark: {isDarkMode: true}};
const SIZE_VARIANTS = {
  small: {screenSize: 'small'},
  tablet: {screenSize: 'tablet'},
  landscape: {rotation: 90},
};

for (const scene of SCENES) {
  const variants = {...SCHEME_VARIANTS, ...(scene.isMain && SIZE_VARIANTS)};
  for (const [variantName, options] of Object.entries(variants)) {
    test(`${variantName}/${scene.name}`, async ({phone}) => {
      await showScene(phone, scene, options);
      await phone.takeScreenshot(
        `screenshots/${variantName}/${scene.name}.png`,
      );
    });
  }
}
