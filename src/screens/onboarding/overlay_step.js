import Layers from 'lucide-react-native/icons/layers';
import {observer} from 'mobx-react-lite';
import {useStore} from '../../components/store_context';
import {SettingsHero} from './settings_hero';
import {StepLayout} from './step_layout';

// From Android 11, the settings page lists every app and not only Brim.
const INSTRUCTION =
  'Settings opens a list of apps. Choose Brim, turn on its switch and come back.';

export const OverlayStep = observer(function OverlayStep({
  pageIndicator,
  onNext,
}) {
  const {system} = useStore();
  const isGranted = system.permissions.canDrawOverlays;
  return (
    <StepLayout
      hero={
        <SettingsHero settingName="Display over other apps" isOn={isGranted} />
      }
      title="Open your cards over any app"
      paragraphs={[
        'Quick notes, your shortcut panel, clipboard history and the stopwatch drop down over the app you are in. They never show on the lock screen.',
        ...(isGranted ? [] : [INSTRUCTION]),
      ]}
      pageIndicator={pageIndicator}
      primaryAction={
        isGranted
          ? {label: 'Done', onPress: onNext}
          : {
              label: 'Open settings',
              onPress: () => system.openOverlaySettings(),
            }
      }
      secondaryActions={[!isGranted && {label: 'Not now', onPress: onNext}]}
      hasShortText
      status={{
        icon: Layers,
        tint: 'violet',
        title: 'Display over other apps',
        isSatisfied: isGranted,
      }}
    />
  );
});
