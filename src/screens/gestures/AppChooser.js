import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {ChoiceRow} from '../../components/cells/row';
import {EmptyState, LoadingState} from '../../components/feedback/empty_state';
import {AppIcon} from '../../components/icons/app_icon';
import {Screen} from '../../components/layout/screen';
import {ChooserList} from '../../components/lists/chooser_list';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {useActionTarget} from './use_action_target';

const AppList = observer(function AppList() {
  const {tw} = useTheme();
  const {apps} = useStore();
  const {currentAction, assignAction} = useActionTarget();
  const [query, setQuery] = useState('');
  return (
    <ChooserList
      label="Search apps"
      query={query}
      onChangeQuery={setQuery}
      items={apps.searchApps(query)}
      keyExtractor={app => app.packageName}
      renderRow={({packageName, label, hasSharedLabel}) => (
        <ChoiceRow
          leading={<AppIcon packageName={packageName} size={40} />}
          title={label}
          subtitle={hasSharedLabel && packageName}
          isSelected={packageName === currentAction?.packageName}
          onPress={() =>
            assignAction({type: 'launch_app', packageName, appLabel: label})
          }
          style={tw`min-h-16`}
        />
      )}
    />
  );
});

export const AppChooserScreen = observer(function AppChooserScreen() {
  const {apps} = useStore();
  // infoRevision changes when the user returns, perhaps from installing an app.
  const {infoRevision, listStatus} = apps;
  useEffect(() => {
    apps.loadApps();
  }, [apps, infoRevision]);
  return (
    <Screen title="Choose an app">
      {listStatus === 'loading' && <LoadingState />}
      {listStatus === 'ready' && <AppList />}
      {listStatus === 'failed' && (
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
