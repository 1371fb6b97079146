import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {Notice} from '../../components/feedback/notice';
import {READ_ERROR_MESSAGES} from '../../components/feedback/storage_gate';
import {UnwrittenNotice} from '../../components/feedback/unwritten_notice';
import {useStore} from '../../components/store_context';

export const StorageNotice = observer(function StorageNotice() {
  const {persistence} = useStore();
  const [unreadableCollection] = persistence.unreadableCollections;
  if (unreadableCollection) {
    return (
      <Notice
        icon={TriangleAlert}
        tint="red"
        title="Some data didn’t open"
        message={READ_ERROR_MESSAGES[unreadableCollection.readStatus]}
        action={{label: 'Retry', onPress: () => persistence.retryFailures()}}
      />
    );
  }
  if (persistence.hasFailedWrite) {
    return <UnwrittenNotice collections={persistence.collections} />;
  }
  if (persistence.hasDamagedData) {
    return (
      <Notice
        icon={TriangleAlert}
        title="Some saved data was damaged"
        message="Brim opened the rest and keeps a copy of the damaged part."
        action={{label: 'OK', onPress: () => persistence.acknowledgeDamage()}}
      />
    );
  }
  return null;
});
