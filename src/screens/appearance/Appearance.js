import {observer} from 'mobx-react-lite';
import {ToggleRow} from '../../components/cells/row';
import {SegmentedControl} from '../../components/controls/segmented_control';
import {StorageGate} from '../../components/feedback/storage_gate';
import {UnwrittenNotice} from '../../components/feedback/unwritten_notice';
import {useZoneHighlight} from '../../components/hooks/screen_focus';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {Surface} from '../../components/layout/surface';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {AccentPicker, CapsuleStylePicker} from './premium_pickers';
import {ZoneSection} from './zone_section';

const HAPTIC_OPTIONS = ['Off', 'Light', 'Medium', 'Strong'].map(
  (label, value) => ({label, value}),
);

const THEME_OPTIONS = [
  {label: 'System', value: 'system'},
  {label: 'Light', value: 'light'},
  {label: 'Dark', value: 'dark'},
];

export const AppearanceScreen = observer(function AppearanceScreen() {
  const {tw} = useTheme();
  const {settings} = useStore();
  useZoneHighlight();
  return (
    <Screen title="Appearance">
      <StorageGate collections={[settings]} subject="your settings">
        <ScrollContent>
          <UnwrittenNotice collections={[settings]} />
          <ZoneSection />
          <Surface style={tw`gap-3.5 pt-3.5`}>
            <SegmentedControl
              label="Haptic strength"
              options={HAPTIC_OPTIONS}
              value={settings.record.hapticLevel}
              onChange={settings.setHapticLevel}
            />
            <SegmentedControl
              label="Panel theme"
              options={THEME_OPTIONS}
              value={settings.record.theme}
              onChange={settings.setTheme}
            />
          </Surface>
          <AccentPicker />
          <CapsuleStylePicker />
          <Group>
            <ToggleRow
              title="Hide in landscape"
              subtitle="Closes cards and removes the zone for videos and games"
              isOn={settings.record.hidesInLandscape}
              onChange={settings.setHidesInLandscape}
            />
          </Group>
        </ScrollContent>
      </StorageGate>
    </Screen>
  );
});
