import {Screen} from '../../components/layout/screen';
import {AccessibilityStep} from './accessibility_step';

export function AccessibilityScreen({navigation}) {
  return (
    <Screen title="Accessibility">
      <AccessibilityStep onNext={() => navigation.goBack()} />
    </Screen>
  );
}
