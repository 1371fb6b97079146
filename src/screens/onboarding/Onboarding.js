import {useFocusEffect} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useCallback} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/controls/button';
import {IconButton} from '../../components/controls/icon_button';
import {Screen} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {AccessibilityStep} from './accessibility_step';
import {OverlayStep} from './overlay_step';
import {ZoneStep} from './zone_step';

const STEPS = [ZoneStep, AccessibilityStep, OverlayStep];

function PageIndicator({stepIndex}) {
  const {tw} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      style={tw`flex-row justify-center gap-1.5`}>
      {STEPS.map((_, index) => (
        <View
          key={index}
          style={tw.style(
            'h-2 rounded-full',
            index === stepIndex ? 'w-6 bg-accent' : 'w-2 bg-outline opacity-40',
          )}
        />
      ))}
    </View>
  );
}

/** Returns the navigation state that shows stepIndex above the earlier steps. */
export function buildOnboardingState(stepIndex) {
  const routes = STEPS.slice(0, stepIndex + 1).map((_, index) => ({
    name: 'Onboarding',
    params: {stepIndex: index},
  }));
  return {index: routes.length - 1, routes};
}

/** Each step is its own route, so that Back returns to the previous step. */
export function OnboardingScreen({navigation, route}) {
  const {tw} = useTheme();
  const {settings} = useStore();
  const stepIndex = route.params?.stepIndex ?? 0;
  const Step = STEPS[stepIndex];

  // Android can end the process while the user is in the system settings.
  useFocusEffect(
    useCallback(() => {
      if (settings.record.onboardingStepIndex !== stepIndex) {
        settings.setOnboardingStepIndex(stepIndex);
      }
    }, [settings, stepIndex]),
  );

  function finishOnboarding() {
    settings.completeOnboarding();
    navigation.reset({index: 0, routes: [{name: 'Home'}]});
  }

  function showNextStep() {
    if (stepIndex + 1 < STEPS.length) {
      navigation.push('Onboarding', {stepIndex: stepIndex + 1});
    } else {
      finishOnboarding();
    }
  }

  return (
    <Screen>
      <View style={tw`min-h-14 flex-row items-center px-1.5`}>
        {stepIndex > 0 && (
          <IconButton
            icon={ArrowLeft}
            size={24}
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <Button
          variant="quiet"
          label="Skip"
          onPress={finishOnboarding}
          style={tw`ml-auto mr-1.5`}
        />
      </View>
      <Step
        pageIndicator={<PageIndicator stepIndex={stepIndex} />}
        onNext={showNextStep}
      />
    </Screen>
  );
}
