import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useDoubleTapGuard} from '../components/controls/use_double_tap_guard';
import {ErrorBoundary} from '../components/error_boundary';
import {ToastHost} from '../components/feedback/toast_host';
import {useCardScheme} from '../components/hooks/color_schemes';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {TOAST_HOSTS} from '../stores/Toasts';
import {ThemeProvider, useTheme} from '../theme/theme_context';
import {DISMISS_REASONS} from '../utils/service_outcomes';
import {CardFrame} from './card_frame';
import {ClipboardCard} from './ClipboardCard';
import {NoteCard} from './NoteCard';
import {NotesCard} from './NotesCard';
import {NotFoundCard} from './NotFoundCard';
import {PanelCard} from './PanelCard';
import {NoteEditorCard, QuickNoteCard} from './QuickNoteCard';
import {StopwatchCard} from './StopwatchCard';

const CARDS = {
  [CARD_TYPES.quickNote]: {label: 'Quick note', Card: QuickNoteCard},
  [CARD_TYPES.notes]: {label: 'Notes', Card: NotesCard},
  [CARD_TYPES.noteSearch]: {label: 'Notes', Card: NotesCard},
  [CARD_TYPES.note]: {label: 'Note', Card: NoteCard},
  [CARD_TYPES.noteEditor]: {label: 'Note editor', Card: NoteEditorCard},
  [CARD_TYPES.panel]: {
    label: 'Shortcut panel',
    Card: PanelCard,
    fitsContent: true,
  },
  [CARD_TYPES.clipboard]: {label: 'Clipboard', Card: ClipboardCard},
  // The same component, so that the search outlives the view of one clip.
  [CARD_TYPES.clip]: {label: 'Clipboard', Card: ClipboardCard},
  [CARD_TYPES.stopwatch]: {label: 'Stopwatch', Card: StopwatchCard},
  [CARD_TYPES.appNotFound]: {label: 'App not found', Card: NotFoundCard},
  [CARD_TYPES.noteNotFound]: {label: 'Note not found', Card: NotFoundCard},
};

const MARGIN = 10;
const MAX_CARD_WIDTH = 600;

const CardWindow = observer(function CardWindow() {
  const {tw} = useTheme();
  const {cards, system} = useStore();
  // The display's size is an estimate until the first layout, which comes a frame
  // later, while the card is still transparent.
  const [windowSize, setWindowSize] = useState(system.display);
  const backdropProps = useDoubleTapGuard(() => cards.closeCard());
  const card = cards.current;
  if (!card) {
    return null;
  }
  const {label, Card, fitsContent} = CARDS[card.type];

  // Android lays out a new surface with width 0 before its first measure.
  function measureWindow({nativeEvent: {layout}}) {
    if (layout.width > 0) {
      setWindowSize(layout);
    }
  }

  const cardWidth = Math.min(windowSize.width - 2 * MARGIN, MAX_CARD_WIDTH);
  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      <View style={tw`flex-1 items-center py-1`} onLayout={measureWindow}>
        <Pressable
          role="button"
          aria-label="Close"
          {...backdropProps}
          style={tw`absolute inset-0`}
        />

        <CardFrame
          key={cards.stack[0].type}
          label={label}
          width={cardWidth}
          fitsContent={fitsContent}>
          <Card
            key={card.noteId}
            card={card}
            width={cardWidth}
            maxHeight={windowSize.height}
          />
        </CardFrame>
        <View style={tw`pointer-events-box-none absolute inset-x-0 bottom-16`}>
          <ToastHost hostName={TOAST_HOSTS.card} />
        </View>
      </View>
    </GestureHandlerRootView>
  );
});

/** The content of the card window, which already avoids the bars and keyboard. */
export const CardRoot = observer(function CardRoot() {
  const root = useStore();
  return (
    <ThemeProvider
      scheme={useCardScheme()}
      accentName={root.settings.accentName}>
      <ErrorBoundary onError={() => root.dismissCard(DISMISS_REASONS.failed)}>
        <CardWindow />
      </ErrorBoundary>
    </ThemeProvider>
  );
});
