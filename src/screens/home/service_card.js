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
import {useTheme} from '../../theme/theme_context';

const SERVICE_STATES = {
  running: {
    label: 'Running',
    icon: CircleCheck,
    tint: 'green',
  },
  needs_permission: {
    label: 'Needs permission',
    icon: TriangleAlert,
    tint: 'orange',
  },
  paused: {
    label: 'Paused',
    icon: CirclePause,
    tint: 'neutral',
  },
};

function describeService({serviceState, isHiddenByRotation}, hasGestures) {
  if (serviceState === 'paused') {
    return 'Switch on to use your notch';
  }
  if (serviceState === 'needs_permission') {
    return hasGestures ? 'Your shortcuts are saved' : 'Finish setup to start';
  }
  if (isHiddenByRotation) {
    return 'Hidden in landscape';
  }
  return hasGestures ? 'Your notch is ready' : 'No gestures yet';
}

const GestureDemo = observer(function GestureDemo() {
  const {shortcuts, system} = useStore();
  const isRunning = system.serviceState === 'running';
  const gesture = useDemoGesture(
    shortcuts.assignedGestures,
    useIsScreenInView() && isRunning,
  );
  if (!isRunning) {
    return (
      <NotchIllustration isZoneActive={false} caption="Gestures are paused" />
    );
  }
  const caption = gesture
    ? `${GESTURE_TYPES[gesture].label} ${describeAction(shortcuts.gestureActions[gesture]).effect}`
    : 'Choose your gestures below';
  return <NotchIllustration demoGesture={gesture} caption={caption} />;
});

const ServiceStatus = observer(function ServiceStatus() {
  const {tw} = useTheme();
  const {settings, shortcuts, system} = useStore();
  return (
    <View style={tw`flex-row items-center gap-3 py-3 pl-4.5 pr-3.5`}>
      <View aria-live="polite" style={tw`flex-1 items-start gap-1.5`}>
        <Badge {...SERVICE_STATES[system.serviceState]} />
        <Text style={tw`pl-0.5 text-secondary text-textMuted`}>
          {describeService(system, shortcuts.assignedGestures.length > 0)}
        </Text>
      </View>
      <Toggle
        label="Brim on or off"
        isOn={system.serviceState !== 'paused'}
        onChange={serviceEnabled => settings.updateRecord({serviceEnabled})}
      />
    </View>
  );
});

export const ServiceCard = observer(function ServiceCard() {
  const {hasAllPermissions, serviceState} = useStore().system;
  return (
    <HeroCard hasGlow={serviceState === 'running'}>
      {hasAllPermissions && <GestureDemo />}
      <ServiceStatus />
    </HeroCard>
  );
});
