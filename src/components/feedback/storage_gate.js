import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {READ_STATUSES} from '../../storage/database';
import {useStore} from '../store_context';
import {EmptyState, LoadingState} from './empty_state';

export const READ_ERROR_MESSAGES = {
  [READ_STATUSES.failed]:
    'Nothing was deleted. Try again, or restart your phone.',
  [READ_STATUSES.newerVersion]:
    'A newer Brim saved this data. Update Brim to open it.',
};

/** Shows children once collections are read, and the reason until then. */
export const StorageGate = observer(function StorageGate({
  collections,
  subject,
  isCompact,
  children,
}) {
  const {persistence} = useStore();
  const unreadableCollection = collections.find(
    collection => collection.isUnreadable,
  );
  if (unreadableCollection) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tint="red"
        title={`Couldn’t open ${subject}`}
        message={READ_ERROR_MESSAGES[unreadableCollection.readStatus]}
        action={{label: 'Retry', onPress: () => persistence.retryFailures()}}
        isCompact={isCompact}
      />
    );
  }
  return collections.some(collection => collection.isLoading) ? (
    <LoadingState />
  ) : (
    children
  );
});
