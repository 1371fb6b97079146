import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {EmptyState} from '../components/feedback/empty_state';
import {StorageGate} from '../components/feedback/storage_gate';
import {createGridLayout, GRID_PADDING} from '../components/panel/grid_layout';
import {SlotTile} from '../components/panel/slot_tile';
import {useStore} from '../components/store_context';
import {runSlot} from '../stores/action_runners';
import {useTheme} from '../theme/theme_context';
import {SwipeUpArea} from './card_frame';

export const PanelCard = observer(function PanelCard({width}) {
  const {tw} = useTheme();
  const root = useStore();
  const {collections, unlockedSlots} = root.shortcuts;
  const {cellSize} = createGridLayout(width);
  return (
    <SwipeUpArea>
      {unlockedSlots.length > 0 ? (
        // The card's border takes 1 dp of the padding.
        <View
          style={[tw`-mb-2 flex-row flex-wrap`, {padding: GRID_PADDING - 1}]}>
          {unlockedSlots.map(slot => (
            <SlotTile
              key={slot.id}
              action={slot.action}
              onPress={() => runSlot(root, slot)}
              style={cellSize}
            />
          ))}
        </View>
      ) : (
        <View style={tw`pt-4`}>
          <StorageGate collections={collections} subject="your panel" isCompact>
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
      )}
    </SwipeUpArea>
  );
});
