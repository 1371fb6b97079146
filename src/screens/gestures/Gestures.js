import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import {Notice} from '../../components/feedback/notice';
import {PermissionBanner} from '../../components/feedback/permission_banner';
import {StorageGate} from '../../components/feedback/storage_gate';
import {UnwrittenNotice} from '../../components/feedback/unwritten_notice';
import {
  useIsScreenInView,
  useZoneHighlight,
} from '../../components/hooks/screen_focus';
import {useIsShortLandscape} from '../../components/hooks/use_is_short_window';
import {Group} from '../../components/layout/group';
import {HeroCard} from '../../components/layout/hero_card';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useDemoGesture} from '../../components/notch/use_demo_gesture';
import {useStore} from '../../components/store_context';
import {SERVICE_STATES} from '../../stores/Service';
import {GESTURES} from '../../stores/schemas/shortcuts';
import {GestureRow} from './gesture_row';
import {useLitGesture} from './use_lit_gesture';

const ZoneHero = observer(function ZoneHero() {
  const {service, shortcuts} = useStore();
  const isZoneShown = service.canShowWindows;
  const gesture = useDemoGesture(
    shortcuts.assignedGestures,
    useIsScreenInView(),
  );
  const isShortLandscape = useIsShortLandscape();
  // Otherwise the caption is the only explanation of the missing zone.
  if (isShortLandscape && isZoneShown) {
    return null;
  }
  const captions = {
    [SERVICE_STATES.running]: gesture
      ? 'Try a gesture on your notch'
      : 'Give a gesture an action',
    [SERVICE_STATES.needsPermission]: 'Waiting for permission',
    [SERVICE_STATES.paused]: 'Brim is paused on Home',
    [SERVICE_STATES.settingsUnreadable]: 'Your settings didn’t open',
  };
  return (
    <HeroCard>
      <NotchIllustration
        height={108}
        isZoneActive={isZoneShown}
        demoGesture={isZoneShown && gesture}
        caption={
          service.isHiddenByRotation
            ? 'Hidden in landscape'
            : captions[service.state]
        }
      />
    </HeroCard>
  );
});

export const GesturesScreen = observer(function GesturesScreen() {
  const {shortcuts} = useStore();
  const litGesture = useLitGesture();
  useZoneHighlight();
  return (
    <Screen title="Gestures">
      <StorageGate collections={shortcuts.collections} subject="your gestures">
        <ScrollContent>
          <PermissionBanner />
          <UnwrittenNotice collections={shortcuts.collections} />
          <ZoneHero />
          {shortcuts.hasNoGestures && (
            <Notice
              icon={Sparkles}
              title="Start with a suggested set"
              message="Panel, quick note, flashlight, notifications and more."
              action={{
                label: 'Use it',
                'aria-label': 'Use it: suggested set',
                onPress: () => shortcuts.assignSuggestedActions(),
              }}
            />
          )}
          <Group>
            {GESTURES.map(gesture => (
              <GestureRow
                key={gesture}
                gesture={gesture}
                isLit={gesture === litGesture}
              />
            ))}
          </Group>
        </ScrollContent>
      </StorageGate>
    </Screen>
  );
});
