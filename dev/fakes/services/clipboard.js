import {PACKAGES} from '../phone/packages';
import {hasWindowFocus} from '../phone/selectors';

export function createFakeClipboard(phone, runtime) {
  const getReadableClip = () =>
    hasWindowFocus(phone.state) ? phone.state.clip : null;

  return {
    writeText: text => phone.copyText(text, {sourcePackage: PACKAGES.brim}),

    async getClipDescription() {
      const clip = getReadableClip();
      return (
        clip && {
          isText: clip.text !== null,
          isSensitive: clip.isSensitive,
          copiedAt: clip.copiedAt,
        }
      );
    },

    // The clipboard library returns '' when denied and 'null' for an image.
    async readText() {
      const clip = getReadableClip();
      return clip ? String(clip.text) : '';
    },

    setCaptureEnabled: isEnabled => phone.update({isCaptureEnabled: isEnabled}),

    addCopyListener: listener => runtime.addListener('copy', listener),
  };
}
