import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {observer} from 'mobx-react-lite';
import {Text} from 'react-native';
import {Row} from '../../components/cells/row';
import {Button} from '../../components/controls/button';
import {Notice} from '../../components/feedback/notice';
import {StorageGate} from '../../components/feedback/storage_gate';
import {Screen} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatCount} from '../../utils/format';
import {describeSaveResult} from './backup_messages';
import {getPartRowProps} from './backup_parts';
import {ReportNotice, useBackupReport} from './backup_report';
import {FooterLayout, Section} from './help_parts';

export const SaveBackupScreen = observer(function SaveBackupScreen() {
  const {tw} = useTheme();
  const {backup, notes, shortcuts} = useStore();
  const [report, runTask] = useBackupReport();
  const draftCount = notes.unsavedDrafts.length;
  const footer = (
    <>
      {report && <ReportNotice report={report} />}
      <Button
        icon={Download}
        label="Choose where to save"
        isBusy={backup.isBusy}
        onPress={() => runTask(backup.saveBackup, describeSaveResult)}
      />
    </>
  );
  return (
    <Screen title="Save a backup">
      <StorageGate collections={backup.collections} subject="your data">
        <FooterLayout footer={footer}>
          <Notice
            icon={LockOpen}
            title="The file is not encrypted"
            message="Anyone who has it can read your notes, and the names and numbers in your shortcuts."
          />
          <Section title="Goes into the file">
            <Row
              {...getPartRowProps('notes', notes.count)}
              subtitle={
                draftCount > 0
                  ? `Without ${formatCount(draftCount, 'unsaved draft')}`
                  : undefined
              }
            />
            <Row
              {...getPartRowProps(
                'gestures',
                shortcuts.assignedGestures.length,
              )}
            />
            <Row {...getPartRowProps('panel', shortcuts.slots.length)} />
            <Row {...getPartRowProps('appearance')} />
          </Section>
          <Text style={tw`px-1.5 text-secondary text-textMuted`}>
            Clipboard history, permissions and the zone’s size stay on this
            phone. Premium comes back through Google Play.
          </Text>
        </FooterLayout>
      </StorageGate>
    </Screen>
  );
});
