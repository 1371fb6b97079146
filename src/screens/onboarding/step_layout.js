import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, Text, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {Button} from '../../components/controls/button';
import {ToggleTrack} from '../../components/controls/toggle';
import {Badge} from '../../components/feedback/badge';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {Logo} from '../../components/icons/logo';
import {Group} from '../../components/layout/group';
import {HeroCard} from '../../components/layout/hero_card';
import {useContentPadding} from '../../components/layout/screen';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useTheme} from '../../theme/theme_context';

/** A picture of the switch that the user will find in the system settings. */
export function SettingsSwitchHero({settingName}) {
  const {tw} = useTheme();
  return (
    <HeroCard>
      <NotchIllustration />
      <View aria-hidden style={tw`-mt-8 px-5 pb-5`}>
        <Group>
          <Row
            leading={<Logo />}
            title="Brim"
            subtitle={settingName}
            trailing={<ToggleTrack isOn />}
          />
        </Group>
      </View>
    </HeroCard>
  );
}

export function StatusRow({
  icon,
  tint,
  title,
  isSatisfied,
  statusLabel = isSatisfied ? 'Granted' : 'Missing',
}) {
  return (
    <Group>
      <Row
        aria-live="polite"
        leading={<IconTile icon={icon} tint={tint} />}
        title={title}
        trailing={
          <Badge
            label={statusLabel}
            icon={isSatisfied ? CircleCheck : TriangleAlert}
            tint={isSatisfied ? 'green' : 'orange'}
          />
        }
      />
    </Group>
  );
}

/** One onboarding card. notice replaces hero. Each action is the props of a Button. */
export function StepLayout({
  hero,
  notice,
  title,
  paragraphs,
  pageIndicator,
  primaryAction,
  secondaryAction,
  children,
}) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  // The buttons scroll with the text, so that consent follows the whole disclosure.
  return (
    <ScrollView
      contentContainerStyle={[useContentPadding(), tw`grow gap-3 px-6`]}>
      {notice ?? (!isShortWindow && hero)}
      <Text role="heading" style={tw`mt-2 text-headline font-bold text-text`}>
        {title}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} style={tw`text-body text-textMuted`}>
          {paragraph}
        </Text>
      ))}
      {children}
      <View style={tw`mt-auto gap-1`}>
        {pageIndicator}
        <Button {...primaryAction} />
        {secondaryAction ? (
          <Button variant="quiet" {...secondaryAction} />
        ) : (
          <View style={tw`h-12`} />
        )}
      </View>
    </ScrollView>
  );
}
