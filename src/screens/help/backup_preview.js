import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import {observer} from 'mobx-react-lite';
import {Row, ToggleRow} from '../../components/cells/row';
import {Notice} from '../../components/feedback/notice';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {useNowMs} from '../../components/hooks/use_now_ms';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatNumber, formatTimestamp} from '../../utils/format';
import {getPartRowProps} from './backup_parts';
import {Section} from './help_parts';

function describeNotePlan({addedCount, conflictCount}, noteCount) {
  return [
    [addedCount - conflictCount, 'new'],
    [conflictCount, 'kept in both versions'],
    [noteCount - addedCount, 'already here'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, description]) => `${formatNumber(count)} ${description}`)
    .join(', ');
}

function describeSelection(isSelected, isOccupied) {
  if (isOccupied) {
    return isSelected ? 'Replaces yours' : 'Turn on to replace yours';
  }
  return isSelected ? 'Will be restored' : 'Left out';
}

const PartRow = observer(function PartRow({part, count}) {
  const {tw} = useTheme();
  const {backup} = useStore();
  const isSelected = backup.selectedParts[part];
  if (count === 0) {
    return <Row {...getPartRowProps(part, count)} />;
  }
  if (backup.identicalParts[part]) {
    return <Row {...getPartRowProps(part, count)} subtitle="Same as yours" />;
  }
  return (
    <ToggleRow
      {...getPartRowProps(part, count)}
      subtitle={describeSelection(isSelected, backup.occupiedParts[part])}
      isOn={isSelected}
      onChange={isOn => backup.setPartSelected(part, isOn)}
      style={tw`px-3.5`}
    />
  );
});

const FreePlanNotice = observer(function FreePlanNotice({contents}) {
  const {backup, limits, settings} = useStore();
  const {notePlan, selectedParts} = backup;
  const {accent, capsuleStyle} = contents.appearance;
  const hasPremiumStyle =
    !settings.canUseStyle('accent', accent) ||
    !settings.canUseStyle('capsuleStyle', capsuleStyle);
  const sentences = [
    notePlan.addedCount > 0 &&
      notePlan.mergedNotes.length > limits.noteLimit &&
      `Every note is restored. You can write more once you have fewer than ${formatNumber(limits.noteLimit)}.`,
    selectedParts.panel &&
      contents.panel.length > limits.slotLimit &&
      `Shortcuts after the first ${limits.slotLimit} stay locked.`,
    selectedParts.appearance &&
      hasPremiumStyle &&
      'Premium colors and styles show once you have Premium.',
  ].filter(Boolean);
  return (
    sentences.length > 0 && (
      <Notice
        icon={Crown}
        title="On the free plan"
        message={sentences.join(' ')}
      />
    )
  );
});

/** What file holds, and what a restore would do with each part. */
export const BackupPreview = observer(function BackupPreview({
  file: {name, contents},
}) {
  const {backup} = useStore();
  const nowMs = useNowMs(useIsScreenInView());
  return (
    <>
      <Group>
        <Row
          leading={<IconTile icon={FileText} tint="neutral" />}
          title={name ?? 'Brim backup'}
          subtitle={
            contents.createdAt > 0 && formatTimestamp(contents.createdAt, nowMs)
          }
        />
      </Group>
      <Section title="In this backup">
        <Row
          {...getPartRowProps('notes', contents.notes.length)}
          subtitle={describeNotePlan(backup.notePlan, contents.notes.length)}
        />
        <PartRow
          part="gestures"
          count={Object.keys(contents.gestures).length}
        />
        <PartRow part="panel" count={contents.panel.length} />
        <PartRow part="appearance" />
      </Section>
      <FreePlanNotice contents={contents} />
    </>
  );
});
