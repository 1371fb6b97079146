import Pointer from 'lucide-react-native/icons/pointer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {useActionDescription} from '../../components/actions/use_action_description';
import {Button} from '../../components/controls/button';
import {Toggle} from '../../components/controls/toggle';
import {Badge} from '../../components/feedback/badge';
import {Notice} from '../../components/feedback/notice';
import {
  useIsScreenInView,
  useZoneHighlight,
} from '../../components/hooks/screen_focus';
import {useIsShortLandscape} from '../../components/hooks/use_is_short_window';
import {HeroCard} from '../../components/layout/hero_card';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useDemoGesture} from '../../components/notch/use_demo_gesture';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {getServiceStatus} from './service_status';

const GestureDemo = observer(function GestureDemo() {
  const {shortcuts} = useStore();
  const gesture = useDemoGesture(
    shortcuts.invitesFirstTap ? ['tap'] : shortcuts.assignedGestures,
    useIsScreenInView(),
  );
  const {effect, missingLabel} = useActionDescription(
    shortcuts.gestureActions[gesture],
  );
  if (!gesture) {
    return <NotchIllustration caption="Give your notch something to do" />;
  }
  const {label} = GESTURE_TYPES[gesture];
  return (
    <NotchIllustration
      demoGesture={gesture}
      caption={
        missingLabel ? `${label}: ${missingLabel}` : `${label} ${effect}`
      }
    />
  );
});

function FirstGestureInvitation({style}) {
  const {tw} = useTheme();
  useZoneHighlight();
  return (
    <Notice
      icon={Pointer}
      title="Try it now"
      message="Tap the lit area at the screen’s edge."
      style={[tw`py-2`, style]}
    />
  );
}

function SuggestionButton({style}) {
  const {shortcuts} = useStore();
  return (
    <Button
      icon={Sparkles}
      label="Use the suggested gestures"
      onPress={() => shortcuts.assignSuggestedActions()}
      style={style}
    />
  );
}

const StatusRow = observer(function StatusRow({badge, message}) {
  const {tw} = useTheme();
  const {settings} = useStore();
  return (
    <View style={tw`flex-row items-center gap-3 py-3 pl-4.5 pr-3.5`}>
      <View aria-live="polite" style={tw`flex-1 items-start gap-1.5`}>
        <Badge {...badge} />
        <Text style={tw`pl-0.5 text-secondary text-textMuted`}>{message}</Text>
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
  const {tw} = useTheme();
  const root = useStore();
  const {shortcuts, system} = root;
  const {badge, message, inactiveCaption} = getServiceStatus(root);
  const isActive = inactiveCaption === undefined;
  const hasIllustration = !useIsShortLandscape() && system.hasAllPermissions;
  const promptStyle = tw.style('mx-4', !hasIllustration && 'mt-4');
  return (
    <HeroCard hasGlow={isActive && hasIllustration}>
      {hasIllustration &&
        (isActive ? (
          <GestureDemo />
        ) : (
          <NotchIllustration isZoneActive={false} caption={inactiveCaption} />
        ))}
      {shortcuts.hasNoGestures && <SuggestionButton style={promptStyle} />}
      {isActive && shortcuts.invitesFirstTap && (
        <FirstGestureInvitation style={promptStyle} />
      )}
      <StatusRow badge={badge} message={message} />
    </HeroCard>
  );
});
