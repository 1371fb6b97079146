import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, Text, useWindowDimensions, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {Button} from '../../components/controls/button';
import {Badge} from '../../components/feedback/badge';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {useContentPadding} from '../../components/layout/screen';
import {useTheme} from '../../theme/theme_context';

// Above this scale the disclosure cannot fit, and the buttons scroll with it so
// that consent follows the whole text.
const MAX_FIXED_BUTTONS_FONT_SCALE = 1.25;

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

function StepText({title, paragraphs, isCompact}) {
  const {tw} = useTheme();
  return (
    <>
      <Text
        role="heading"
        style={tw.style(
          'font-bold text-text',
          isCompact ? 'text-title' : 'mt-1 text-headline',
        )}>
        {title}
      </Text>
      {paragraphs.map(paragraph => (
        <Text
          key={paragraph}
          style={tw.style(
            'text-textMuted',
            isCompact ? 'text-label' : 'text-body',
          )}>
          {paragraph}
        </Text>
      ))}
    </>
  );
}

function StepButtons({pageIndicator, primaryAction, secondaryActions}) {
  const {tw} = useTheme();
  return (
    <View style={tw`mt-auto gap-1`}>
      {pageIndicator}
      <Button {...primaryAction} />
      <View style={tw`min-h-12 flex-row flex-wrap`}>
        {secondaryActions.filter(Boolean).map(action => (
          <Button
            key={action.label}
            variant="quiet"
            style={tw`grow`}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

/**
 * One onboarding card. notice replaces hero, and children is the status row.
 * Each action is the props of a Button; a false one is left out.
 */
export function StepLayout({
  hero,
  notice,
  title,
  paragraphs,
  pageIndicator,
  primaryAction,
  secondaryActions = [],
  children,
}) {
  const {tw} = useTheme();
  const {width, height, fontScale} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const {paddingBottom} = useContentPadding();
  const text = (
    <>
      {notice ?? (!isShortWindow && hero)}
      <StepText
        title={title}
        paragraphs={paragraphs}
        isCompact={isShortWindow}
      />
    </>
  );
  const buttons = (
    <StepButtons
      pageIndicator={pageIndicator}
      primaryAction={primaryAction}
      secondaryActions={secondaryActions}
    />
  );

  if (fontScale > MAX_FIXED_BUTTONS_FONT_SCALE) {
    return (
      <ScrollView
        contentContainerStyle={[tw`grow gap-3 px-5`, {paddingBottom}]}>
        {text}
        {children}
        {buttons}
      </ScrollView>
    );
  }
  if (isShortWindow && width > height) {
    return (
      <View style={[tw`flex-1 flex-row gap-5 px-4`, {paddingBottom}]}>
        <ScrollView style={tw`flex-1`} contentContainerStyle={tw`gap-2`}>
          {text}
        </ScrollView>
        <View style={tw`w-60 gap-2`}>
          {children}
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View style={[tw`flex-1 gap-1.5`, {paddingBottom}]}>
      <ScrollView contentContainerStyle={tw`gap-2.5 px-5`}>
        {text}
        {children}
      </ScrollView>
      <View style={tw`px-5`}>{buttons}</View>
    </View>
  );
}
