import {
  CAPSULE_STYLE_NAMES,
  getCapsuleStyle,
} from '../../src/theme/capsule_styles';
import {DEFAULT_ACCENT} from '../../src/theme/tokens';

describe.each(CAPSULE_STYLE_NAMES)('a paused %s capsule', styleName => {
  const pausedStyle = getCapsuleStyle(styleName, DEFAULT_ACCENT, {
    isPaused: true,
  });

  // contrast.test.js measures the running colors.
  it('keeps the text and background colors of a running one', () => {
    const {backgroundColor, textColor} = getCapsuleStyle(
      styleName,
      DEFAULT_ACCENT,
    );

    expect(pausedStyle).toMatchObject({backgroundColor, textColor});
  });

  it('has a color for its pause icon', () => {
    expect(pausedStyle.iconColor).toMatch(/^#[0-9A-F]{6}$/);
  });
});
