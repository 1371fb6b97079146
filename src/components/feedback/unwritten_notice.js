import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {useStore} from '../store_context';
import {Notice} from './notice';

export const UNWRITTEN_TITLE = 'Some changes aren’t saved yet';

/** Shows while a change to one of collections exists only in memory. */
export const UnwrittenNotice = observer(function UnwrittenNotice({
  collections,
  style,
}) {
  const {persistence} = useStore();
  const collection = collections.find(({hasFailedWrite}) => hasFailedWrite);
  if (!collection) {
    return null;
  }
  return (
    <Notice
      icon={TriangleAlert}
      tint="red"
      title={UNWRITTEN_TITLE}
      message={
        collection.isReady
          ? 'Your phone may be out of space. Free some before you restart it.'
          : 'Brim saves them as soon as it can open your data.'
      }
      action={{label: 'Retry', onPress: () => persistence.retryFailures()}}
      style={style}
    />
  );
});
