import {observer} from 'mobx-react-lite';
import {Text} from 'react-native';
import {LapCell} from '../../components/cells/lap_cell';
import {UnwrittenNotice} from '../../components/feedback/unwritten_notice';
import {GroupItem} from '../../components/layout/group';
import {useContentPadding} from '../../components/layout/screen';
import {Surface} from '../../components/layout/surface';
import {List} from '../../components/lists/list';
import {useStore} from '../../components/store_context';
import {SERVICE_STATES} from '../../stores/Service';
import {useTheme} from '../../theme/theme_context';

const CAPSULE_HINTS = {
  [SERVICE_STATES.running]:
    'Leave this screen while it runs, and the time stays in a capsule beside your camera.',
  [SERVICE_STATES.paused]:
    'Turn Brim on at Home to keep the time in a capsule beside your camera.',
  [SERVICE_STATES.needsPermission]:
    'A permission is missing. Fix it at Home to keep the time in a capsule beside your camera.',
  [SERVICE_STATES.settingsUnreadable]:
    'Brim can’t show the capsule until it can open your settings.',
};

const HIDDEN_IN_LANDSCAPE_HINT =
  'Hide in landscape is on, so the capsule beside your camera shows only in portrait.';

const NoLaps = observer(function NoLaps() {
  const {tw} = useTheme();
  const {service} = useStore();
  return (
    <Surface style={tw`items-center gap-1 py-5`}>
      <Text style={tw`text-row font-medium text-text`}>No laps yet</Text>
      <Text style={tw`text-center text-secondary text-textMuted`}>
        {service.isRunning && service.isHiddenByRotation
          ? HIDDEN_IN_LANDSCAPE_HINT
          : CAPSULE_HINTS[service.state]}
      </Text>
    </Surface>
  );
});

export const LapList = observer(function LapList() {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const {lapRows} = stopwatch;
  return (
    <List
      data={lapRows}
      scrollResetKey={lapRows.length}
      keyExtractor={lap => String(lap.number)}
      renderItem={({item, index}) => (
        <GroupItem index={index} count={lapRows.length}>
          <LapCell lap={item} />
        </GroupItem>
      )}
      ListHeaderComponent={
        <UnwrittenNotice collections={[stopwatch]} style={tw`mb-2.5`} />
      }
      ListEmptyComponent={<NoLaps />}
      contentContainerStyle={useContentPadding()}
    />
  );
});
