import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Text, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {Button} from '../../components/controls/button';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {Introduction, Section} from './help_parts';
import {PRIVACY_SECTIONS} from './privacy_sections';

function Statement({title, text, isSelectable = false}) {
  const {tw} = useTheme();
  return (
    <View accessible={!isSelectable} style={tw`gap-0.5 px-4 py-3`}>
      <Text style={tw`text-row font-medium text-text`}>{title}</Text>
      <Text selectable={isSelectable} style={tw`text-label text-textMuted`}>
        {text}
      </Text>
    </View>
  );
}

function PublisherSection() {
  const {colors, tw} = useTheme();
  const {help} = useStore();
  const {publisherContact, privacyPolicyUrl} = help.buildInfo;
  if (!publisherContact && !privacyPolicyUrl) {
    return null;
  }
  return (
    <Section title="Questions">
      {publisherContact && (
        <Statement title="Contact" text={publisherContact} isSelectable />
      )}
      {privacyPolicyUrl && (
        <Row
          role="link"
          title="Privacy policy online"
          subtitle={privacyPolicyUrl}
          trailing={<ExternalLink size={18} color={colors.textMuted} />}
          onPress={() => help.openPrivacyPolicy()}
          style={tw`px-4`}
        />
      )}
    </Section>
  );
}

export function PrivacyScreen() {
  const {system} = useStore();
  return (
    <Screen title="Privacy">
      <ScrollContent>
        <Introduction
          icon={ShieldCheck}
          tint="green"
          title="Your data stays on this phone"
          message="Brim has no accounts, ads or analytics. It sends your notes, copies and contacts to no one."
        />
        {PRIVACY_SECTIONS.map(([heading, statements]) => (
          <Section key={heading} title={heading}>
            {statements.map(([title, text]) => (
              <Statement key={title} title={title} text={text} />
            ))}
          </Section>
        ))}
        <Button
          variant="secondary"
          label="Open App info"
          onPress={() => system.openAppSettings()}
        />
        <PublisherSection />
      </ScrollContent>
    </Screen>
  );
}
