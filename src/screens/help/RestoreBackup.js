import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/feedback/empty_state';
import {StorageGate} from '../../components/feedback/storage_gate';
import {useIsShortLandscape} from '../../components/hooks/use_is_short_window';
import {Screen} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {
  describeOpenResult,
  describeRestoreResult,
  SIZE_LIMIT_TEXT,
} from './backup_messages';
import {BackupPreview} from './backup_preview';
import {ReportNotice, useBackupReport} from './backup_report';
import {FooterLayout} from './help_parts';

const RestoreContent = observer(function RestoreContent({onDone}) {
  const {tw} = useTheme();
  const {backup} = useStore();
  const [report, runTask] = useBackupReport();
  const isCompact = useIsShortLandscape();
  const openBackup = () => runTask(backup.openBackup, describeOpenResult);

  if (backup.openedFile) {
    const footer = (
      <>
        {report && <ReportNotice report={report} />}
        <View style={tw`flex-row flex-wrap-reverse gap-2`}>
          <Button
            variant="secondary"
            label="Another file"
            isDisabled={backup.isBusy}
            onPress={openBackup}
            style={tw`grow`}
          />
          <Button
            label={backup.hasChangesToRestore ? 'Restore' : 'Nothing to add'}
            isDisabled={!backup.hasChangesToRestore}
            isBusy={backup.isBusy}
            onPress={() => runTask(backup.restoreBackup, describeRestoreResult)}
            style={tw`grow`}
          />
        </View>
      </>
    );
    return (
      <FooterLayout footer={footer}>
        <BackupPreview file={backup.openedFile} />
      </FooterLayout>
    );
  }
  if (report?.isSuccess) {
    return (
      <EmptyState
        icon={CircleCheck}
        tint="green"
        title={report.title}
        message={report.message}
        action={{label: 'Done', onPress: onDone}}
        isCompact={isCompact}
      />
    );
  }
  return (
    <View aria-live="polite" style={tw`flex-1`}>
      <EmptyState
        icon={report ? TriangleAlert : Upload}
        tint={report ? 'red' : 'amber'}
        title={report?.title ?? 'Bring your notes back'}
        message={
          report?.message ??
          `Choose a Brim backup of up to ${SIZE_LIMIT_TEXT}. You’ll see what it holds before anything changes.`
        }
        action={{
          label: report ? 'Choose another file' : 'Choose a file',
          isBusy: backup.isBusy,
          onPress: openBackup,
        }}
        isCompact={isCompact}
      />
    </View>
  );
});

export function RestoreBackupScreen({navigation}) {
  const {backup} = useStore();
  useEffect(() => () => backup.setOpenedFile(null), [backup]);
  return (
    <Screen title="Restore from a backup">
      <StorageGate collections={backup.collections} subject="your data">
        <RestoreContent onDone={() => navigation.popToTop()} />
      </StorageGate>
    </Screen>
  );
}
