import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {ToggleRow} from '../../components/cells/row';
import {ClipLimitNotice} from '../../components/clips/clip_limit_notice';
import {ClipsEmptyState} from '../../components/clips/clips_empty_state';
import {TrimmedClipsNotice} from '../../components/clips/trimmed_clips_notice';
import {IconButton} from '../../components/controls/icon_button';
import {Badge} from '../../components/feedback/badge';
import {StorageGate} from '../../components/feedback/storage_gate';
import {UnwrittenNotice} from '../../components/feedback/unwritten_notice';
import {Group} from '../../components/layout/group';
import {Screen} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {SERVICE_STATES} from '../../stores/Service';
import {useTheme} from '../../theme/theme_context';
import {formatUsage} from '../../utils/format';
import {useIsSpaceLimited} from '../use_is_space_limited';
import {ClipList} from './clip_list';

const INACTIVE_MESSAGES = {
  [SERVICE_STATES.paused]: 'Not saving while Brim is paused',
  [SERVICE_STATES.needsPermission]: 'Not saving until Brim has its permissions',
  [SERVICE_STATES.settingsUnreadable]:
    'Not saving until Brim can open your settings',
};

const CaptureControls = observer(function CaptureControls() {
  const {tw} = useTheme();
  const {clips, service, settings} = useStore();
  const isOn = settings.record.clipCaptureEnabled;
  const inactiveMessage =
    (isOn || !settings.isReady) && INACTIVE_MESSAGES[service.state];
  return (
    <View style={tw`mx-4 gap-2.5`}>
      <UnwrittenNotice collections={clips.collections} />
      <ClipLimitNotice />
      <TrimmedClipsNotice />
      <Group>
        <ToggleRow
          title="Save what I copy"
          subtitle={inactiveMessage || 'Stays on this phone'}
          hasError={Boolean(inactiveMessage)}
          isOn={isOn}
          onChange={settings.setClipCaptureEnabled}
        />
      </Group>
    </View>
  );
});

export const ClipboardScreen = observer(function ClipboardScreen() {
  const {colors} = useTheme();
  const {capture, clips, limits} = useStore();
  const isSpaceLimited = useIsSpaceLimited();
  const headerControls = clips.isReady && (
    <>
      {clips.count > 0 && (
        <IconButton
          icon={ClipboardPaste}
          label="Save current clipboard"
          color={colors.textMuted}
          onPress={() => capture.saveCurrentClipboard()}
        />
      )}
      <Badge
        label={formatUsage(clips.count, limits.clipLimit, 'item')}
        tint={clips.isOverLimit ? 'orange' : 'neutral'}
      />
    </>
  );
  return (
    <Screen title={!isSpaceLimited && 'Clipboard'} trailing={headerControls}>
      <StorageGate
        collections={clips.collections}
        subject="your clipboard history">
        {clips.count > 0 ? (
          <ClipList header={!isSpaceLimited && <CaptureControls />} />
        ) : (
          <>
            <CaptureControls />
            <ClipsEmptyState />
          </>
        )}
      </StorageGate>
    </Screen>
  );
});
