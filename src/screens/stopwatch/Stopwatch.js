import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {StorageGate} from '../../components/feedback/storage_gate';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {StopwatchControls} from '../../components/stopwatch/stopwatch_controls';
import {StopwatchDial} from '../../components/stopwatch/stopwatch_dial';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {LapList} from './lap_list';

const MAX_DIAL_HEIGHT = 268;
const DIAL_HEIGHT_FRACTION = 0.34;

export const StopwatchScreen = observer(function StopwatchScreen() {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const {width, height} = useWindowDimensions();
  const contentPadding = useContentPadding();
  const isLandscape = width > height;
  const dialHeight = Math.min(MAX_DIAL_HEIGHT, height * DIAL_HEIGHT_FRACTION);

  useFocusEffect(
    useCallback(() => {
      stopwatch.setScreenFocused(true);
      return () => stopwatch.setScreenFocused(false);
    }, [stopwatch]),
  );

  return (
    <Screen title="Stopwatch">
      <StorageGate collections={[stopwatch]} subject="the stopwatch">
        <View style={tw.style('flex-1', isLandscape && 'flex-row')}>
          <View
            style={
              isLandscape
                ? [tw`max-h-100 w-1/2 gap-2`, contentPadding, tw`pr-0`]
                : tw`gap-4 px-4 pb-4`
            }>
            <StopwatchDial
              style={isLandscape ? tw`flex-1` : {height: dialHeight}}
            />
            <StopwatchControls />
          </View>
          <View style={tw`flex-1`}>
            <LapList />
          </View>
        </View>
      </StorageGate>
    </Screen>
  );
});
