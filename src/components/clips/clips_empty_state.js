import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {observer} from 'mobx-react-lite';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../store_context';

export const ClipsEmptyState = observer(function ClipsEmptyState({isCompact}) {
  const {capture, settings} = useStore();
  const content = settings.record.clipCaptureEnabled
    ? {
        title: 'Nothing copied yet',
        message:
          'Copy text in any app and it shows up here. If Android hides a copy from Brim, save it yourself.',
        // The card always has this button.
        action: !isCompact && {
          label: 'Save current clipboard',
          variant: 'secondary',
          onPress: () => capture.saveCurrentClipboard(),
        },
      }
    : {
        title: 'Keep what you copy',
        message:
          'Brim notices when you tap Copy and saves the text on this phone. It skips copies marked as sensitive and password fields that it recognizes.',
        action: {
          label: 'Start saving copies',
          onPress: () => settings.setClipCaptureEnabled(true),
        },
      };
  return (
    <EmptyState
      icon={isCompact ? null : ClipboardList}
      tint="blue"
      isCompact={isCompact}
      {...content}
    />
  );
});
