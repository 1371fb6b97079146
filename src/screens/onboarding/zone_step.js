import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {HeroCard} from '../../components/layout/hero_card';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useDemoGesture} from '../../components/notch/use_demo_gesture';
import {useStore} from '../../components/store_context';
import {GESTURES} from '../../stores/schemas/shortcuts';
import {useTheme} from '../../theme/theme_context';
import {StepLayout} from './step_layout';

function GestureIcons({activeGesture}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row justify-center gap-2 pb-4.5`}>
      {GESTURES.map(gesture => (
        <IconTile
          key={gesture}
          icon={GESTURE_TYPES[gesture].icon}
          tint={gesture === activeGesture ? 'orange' : 'neutral'}
          size={34}
        />
      ))}
    </View>
  );
}

export const ZoneStep = observer(function ZoneStep({pageIndicator, onNext}) {
  const {system} = useStore();
  const gesture = useDemoGesture(GESTURES, useIsScreenInView());
  const isShortWindow = useIsShortWindow();
  const hasCutout = system.display.cutouts.length > 0;
  return (
    <StepLayout
      hero={
        <HeroCard>
          <NotchIllustration
            demoGesture={gesture}
            caption={GESTURE_TYPES[gesture].label}
          />
          {!isShortWindow && <GestureIcons activeGesture={gesture} />}
        </HeroCard>
      }
      title="Your notch is now a button"
      paragraphs={[
        `Tap, hold or swipe ${hasCutout ? 'around the camera' : 'at the top center of the screen'} to open an app, jot a note or switch on the flashlight, from any screen.`,
        'It takes two permissions. There is no account, and your data stays on this phone.',
      ]}
      pageIndicator={pageIndicator}
      primaryAction={{label: 'Get started', onPress: onNext}}
      hasShortText
      status={{
        icon: Smartphone,
        tint: 'orange',
        title: 'Notch zone',
        isSatisfied: true,
        label: hasCutout ? 'Camera found' : 'Top center',
      }}
    />
  );
});
