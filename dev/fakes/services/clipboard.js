import {PACKAGES} from '../phone/packages';
import {hasWindowFocus} from '../phone/selectors';

const MAX_COPY_EVENT_LENGTH = 20000;
const MAX_CLIP_AGE_MS = 5000;

// The phone's clock can be frozen, so the clip object replaces its timestamp.
const getClipId = clip => (clip.copiedAt === 0 ? clip.text : clip);

export function createFakeClipboard(phone, runtime) {
  let handledClip = null; // {id, isPassword}, as in ClipFilter.kt.

  const isHandledClip = clip => getClipId(clip) === handledClip?.id;

  const isRecentClip = ({copiedAt}) =>
    copiedAt === 0 ||
    Math.abs(phone.clock.getWallTimeMs() - copiedAt) <= MAX_CLIP_AGE_MS;

  function readClip() {
    if (phone.state.failsClipboardReads) {
      throw new Error('Simulated clipboard failure.');
    }
    return hasWindowFocus(phone.state) ? phone.state.clip : null;
  }

  runtime.addListener('copyClick', ({sourcePackage, isFromPasswordField}) => {
    const {clip, failsClipboardReads} = phone.state;
    const isReadable = !failsClipboardReads && clip?.text && !clip.isSensitive;
    if (!isReadable || !isRecentClip(clip) || isHandledClip(clip)) {
      return;
    }
    handledClip = {id: getClipId(clip), isPassword: isFromPasswordField};
    if (!isFromPasswordField) {
      runtime.emitEvent('copy', {
        text: clip.text.trimStart().slice(0, MAX_COPY_EVENT_LENGTH),
        sourcePackage,
        copiedAt: clip.copiedAt,
      });
    }
  });

  return {
    // A write triggers only the system's preview, which Kotlin ignores for a
    // clip without a timestamp.
    writeText: text =>
      phone.copyText(text, {
        sourcePackage: PACKAGES.brim,
        isDetected: phone.state.recordsClipTimestamps,
      }),

    async getClipDescription() {
      const clip = readClip();
      return (
        clip && {
          isText: clip.text !== null,
          isSensitive: clip.isSensitive,
          isPassword: isHandledClip(clip) && handledClip.isPassword,
          copiedAt: clip.copiedAt,
        }
      );
    },

    // The clipboard library returns '' when denied and 'null' for an image.
    async readText() {
      const clip = readClip();
      return clip ? String(clip.text) : '';
    },

    resetLastCopy() {
      if (typeof handledClip?.id === 'string' && !handledClip.isPassword) {
        handledClip = null;
      }
    },

    setCaptureEnabled: isEnabled =>
      phone.updateState({isCaptureEnabled: isEnabled}),

    addCopyListener: listener => runtime.addListener('copy', listener),
  };
}
