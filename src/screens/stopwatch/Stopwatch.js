import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {Text, useWindowDimensions, View} from 'react-native';
import {LapCell} from '../../components/cells/lap_cell';
import {StorageGate} from '../../components/feedback/storage_gate';
import {GroupItem} from '../../components/layout/group';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {List} from '../../components/lists/list';
import {StopwatchControls} from '../../components/stopwatch/stopwatch_controls';
import {StopwatchDial} from '../../components/stopwatch/stopwatch_dial';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';

const MAX_DIAL_SIZE = 268;

const NoLapsHint = observer(function NoLapsHint() {
  const {tw} = useTheme();
  const {service} = useStore();
  return (
    <Text style={tw`mx-6 mt-4 text-center text-secondary text-textMuted`}>
      {service.isRunning
        ? 'Leave this screen while it runs, and the time stays in a capsule beside your camera.'
        : 'Turn Brim on at Home to keep the time in a capsule beside your camera.'}
    </Text>
  );
});

export const StopwatchScreen = observer(function StopwatchScreen() {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const {height} = useWindowDimensions();
  const contentPadding = useContentPadding();
  const {lapRows} = stopwatch;

  useFocusEffect(
    useCallback(() => {
      stopwatch.setScreenFocused(true);
      return () => stopwatch.setScreenFocused(false);
    }, [stopwatch]),
  );

  return (
    <Screen title="Stopwatch">
      <StorageGate collections={[stopwatch]} subject="the stopwatch">
        <List
          data={lapRows}
          keyExtractor={lap => String(lap.number)}
          renderItem={({item, index}) => (
            <GroupItem index={index} count={lapRows.length}>
              <LapCell lap={item} />
            </GroupItem>
          )}
          ListHeaderComponent={
            <View style={tw`gap-5 pb-5 pt-1`}>
              <StopwatchDial size={Math.min(MAX_DIAL_SIZE, height / 2)} />
              <StopwatchControls />
            </View>
          }
          ListEmptyComponent={<NoLapsHint />}
          contentContainerStyle={contentPadding}
        />
      </StorageGate>
    </Screen>
  );
});
