import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import {Text, View} from 'react-native';
import {Logo} from '../../components/icons/logo';
import {HeroCard} from '../../components/layout/hero_card';
import {useTheme} from '../../theme/theme_context';

function SettingsEntry({settingName, isOn}) {
  const {colors, tints, tw} = useTheme();
  const ToggleIcon = isOn ? ToggleRight : ToggleLeft;
  const color = isOn ? tints.green.icon : colors.textMuted;
  return (
    <View aria-hidden style={tw`gap-2 px-4 pb-4 pt-3`}>
      <Text style={tw`text-caption text-textMuted`}>
        Settings › {settingName}
      </Text>
      <View
        style={tw`flex-row items-center gap-2.5 rounded-2xl border border-dashed border-outline px-3 py-2`}>
        <Logo />
        <Text style={tw`flex-1 text-row font-medium text-text`}>Brim</Text>
        <Text style={[tw`text-secondary`, {color}]}>{isOn ? 'On' : 'Off'}</Text>
        <ToggleIcon size={28} strokeWidth={1.5} color={color} />
      </View>
    </View>
  );
}

/**
 * An outline drawing of Brim's entry in the system settings.
 * It shows the real state, and resembles no control of the app.
 */
export function SettingsHero({settingName, isOn}) {
  return (
    <HeroCard>
      <SettingsEntry settingName={settingName} isOn={isOn} />
    </HeroCard>
  );
}
