import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, Text, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../../components/cells/row';
import {Button} from '../../components/controls/button';
import {Badge} from '../../components/feedback/badge';
import {
  useIsShortLandscape,
  useIsShortWindow,
} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {useContentPadding} from '../../components/layout/screen';
import {useTheme} from '../../theme/theme_context';

// Above this scale the disclosure cannot fit, and the buttons scroll with it so
// that consent follows the whole text.
const MAX_FIXED_BUTTONS_FONT_SCALE = 1.25;

// On a tablet, a centered step of this height keeps its buttons near its text.
const TALL_WINDOW_HEIGHT = 1000;
const CENTERED_STEP_HEIGHT = 640;

function StatusBadge({status: {isSatisfied, label}}) {
  return (
    <Badge
      label={label ?? (isSatisfied ? 'Granted' : 'Missing')}
      icon={isSatisfied ? CircleCheck : TriangleAlert}
      tint={isSatisfied ? 'green' : 'orange'}
    />
  );
}

/** With isStacked the badge is below the title, which a large font needs. */
function StatusRow({status, isStacked}) {
  const {tw} = useTheme();
  const badge = <StatusBadge status={status} />;
  return (
    <Group>
      <View aria-live="polite">
        <Row
          leading={<IconTile icon={status.icon} tint={status.tint} />}
          title={status.title}
          trailing={!isStacked && badge}
        />
        {isStacked && <View style={tw`items-end px-3.5 pb-3`}>{badge}</View>}
      </View>
    </Group>
  );
}

function StepText({title, paragraphs, trailing}) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  const titleSize = isShortWindow ? 'text-title' : 'mt-1 text-headline';
  const textSize = isShortWindow ? 'text-label' : 'text-body';
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <Text
          role="heading"
          style={tw`flex-1 font-bold text-text ${titleSize}`}>
          {title}
        </Text>
        {trailing}
      </View>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} style={tw`text-textMuted ${textSize}`}>
          {paragraph}
        </Text>
      ))}
    </>
  );
}

function QuietButtons({actions = [], style}) {
  return actions
    .filter(Boolean)
    .map(action => (
      <Button key={action.label} variant="quiet" style={style} {...action} />
    ));
}

function LandscapeStep({step}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const badge = (
    <View aria-live="polite">
      <StatusBadge status={step.status} />
    </View>
  );
  return (
    <View style={[tw`flex-1 px-4`, {paddingBottom: insets.bottom}]}>
      <ScrollView contentContainerStyle={tw`gap-1.5`}>
        {step.notice}
        <StepText
          title={step.title}
          paragraphs={step.paragraphs}
          trailing={badge}
        />
      </ScrollView>
      <View style={tw`flex-row items-center gap-2 pt-1`}>
        <View style={tw`mr-auto`}>{step.pageIndicator}</View>
        <QuietButtons actions={step.secondaryActions} />
        <Button style={tw`min-w-40`} {...step.primaryAction} />
      </View>
    </View>
  );
}

function PortraitStep({step, hasFixedButtons}) {
  const {tw} = useTheme();
  const {paddingBottom} = useContentPadding();
  const isShortWindow = useIsShortWindow();
  const {height, fontScale} = useWindowDimensions();
  const centeredStyle = height >= TALL_WINDOW_HEIGHT && {
    marginVertical: 'auto',
    maxHeight: CENTERED_STEP_HEIGHT * fontScale,
  };
  const showsHero = !isShortWindow || (step.hasShortText && hasFixedButtons);
  const buttons = (
    <View style={[tw`mt-auto gap-1 px-5 pt-2.5`, {paddingBottom}]}>
      {step.pageIndicator && <View style={tw`pb-3`}>{step.pageIndicator}</View>}
      <Button {...step.primaryAction} />
      <View style={tw`min-h-12 flex-row flex-wrap`}>
        <QuietButtons actions={step.secondaryActions} style={tw`grow`} />
      </View>
    </View>
  );
  return (
    <View style={[tw`flex-1`, centeredStyle]}>
      <ScrollView contentContainerStyle={tw`grow`}>
        <View style={tw`gap-2.5 px-5`}>
          {step.notice ?? (showsHero && step.hero)}
          <StepText title={step.title} paragraphs={step.paragraphs} />
          <StatusRow status={step.status} isStacked={!hasFixedButtons} />
        </View>
        {!hasFixedButtons && buttons}
      </ScrollView>
      {hasFixedButtons && buttons}
    </View>
  );
}

/**
 * One onboarding card, from title, paragraphs, pageIndicator and:
 *
 * - hero: an illustration, which notice replaces. A short window omits it
 *   unless hasShortText.
 * - status: {icon, tint, title, isSatisfied, label}.
 * - primaryAction, secondaryActions: Button props; a false one is omitted.
 */
export function StepLayout(step) {
  const {fontScale} = useWindowDimensions();
  const isShortLandscape = useIsShortLandscape();
  const hasFixedButtons = fontScale <= MAX_FIXED_BUTTONS_FONT_SCALE;
  return hasFixedButtons && isShortLandscape ? (
    <LandscapeStep step={step} />
  ) : (
    <PortraitStep step={step} hasFixedButtons={hasFixedButtons} />
  );
}
