import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crown from 'lucide-react-native/icons/crown';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Check from 'lucide-react-native/icons/check';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {Text, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {HeroCard} from '../../components/layout/hero_card';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {UnsavedNoteNotice} from '../../components/notes/unsaved_note_notice';
import {useStore} from '../../components/store_context';
import {PREMIUM_SLOT_LIMIT} from '../../stores/schemas/premium';
import {useTheme} from '../../theme/theme_context';
import {PurchaseControls} from './purchase_controls';

function Headline({isActive}) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <View
      style={tw.style(
        'items-center gap-1 px-4',
        isShortWindow ? 'py-4' : 'py-6',
      )}>
      {!isShortWindow && <IconTile icon={Crown} tint="orange" size={64} />}
      <Text
        role="heading"
        style={tw`mt-2 text-center text-[26px] font-bold leading-8 text-text`}>
        Room for everything
      </Text>
      <Text
        accessibilityLiveRegion="polite"
        style={tw.style(
          'text-center text-body',
          isActive ? 'font-medium text-accentText' : 'text-textMuted',
        )}>
        {isActive ? 'Premium is active' : 'You’re on the free plan'}
      </Text>
    </View>
  );
}

function listBenefits({noteLimit, clipLimit, slotLimit}) {
  return [
    {
      icon: NotebookPen,
      tint: 'amber',
      title: 'Unlimited notes',
      subtitle: `${noteLimit} on the free plan`,
    },
    {
      icon: ClipboardList,
      tint: 'blue',
      title: 'Unlimited clipboard history',
      subtitle: `${clipLimit} on the free plan`,
    },
    {
      icon: LayoutGrid,
      tint: 'violet',
      title: `${PREMIUM_SLOT_LIMIT} panel shortcuts`,
      subtitle: `${slotLimit} on the free plan`,
    },
    {
      icon: Palette,
      tint: 'pink',
      title: 'Colors and capsule styles',
      subtitle: 'Make it yours',
    },
  ];
}

export const PremiumScreen = observer(function PremiumScreen() {
  const {tints} = useTheme();
  const {freeLimits, notes, premium} = useStore();
  const {isActive} = premium;
  const unsavedDraft =
    isActive && notes.unsavedDrafts.find(draft => draft.isQuickNote);

  useEffect(() => {
    premium.loadPrice();
    return premium.clearOutcome;
  }, [premium]);

  return (
    <Screen title="Premium">
      <ScrollContent>
        <HeroCard>
          <Headline isActive={isActive} />
        </HeroCard>
        {unsavedDraft && <UnsavedNoteNotice noteId={unsavedDraft.noteId} />}
        <Group>
          {listBenefits(freeLimits).map(({icon, tint, title, subtitle}) => (
            <Row
              key={title}
              leading={<IconTile icon={icon} tint={tint} />}
              title={title}
              subtitle={!isActive && subtitle}
              trailing={
                isActive && <Check size={20} color={tints.green.icon} />
              }
            />
          ))}
        </Group>
        <PurchaseControls />
      </ScrollContent>
    </Screen>
  );
});
