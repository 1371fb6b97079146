import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {Notice} from '../../components/feedback/notice';
import {READ_ERROR_MESSAGES} from '../../components/feedback/storage_gate';
import {useStore} from '../../components/store_context';

export const StorageNotice = observer(function StorageNotice() {
  const root = useStore();
  const unreadableCollection = root.collections.find(
    collection => collection.isUnreadable,
  );
  if (unreadableCollection) {
    return (
      <Notice
        icon={TriangleAlert}
        tint="red"
        title="Some data didn’t open"
        message={READ_ERROR_MESSAGES[unreadableCollection.loadStatus]}
        action={{label: 'Retry', onPress: () => root.retryFailedReads()}}
      />
    );
  }
  if (root.hasDamagedData) {
    return (
      <Notice
        icon={TriangleAlert}
        title="Some saved data was damaged"
        message="Brim opened the rest and keeps a copy of the damaged part."
        action={{label: 'OK', onPress: () => root.acknowledgeDamage()}}
      />
    );
  }
  return null;
});
