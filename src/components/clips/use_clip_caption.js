import {formatTimestamp} from '../../utils/format';
import {useAppInfo} from '../hooks/use_app_info';

/** Returns the source app and time of clip as one line. Call it from an observer. */
export function useClipCaption(clip, nowMs) {
  const parts = [
    useAppInfo(clip.sourcePackage)?.label,
    formatTimestamp(clip.lastUsedAt, nowMs),
    clip.isTruncated && 'Shortened',
  ];
  return parts.filter(Boolean).join(' · ');
}
