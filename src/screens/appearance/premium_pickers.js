import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Timer from 'lucide-react-native/icons/timer';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Touchable} from '../../components/controls/touchable';
import {Badge} from '../../components/feedback/badge';
import {Surface} from '../../components/layout/surface';
import {useStore} from '../../components/store_context';
import {CAPSULE_STYLE_NAMES, getCapsuleStyle} from '../../theme/capsule_styles';
import {useTheme} from '../../theme/theme_context';
import {ACCENTS} from '../../theme/tokens';

const CAPSULE_LABELS = {
  pill: 'Black pill',
  filled: 'Accent fill',
  outline: 'Outline',
  digits: 'Digits only',
};

const capitalizeName = name => name[0].toUpperCase() + name.slice(1);

const PremiumChoices = observer(function PremiumChoices({
  title,
  style,
  children,
}) {
  const {tw} = useTheme();
  const {premium} = useStore();
  return (
    <Surface style={tw`gap-2 pb-3 pt-3.5`}>
      <View style={tw`min-h-6.5 flex-row items-center justify-between gap-3`}>
        <Text style={tw`shrink text-body text-text`}>{title}</Text>
        {!premium.isActive && (
          <Badge label="Premium" icon={Crown} tint="orange" />
        )}
      </View>
      <View role="radiogroup" aria-label={title} style={[tw`flex-row`, style]}>
        {children}
      </View>
    </Surface>
  );
});

/** Returns a function that stores a choice, or opens Premium when it needs that. */
function useStyleChooser(settingName) {
  const {settings} = useStore();
  const navigation = useNavigation();
  return value => {
    if (!settings.chooseStyle(settingName, value)) {
      navigation.navigate('Premium');
    }
  };
}

export function AccentPicker() {
  const {accentName, colors, scheme, tw} = useTheme();
  const chooseAccent = useStyleChooser('accent');
  return (
    <PremiumChoices title="Color" style={tw`-mx-1 justify-between`}>
      {Object.entries(ACCENTS).map(([name, accent]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={capitalizeName(name)}
          aria-checked={name === accentName}
          onPress={() => chooseAccent(name)}
          style={tw`h-12 w-12 shrink items-center justify-center rounded-full`}>
          <View
            style={[
              tw`h-10 w-10 items-center justify-center rounded-full`,
              {backgroundColor: accent[scheme].accent},
            ]}>
            {name === accentName && <Check size={20} color={colors.onAccent} />}
          </View>
        </Touchable>
      ))}
    </PremiumChoices>
  );
}

function CapsulePreview({styleName}) {
  const {accentName, tw} = useTheme();
  const {backgroundColor, borderColor, textColor, iconColor} = getCapsuleStyle(
    styleName,
    accentName,
  );
  return (
    <View
      aria-hidden
      style={[
        tw`h-7 flex-row items-center gap-1.5 rounded-full border-[1.5px] px-2.5`,
        {backgroundColor, borderColor: borderColor ?? backgroundColor},
      ]}>
      {iconColor && <Timer size={14} color={iconColor} />}
      <Text
        allowFontScaling={false}
        style={[
          tw`text-secondary font-medium tabular-nums`,
          {color: textColor},
        ]}>
        04:12
      </Text>
    </View>
  );
}

export const CapsuleStylePicker = observer(function CapsuleStylePicker() {
  const {tw} = useTheme();
  const {capsuleStyleName} = useStore().settings;
  const chooseStyle = useStyleChooser('capsuleStyle');
  return (
    <PremiumChoices title="Stopwatch capsule" style={tw`flex-wrap gap-2 py-1`}>
      {CAPSULE_STYLE_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === capsuleStyleName}
          onPress={() => chooseStyle(name)}
          style={tw.style(
            'grow basis-2/5 items-center gap-1.5 rounded-2xl border-2 px-2 pb-2 pt-3',
            name === capsuleStyleName
              ? 'border-accent bg-accentMuted'
              : 'border-transparent bg-surfaceMuted',
          )}>
          <CapsulePreview styleName={name} />
          <Text style={tw`text-center text-secondary text-text`}>
            {CAPSULE_LABELS[name]}
          </Text>
        </Touchable>
      ))}
    </PremiumChoices>
  );
});
