import {ScrollView, Text, View} from 'react-native';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {useContentPadding} from '../../components/layout/screen';
import {SectionHeader} from '../../components/layout/section_header';
import {useTheme} from '../../theme/theme_context';

/** The heading and first paragraph of a help screen. */
export function Introduction({icon, tint, title, message}) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={tw`gap-1.5 px-1.5 py-1.5`}>
      {!isShortWindow && (
        <View style={tw`mb-1.5`}>
          <IconTile icon={icon} tint={tint} size={56} />
        </View>
      )}
      <Text role="heading" style={tw`text-title font-bold text-text`}>
        {title}
      </Text>
      <Text style={tw`text-body text-textMuted`}>{message}</Text>
    </View>
  );
}

export function Section({title, children}) {
  return (
    <View>
      <SectionHeader title={title} />
      <Group>{children}</Group>
    </View>
  );
}

/** Scrolls children above footer, which stays in view. */
export function FooterLayout({footer, children}) {
  const {tw} = useTheme();
  return (
    <>
      <ScrollView contentContainerStyle={tw`gap-2.5 px-4 pb-2.5`}>
        {children}
      </ScrollView>
      <View style={[useContentPadding(), tw`gap-2 pt-2`]}>{footer}</View>
    </>
  );
}
