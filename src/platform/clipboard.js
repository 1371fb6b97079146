import {NativeModules} from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import {addNativeListener, EVENTS} from './events';

export function createClipboardService() {
  const {BrimClipboard} = NativeModules;
  return {
    writeText: text => Clipboard.setString(text),
    getClipDescription: () => BrimClipboard.getClipDescription(),
    readText: () => Clipboard.getString(),
    resetLastCopy: () => BrimClipboard.resetLastCopy(),
    setCaptureEnabled: isEnabled => BrimClipboard.setCaptureEnabled(isEnabled),
    addCopyListener: listener => addNativeListener(EVENTS.copy, listener),
  };
}
