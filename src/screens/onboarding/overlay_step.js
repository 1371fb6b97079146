import Layers from 'lucide-react-native/icons/layers';
import {observer} from 'mobx-react-lite';
import {useStore} from '../../components/store_context';
import {SettingsSwitchHero, StatusRow, StepLayout} from './step_layout';

export const OverlayStep = observer(function OverlayStep({
  pageIndicator,
  onNext,
}) {
  const {system} = useStore();
  const isGranted = system.permissions.canDrawOverlays;
  return (
    <StepLayout
      hero={<SettingsSwitchHero settingName="Display over apps" />}
      title="Open your cards over any app"
      paragraphs={[
        'Quick notes, your shortcut panel, clipboard history and the stopwatch drop down over the app you are in. They never show on the lock screen.',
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
      secondaryAction={!isGranted && {label: 'Not now', onPress: onNext}}>
      <StatusRow
        icon={Layers}
        tint="violet"
        title="Display over other apps"
        isSatisfied={isGranted}
      />
    </StepLayout>
  );
});
