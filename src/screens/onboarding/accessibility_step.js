import {useNavigation} from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {Notice} from '../../components/feedback/notice';
import {useStore} from '../../components/store_context';
import {ACCESSIBILITY_STATUSES} from '../../stores/System';
import {useTheme} from '../../theme/theme_context';
import {SettingsHero} from './settings_hero';
import {StepLayout} from './step_layout';

const DISCLOSURE = [
  'Brim uses Android’s accessibility service to sense gestures around the camera and run the actions you choose: Back, Recent apps, Lock screen, Screenshot, notifications and Quick settings.',
  'If you turn on clipboard history, it also sees which window opens, which field you select and the text you tap, to notice copies and password fields. It keeps only copied text and its app, on this phone.',
];

const RESTRICTED_STEPS = [
  'Open App info for Brim.',
  'Tap ⋮, then “Allow restricted settings”.',
  'Come back and open settings again.',
];

const RESTART_STEPS = [
  'Open settings and choose Brim.',
  'Turn it off, then on again.',
];

function StepsNotice({steps, children, ...props}) {
  const {tw} = useTheme();
  const stepStyle = tw`text-label text-text`;
  return (
    <Notice {...props}>
      <View style={tw`ml-8.5 mt-2 items-start gap-1`}>
        {steps.map((step, index) => (
          <View key={step} accessible style={tw`flex-row gap-1.5 self-stretch`}>
            <Text style={stepStyle}>{index + 1}.</Text>
            <Text style={[stepStyle, tw`flex-1`]}>{step}</Text>
          </View>
        ))}
        {children}
      </View>
    </Notice>
  );
}

const Troubleshooting = observer(function Troubleshooting() {
  const {tw} = useTheme();
  const {system} = useStore();
  if (system.accessibilityStatus === ACCESSIBILITY_STATUSES.stopped) {
    return (
      <StepsNotice
        icon={RotateCcw}
        title="Android stopped Brim’s service"
        steps={RESTART_STEPS}
      />
    );
  }
  return (
    <StepsNotice
      icon={Lock}
      title="Was the switch grayed out?"
      steps={RESTRICTED_STEPS}>
      <Button
        variant="link"
        label="Open App info"
        onPress={() => system.openAppSettings()}
        style={tw`-mb-2 -ml-3`}
      />
    </StepsNotice>
  );
});

/** The disclosure that Google Play requires before the accessibility settings. */
export const AccessibilityStep = observer(function AccessibilityStep({
  pageIndicator,
  onNext,
}) {
  const {system} = useStore();
  const navigation = useNavigation();
  const isGranted =
    system.accessibilityStatus === ACCESSIBILITY_STATUSES.granted;
  const isStopped =
    system.accessibilityStatus === ACCESSIBILITY_STATUSES.stopped;
  return (
    <StepLayout
      hero={
        <SettingsHero
          settingName="Accessibility"
          isOn={system.permissions.isAccessibilityEnabled}
        />
      }
      notice={
        isStopped || system.wasAccessibilityRefused ? <Troubleshooting /> : null
      }
      title="Let Brim feel your taps on the notch"
      paragraphs={DISCLOSURE}
      pageIndicator={pageIndicator}
      primaryAction={
        isGranted
          ? {label: 'Continue', onPress: onNext}
          : {
              label: 'Agree and open settings',
              onPress: () => system.openAccessibilitySettings(),
            }
      }
      secondaryActions={[
        {label: 'Privacy', onPress: () => navigation.navigate('Privacy')},
        !isGranted && {label: 'Not now', onPress: onNext},
      ]}
      status={{
        icon: Accessibility,
        tint: 'blue',
        title: 'Accessibility',
        isSatisfied: isGranted,
        label: isStopped ? 'Stopped' : undefined,
      }}
    />
  );
});
