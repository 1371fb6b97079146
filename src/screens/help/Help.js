import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import {Text} from 'react-native';
import {Row} from '../../components/cells/row';
import {IconTile} from '../../components/icons/icon_tile';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {Section} from './help_parts';
import {TOPICS} from './topics';

const DATA_ROWS = [
  {
    route: 'SaveBackup',
    title: 'Save a backup',
    subtitle: 'Notes and shortcuts, to a file',
    icon: Download,
    tint: 'amber',
  },
  {
    route: 'RestoreBackup',
    title: 'Restore from a backup',
    subtitle: 'Adds to what you have',
    icon: Upload,
    tint: 'amber',
  },
  {
    route: 'Privacy',
    title: 'Privacy',
    subtitle: 'What Brim reads and keeps',
    icon: ShieldCheck,
    tint: 'green',
  },
];

export function HelpScreen({navigation}) {
  const {tw} = useTheme();
  const {help} = useStore();
  return (
    <Screen title="Help and privacy">
      <ScrollContent>
        <Section title="If something doesn’t work">
          {Object.entries(TOPICS).map(([topic, {title, icon, tint}]) => (
            <Row
              key={topic}
              leading={<IconTile icon={icon} tint={tint} />}
              title={title}
              hasChevron
              onPress={() => navigation.navigate('HelpAnswer', {topic})}
            />
          ))}
        </Section>
        <Section title="Your data">
          {DATA_ROWS.map(({route, title, subtitle, icon, tint}) => (
            <Row
              key={route}
              leading={<IconTile icon={icon} tint={tint} />}
              title={title}
              subtitle={subtitle}
              hasChevron
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Section>
        <Text style={tw`py-2 text-center text-secondary text-textMuted`}>
          Brim {help.buildInfo.versionName}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
