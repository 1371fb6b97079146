import {FAKE_PRODUCT} from '../../dev/fakes/services/billing';
import {
  FIXED_COLORS,
  FONT_SIZES,
  SCHEME_COLORS,
  TINTS,
} from '../../src/theme/tokens';
import {CAPSULE_MAX_WIDTH} from '../../src/utils/capsule_geometry';
import {
  getKotlinText,
  getResourceText,
  readProjectFile,
} from './android_sources';

/** Returns the number literal that text assigns to name, in either language. */
function findNumber(text, name) {
  const match = text.match(
    new RegExp(`(?:const|val) ${name} = ([\\d_.]+)L?;?$`, 'm'),
  );
  if (match === null) {
    throw new Error(`No number literal is assigned to ${name}`);
  }
  return Number(match[1].replaceAll('_', ''));
}

const getColor = (directory, name) =>
  getResourceText(directory, 'colors').match(
    new RegExp(`<color name="${name}">(.*?)<`),
  )[1];

const getLayoutSize = (layoutName, attribute) =>
  parseFloat(
    getResourceText('layout', layoutName).match(
      new RegExp(`android:${attribute}="(.*?)"`),
    )[1],
  );

it.each([
  [
    'GestureRecognizer',
    'SWIPE_DISTANCE_DP',
    'dev/preview/windows/gesture_recognizer.js',
    'SWIPE_DISTANCE',
  ],
  [
    'GestureQueue',
    'MAX_AGE_MS',
    'dev/fakes/services/notch.js',
    'MAX_QUEUED_GESTURE_AGE_MS',
  ],
  [
    'ToastWindow',
    'DURATION_MS',
    'dev/preview/windows/toast.js',
    'TOAST_DURATION_MS',
  ],
  [
    'ClipText',
    'MAX_CLIP_LENGTH',
    'dev/fakes/services/clipboard.js',
    'MAX_COPY_EVENT_LENGTH',
  ],
  [
    'ClipFilter',
    'MAX_CLIP_AGE_MS',
    'dev/fakes/services/clipboard.js',
    'MAX_CLIP_AGE_MS',
  ],
  [
    'PlayConnection',
    'IDLE_TIMEOUT_MS',
    'dev/fakes/services/billing.js',
    'IDLE_TIMEOUT_MS',
  ],
])('%s.%s has the same value in %s', (className, kotlinName, file, name) => {
  expect(findNumber(readProjectFile(file), name)).toBe(
    findNumber(getKotlinText(className), kotlinName),
  );
});

it('sells the product that Kotlin sells', () => {
  expect(getKotlinText('Store')).toContain(
    `PRODUCT_ID = "${FAKE_PRODUCT.productId}"`,
  );
});

it.each([
  ['values', 'background', SCHEME_COLORS.light.background],
  ['values-night', 'background', SCHEME_COLORS.dark.background],
  ['values', 'logo_fill', FIXED_COLORS.brand],
  ['values', 'toast_background', FIXED_COLORS.toastSurface],
  ['values', 'toast_border', FIXED_COLORS.toastBorder],
  ['values', 'toast_text', SCHEME_COLORS.dark.text],
  ['values', 'toast_success', TINTS.dark.green.icon],
  ['values', 'toast_error', SCHEME_COLORS.dark.error],
])(
  '%s/colors.xml gives %s the color of its token',
  (directory, name, color) => {
    expect(getColor(directory, name)).toBe(color);
  },
);

it('gives the native toast the font size of the React toast', () => {
  expect(getLayoutSize('toast', 'textSize')).toBe(
    parseFloat(FONT_SIZES.label[0]),
  );
});

it('reserves the width that the native capsule can reach', () => {
  expect(getLayoutSize('capsule', 'maxWidth')).toBe(CAPSULE_MAX_WIDTH);
});
