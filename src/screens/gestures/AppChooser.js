import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {EmptyState, LoadingState} from '../../components/feedback/empty_state';
import {Screen} from '../../components/layout/screen';
import {MultipleAppList, SingleAppList} from '../../components/lists/app_lists';
import {useStore} from '../../components/store_context';
import {APP_LIST_STATUSES} from '../../stores/Apps';
import {useIsSpaceLimited} from '../use_is_space_limited';
import {useActionTarget} from './use_action_target';

export const AppChooserScreen = observer(function AppChooserScreen() {
  const {apps} = useStore();
  const {target, currentAction, assignAction, addSlots} = useActionTarget();
  const isNewSlot = target.slotId === null;
  const isSpaceLimited = useIsSpaceLimited();
  const title = isNewSlot ? 'Choose apps' : 'Choose an app';
  // infoRevision changes when the user returns, perhaps from installing an app.
  const {infoRevision, listStatus} = apps;
  useEffect(() => {
    apps.loadApps();
  }, [apps, infoRevision]);
  return (
    <Screen title={!isSpaceLimited && title}>
      {listStatus === APP_LIST_STATUSES.loading && <LoadingState />}
      {listStatus === APP_LIST_STATUSES.ready &&
        (isNewSlot ? (
          <MultipleAppList hasBar={!isSpaceLimited} onAdd={addSlots} />
        ) : (
          <SingleAppList
            currentAction={currentAction}
            onChoose={assignAction}
          />
        ))}
      {listStatus === APP_LIST_STATUSES.failed && (
        <EmptyState
          icon={TriangleAlert}
          tint="red"
          title="Couldn’t list your apps"
          message="Android didn’t answer. Try again in a moment."
          action={{label: 'Retry', onPress: () => apps.loadApps()}}
        />
      )}
    </Screen>
  );
});
