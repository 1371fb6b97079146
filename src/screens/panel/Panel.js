import Crown from 'lucide-react-native/icons/crown';
import Pointer from 'lucide-react-native/icons/pointer';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Text} from 'react-native';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {useOpenTarget} from '../../components/actions/use_open_target';
import {Row} from '../../components/cells/row';
import {Badge} from '../../components/feedback/badge';
import {StorageGate} from '../../components/feedback/storage_gate';
import {UnwrittenNotice} from '../../components/feedback/unwritten_notice';
import {useCardScheme} from '../../components/hooks/color_schemes';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {SlotGridEditor} from '../../components/panel/slot_grid_editor';
import {PromptSheet} from '../../components/sheets/prompt_sheet';
import {useStore} from '../../components/store_context';
import {PREMIUM_SLOT_LIMIT} from '../../stores/schemas/premium';
import {ThemeProvider, useTheme} from '../../theme/theme_context';
import {formatCount} from '../../utils/format';

function getHint(slotCount, slotLimit) {
  if (slotCount === 0) {
    return 'Add the apps, people and tools you reach for most.';
  }
  return slotCount > slotLimit
    ? 'Locked shortcuts are kept, and return with Premium. Hold and drag to choose which ones show.'
    : 'Tap to change. Hold and drag to reorder.';
}

function describeLimit(slotCount, slotLimit) {
  const offer = `get room for ${PREMIUM_SLOT_LIMIT} with Premium`;
  return {
    title: `The free plan has ${formatCount(slotLimit, 'slot')}`,
    message:
      slotCount > slotLimit
        ? `Drag a locked shortcut forward to use it, or ${offer}.`
        : `Remove a shortcut, or ${offer}.`,
  };
}

export const PanelScreen = observer(function PanelScreen({navigation}) {
  const {tw} = useTheme();
  const {limits, premium, shortcuts} = useStore();
  const openTarget = useOpenTarget();
  const cardScheme = useCardScheme();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const {slotLimit} = limits;
  const slotCount = shortcuts.slots.length;
  const gesture = shortcuts.findGesture('panel');
  const openPremium = () => navigation.navigate('Premium');

  function openPicker(slotId, isLocked) {
    if (isLocked) {
      setIsPromptOpen(true);
    } else {
      openTarget({slotId});
    }
  }

  const usageBadge = shortcuts.isReady && premium.isTierKnown && (
    <Badge
      label={`${slotCount} of ${slotLimit}`}
      tint={slotCount > slotLimit ? 'orange' : 'neutral'}
    />
  );
  return (
    <Screen title="Shortcut panel" trailing={usageBadge}>
      <StorageGate collections={shortcuts.collections} subject="your panel">
        <ScrollContent>
          <UnwrittenNotice collections={shortcuts.collections} />
          <ThemeProvider scheme={cardScheme}>
            <SlotGridEditor
              onAdd={() => openPicker(null, !shortcuts.canAddSlot)}
              onPressSlot={(slot, isLocked) => openPicker(slot.id, isLocked)}
            />
          </ThemeProvider>
          <Text style={tw`mb-1 px-2 text-center text-secondary text-textMuted`}>
            {getHint(slotCount, slotLimit)}
          </Text>
          <Group>
            <Row
              leading={<IconTile icon={Pointer} tint="orange" />}
              title={
                gesture
                  ? `Opens with ${GESTURE_TYPES[gesture].label}`
                  : 'Assign a gesture'
              }
              subtitle={
                gesture
                  ? 'Change in Gestures'
                  : 'No gesture opens the panel yet'
              }
              hasChevron
              onPress={() => navigation.navigate('Gestures')}
            />
            {slotLimit < PREMIUM_SLOT_LIMIT && (
              <Row
                leading={<IconTile icon={Crown} tint="orange" />}
                title={`Room for ${PREMIUM_SLOT_LIMIT} shortcuts`}
                subtitle="With Premium"
                hasChevron
                onPress={openPremium}
              />
            )}
          </Group>
        </ScrollContent>
      </StorageGate>
      {isPromptOpen && (
        <PromptSheet
          {...describeLimit(slotCount, slotLimit)}
          confirmLabel="Upgrade"
          cancelLabel="Not now"
          onConfirm={openPremium}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Screen>
  );
});
