import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crown from 'lucide-react-native/icons/crown';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {ScrollView, Text, useWindowDimensions, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {
  useIsShortLandscape,
  useIsShortWindow,
} from '../../components/hooks/use_is_short_window';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {HeroCard} from '../../components/layout/hero_card';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {UnsavedNoteNotice} from '../../components/notes/unsaved_note_notice';
import {useStore} from '../../components/store_context';
import {PREMIUM_SLOT_LIMIT} from '../../stores/schemas/premium';
import {useTheme} from '../../theme/theme_context';
import {formatNumber} from '../../utils/format';
import {PurchaseControls} from './purchase_controls';

// From this window height the controls follow the benefits without a gap.
const TABLET_HEIGHT = 1000;

function describePlan({isActive, isTierKnown}) {
  if (isActive) {
    return 'Premium is active';
  }
  return isTierKnown ? 'You’re on the free plan' : 'Couldn’t check your plan';
}

const Headline = observer(function Headline() {
  const {tw} = useTheme();
  const {premium} = useStore();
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
        style={tw.style(
          'text-center font-bold text-text',
          isShortWindow ? 'text-title' : 'mt-2 text-headline',
        )}>
        Room for everything
      </Text>
      <Text
        accessibilityLiveRegion="polite"
        style={tw.style(
          'text-center text-body',
          premium.isActive ? 'font-medium text-accentText' : 'text-textMuted',
        )}>
        {describePlan(premium)}
      </Text>
    </View>
  );
});

function listBenefits({noteLimit, clipLimit, slotLimit}) {
  return [
    {
      icon: NotebookPen,
      tint: 'amber',
      title: 'Unlimited notes',
      subtitle: `${formatNumber(noteLimit)} on the free plan`,
    },
    {
      icon: ClipboardList,
      tint: 'blue',
      title: 'Unlimited clipboard history',
      subtitle: `${formatNumber(clipLimit)} on the free plan`,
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

const Benefits = observer(function Benefits() {
  const {tints} = useTheme();
  const {freeLimits, premium} = useStore();
  const {isActive} = premium;
  return (
    <Group>
      {listBenefits(freeLimits).map(({icon, tint, title, subtitle}) => (
        <Row
          key={title}
          leading={<IconTile icon={icon} tint={tint} />}
          title={title}
          subtitle={!isActive && subtitle}
          trailing={isActive && <Check size={20} color={tints.green.icon} />}
        />
      ))}
    </Group>
  );
});

/** The purchase controls stay in view: below the benefits, or beside them. */
export const PremiumScreen = observer(function PremiumScreen() {
  const {tw} = useTheme();
  const {notes, premium, settings} = useStore();
  const {height} = useWindowDimensions();
  const padding = useContentPadding();
  const hasColumns = useIsShortLandscape();
  const unsavedDraft =
    premium.isActive && notes.unsavedDrafts.find(draft => draft.isQuickNote);

  useEffect(() => {
    premium.loadPrice();
    return () => {
      premium.clearOutcome();
      if (!premium.isPurchaseInProgress) {
        settings.clearRequestedStyle();
      }
    };
  }, [premium, settings]);

  return (
    <Screen title="Premium">
      <View style={tw.style('flex-1', hasColumns && 'flex-row')}>
        <ScrollView
          style={height >= TABLET_HEIGHT ? tw`grow-0` : tw`flex-1`}
          contentContainerStyle={[
            tw`gap-2.5 px-4`,
            hasColumns && [padding, tw`pr-0`],
          ]}>
          <HeroCard>
            <Headline />
          </HeroCard>
          {unsavedDraft && <UnsavedNoteNotice noteId={unsavedDraft.noteId} />}
          <Benefits />
        </ScrollView>
        <ScrollView
          style={hasColumns ? tw`flex-1` : tw`max-h-[70%] grow-0`}
          contentContainerStyle={[
            padding,
            hasColumns ? tw`grow justify-center` : tw`pt-2.5`,
          ]}>
          <PurchaseControls />
        </ScrollView>
      </View>
    </Screen>
  );
});
