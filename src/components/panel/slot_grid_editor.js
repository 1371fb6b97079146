import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {PREMIUM_SLOT_LIMIT} from '../../stores/schemas/premium';
import {useTheme} from '../../theme/theme_context';
import {moveItem} from '../../utils/arrays';
import {useStore} from '../store_context';
import {DraggableSlot} from './draggable_slot';
import {createGridLayout, getColumnCount, SLOT_ICON_SIZE} from './grid_layout';
import {GridTile} from './slot_tile';
import {useSlotMove} from './use_slot_move';

const MIN_COLUMN_COUNT = 3;
// The remove badges' targets extend into this gap.
const ROW_GAP = 16;

function AddTile({position, cellSize, onPress}) {
  const {colors, tw} = useTheme();
  return (
    <GridTile
      caption="Add"
      onPress={onPress}
      cellSize={cellSize}
      style={[tw`absolute`, {left: position.x, top: position.y}]}>
      <View
        style={[
          tw`items-center justify-center rounded-2xl border border-dashed border-accentText`,
          {width: SLOT_ICON_SIZE, height: SLOT_ICON_SIZE},
        ]}>
        <Plus size={24} color={colors.accentText} />
      </View>
    </GridTile>
  );
}

const SlotGrid = observer(function SlotGrid({width, onAdd, onPressSlot}) {
  const {tw} = useTheme();
  const {limits, shortcuts} = useStore();
  const {slots, unlockedSlots} = shortcuts;
  const {move, startMove, updateMove, finishMove} = useSlotMove();
  const layout = createGridLayout({
    maxWidth: width,
    columnCount: getColumnCount(
      Math.max(unlockedSlots.length, MIN_COLUMN_COUNT),
      width,
    ),
    rowGap: ROW_GAP,
  });
  const hasAddTile = slots.length < PREMIUM_SLOT_LIMIT;
  const displayedSlots = move
    ? moveItem(slots, move.fromIndex, move.toIndex)
    : slots;

  const getMoveActions = index =>
    [
      {name: 'moveEarlier', label: 'Move earlier', toIndex: index - 1},
      {name: 'moveLater', label: 'Move later', toIndex: index + 1},
    ]
      .filter(({toIndex}) => toIndex >= 0 && toIndex < slots.length)
      .map(action => ({
        ...action,
        onAction: () => shortcuts.moveSlot(index, action.toIndex),
      }));

  return (
    <View
      style={[
        tw`mb-3 mt-4 self-center`,
        {
          width: layout.width,
          height: layout.getHeight(slots.length + Number(hasAddTile)),
        },
      ]}>
      {slots.map((slot, index) => {
        const displayedIndex = displayedSlots.indexOf(slot);
        const isLocked = displayedIndex >= limits.slotLimit;
        return (
          <DraggableSlot
            key={slot.id}
            slot={slot}
            slots={slots}
            position={layout.getPosition(displayedIndex)}
            cellSize={layout.cellSize}
            isDragged={move?.fromIndex === index}
            isLocked={isLocked}
            moveActions={getMoveActions(index)}
            onDragStart={() => startMove(slot.id)}
            onDrag={position =>
              updateMove(layout.findIndex(position, slots.length))
            }
            onDrop={finishMove}
            onPress={() => onPressSlot(slot, isLocked)}
            onRemove={() => shortcuts.removeSlot(slot.id)}
          />
        );
      })}
      {hasAddTile && (
        <AddTile
          position={layout.getPosition(slots.length)}
          cellSize={layout.cellSize}
          onPress={onAdd}
        />
      )}
    </View>
  );
});

/** The panel as its card draws it, with adding, removing and reordering. */
export function SlotGridEditor(props) {
  const {tw} = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      // A covered screen can report a width of 0.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setWidth(layout.width)
      }
      style={tw`min-h-26 rounded-3xl border border-border bg-overlaySurface`}>
      {width > 0 && <SlotGrid width={width} {...props} />}
    </View>
  );
}
