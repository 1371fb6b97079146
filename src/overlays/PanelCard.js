import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {EmptyState} from '../components/feedback/empty_state';
import {StorageGate} from '../components/feedback/storage_gate';
import {
  createGridLayout,
  getColumnCount,
  GRID_PADDING,
} from '../components/panel/grid_layout';
import {SlotTile} from '../components/panel/slot_tile';
import {useStore} from '../components/store_context';
import {runSlot} from '../stores/action_runners';
import {useTheme} from '../theme/theme_context';
import {SwipeUpArea} from './card_frame';

const MAX_EMPTY_PANEL_WIDTH = 360;

const SlotGrid = observer(function SlotGrid({slots, maxWidth}) {
  const {tw} = useTheme();
  const root = useStore();
  const {width, cellSize} = createGridLayout({
    maxWidth,
    columnCount: getColumnCount(slots.length, maxWidth),
  });
  // The card's border takes 1 dp of the padding.
  const margin = GRID_PADDING - 1;
  return (
    <View
      style={[
        tw`flex-row flex-wrap`,
        {width, marginTop: margin, marginHorizontal: margin},
      ]}>
      {slots.map(slot => (
        <SlotTile
          key={slot.id}
          action={slot.action}
          slots={slots}
          onPress={() => runSlot(root, slot)}
          cellSize={cellSize}
        />
      ))}
    </View>
  );
});

function EmptyPanel({maxWidth}) {
  const {tw} = useTheme();
  const root = useStore();
  return (
    <View
      style={[
        tw`max-w-full pt-4`,
        {width: Math.min(maxWidth, MAX_EMPTY_PANEL_WIDTH)},
      ]}>
      <StorageGate
        collections={root.shortcuts.collections}
        subject="your panel"
        isCompact>
        <EmptyState
          icon={LayoutGrid}
          tint="violet"
          title="Your panel is empty"
          message="Add the apps, people and tools you use most."
          action={{
            label: 'Add shortcuts',
            onPress: () => root.openScreens([{name: 'Panel'}]),
          }}
          isCompact
        />
      </StorageGate>
    </View>
  );
}

/** The panel, as wide as its slots need and at most width. */
export const PanelCard = observer(function PanelCard({width}) {
  const {unlockedSlots} = useStore().shortcuts;
  return (
    <SwipeUpArea>
      {unlockedSlots.length > 0 ? (
        <SlotGrid slots={unlockedSlots} maxWidth={width} />
      ) : (
        <EmptyPanel maxWidth={width} />
      )}
    </SwipeUpArea>
  );
});
