import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {describeAction} from '../../components/actions/action_types';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {Toggle} from '../../components/controls/toggle';
import {Badge} from '../../components/feedback/badge';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {HeroCard} from '../../components/layout/hero_card';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useDemoGesture} from '../../components/notch/use_demo_gesture';
import {useStore} from '../../components/store_context';
import {SERVICE_STATES} from '../../stores/Service';
import {useTheme} from '../../theme/theme_context';

const STATE_BADGES = {
  [SERVICE_STATES.running]: {
    label: 'Running',
    icon: CircleCheck,
    tint: 'green',
  },
  [SERVICE_STATES.needsPermission]: {
    label: 'Needs permission',
    icon: TriangleAlert,
    tint: 'orange',
  },
  [SERVICE_STATES.settingsUnreadable]: {
    label: 'Not running',
    icon: TriangleAlert,
    tint: 'red',
  },
  [SERVICE_STATES.paused]: {
    label: 'Paused',
    icon: CirclePause,
    tint: 'neutral',
  },
};

function describeService({state, isHiddenByRotation}, hasGestures) {
  if (state === SERVICE_STATES.settingsUnreadable) {
    return 'Your settings didn’t open';
  }
  if (state === SERVICE_STATES.paused) {
    return 'Switch on to use your notch';
  }
  if (state === SERVICE_STATES.needsPermission) {
    return hasGestures ? 'Your shortcuts are saved' : 'Finish setup to start';
  }
  if (isHiddenByRotation) {
    return 'Hidden in landscape';
  }
  return hasGestures ? 'Your notch is ready' : 'No gestures yet';
}

const GestureDemo = observer(function GestureDemo() {
  const {service, shortcuts} = useStore();
  const {isRunning} = service;
  const gesture = useDemoGesture(
    shortcuts.assignedGestures,
    useIsScreenInView() && isRunning,
  );
  if (!isRunning) {
    return (
      <NotchIllustration
        isZoneActive={false}
        caption={
          service.state === SERVICE_STATES.paused
            ? 'Gestures are paused'
            : 'Gestures are waiting'
        }
      />
    );
  }
  const caption = gesture
    ? `${GESTURE_TYPES[gesture].label} ${describeAction(shortcuts.gestureActions[gesture]).effect}`
    : 'Choose your gestures below';
  return <NotchIllustration demoGesture={gesture} caption={caption} />;
});

const ServiceStatus = observer(function ServiceStatus() {
  const {tw} = useTheme();
  const {service, settings, shortcuts} = useStore();
  return (
    <View style={tw`flex-row items-center gap-3 py-3 pl-4.5 pr-3.5`}>
      <View aria-live="polite" style={tw`flex-1 items-start gap-1.5`}>
        <Badge {...STATE_BADGES[service.state]} />
        <Text style={tw`pl-0.5 text-secondary text-textMuted`}>
          {describeService(service, shortcuts.assignedGestures.length > 0)}
        </Text>
      </View>
      {settings.isReady && (
        <Toggle
          label="Brim on or off"
          isOn={settings.record.serviceEnabled}
          onChange={settings.setServiceEnabled}
        />
      )}
    </View>
  );
});

export const ServiceCard = observer(function ServiceCard() {
  const {service, system} = useStore();
  return (
    <HeroCard hasGlow={service.isRunning}>
      {system.hasAllPermissions && <GestureDemo />}
      <ServiceStatus />
    </HeroCard>
  );
});
