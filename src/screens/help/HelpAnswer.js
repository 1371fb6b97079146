import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {Notice} from '../../components/feedback/notice';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {ACCESSIBILITY_STATUSES} from '../../stores/System';
import {useTheme} from '../../theme/theme_context';
import {Introduction} from './help_parts';
import {TOPICS} from './topics';

const Step = observer(function Step({index, text, action}) {
  const {tw} = useTheme();
  const root = useStore();
  const navigation = useNavigation();
  const hasButton = Boolean(action) && (action.isShown?.(root) ?? true);
  return (
    <View style={tw`flex-row items-start gap-3 p-3.5`}>
      <View
        style={tw`min-h-6 min-w-6 items-center justify-center rounded-full bg-accentMuted px-1`}>
        <Text style={tw`text-secondary font-bold text-accentText`}>
          {index + 1}
        </Text>
      </View>
      <View style={tw`flex-1 items-start gap-2.5`}>
        <Text style={tw`text-body text-text`}>{text}</Text>
        {hasButton && (
          <Button
            variant={index === 0 ? 'primary' : 'secondary'}
            label={action.label}
            onPress={() => action.run(root, navigation)}
          />
        )}
      </View>
    </View>
  );
});

const ServiceOffNotice = observer(function ServiceOffNotice() {
  const {system} = useStore();
  const navigation = useNavigation();
  return (
    system.accessibilityStatus === ACCESSIBILITY_STATUSES.missing && (
      <Notice
        icon={CircleCheck}
        tint="green"
        title="Brim’s service is off"
        message="Nothing was deleted."
        action={{
          label: 'Turn on',
          onPress: () => navigation.navigate('Accessibility'),
        }}
      />
    )
  );
});

export function HelpAnswerScreen({route}) {
  const {tw} = useTheme();
  const {steps, footnote, showsAccessibilityStatus, ...introduction} =
    TOPICS[route.params.topic];
  return (
    <Screen title="Help">
      <ScrollContent>
        <Introduction {...introduction} />
        {showsAccessibilityStatus && <ServiceOffNotice />}
        <Group>
          {steps.map((step, index) => (
            <Step key={step.text} index={index} {...step} />
          ))}
        </Group>
        {footnote && (
          <Text style={tw`px-1.5 text-secondary text-textMuted`}>
            {footnote}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}
