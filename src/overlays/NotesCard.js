import ExternalLink from 'lucide-react-native/icons/external-link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {View} from 'react-native';
import {SearchField} from '../components/controls/search_field';
import {NoteStatus} from '../components/notes/note_error';
import {useNoteSearch} from '../components/notes/use_note_search';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {useTheme} from '../theme/theme_context';
import {
  CardBackButton,
  CardHeader,
  CardHeaderButton,
  SwipeUpArea,
} from './card_frame';
import {NoteCardRows} from './note_card_rows';
import {useCardSpace} from './use_card_space';

const NotesHeader = observer(function NotesHeader() {
  const {tw} = useTheme();
  const root = useStore();
  const {cards, notes} = root;
  return (
    <CardHeader
      icon={NotebookPen}
      tint="amber"
      title="Notes"
      onBack={cards.hasPreviousView && (() => cards.goBack())}>
      <View style={tw`-ml-2 -mr-3 flex-row`}>
        {notes.count > 0 && (
          <CardHeaderButton
            icon={Search}
            label="Search"
            onPress={() => cards.showView({type: CARD_TYPES.noteSearch})}
          />
        )}
        <CardHeaderButton
          icon={Plus}
          label="New note"
          onPress={() => cards.showView({type: CARD_TYPES.quickNote})}
        />
        <CardHeaderButton
          icon={ExternalLink}
          label="Open in Brim"
          onPress={() => root.openScreens([{name: 'Notes'}])}
        />
      </View>
    </CardHeader>
  );
});

function NotesBody({query, onShowView, maxHeight}) {
  const {tw} = useTheme();
  const {fitsNotice, isShort} = useCardSpace(maxHeight);
  return (
    <>
      <NoteStatus isCompact={!fitsNotice} style={tw`mx-3.5 mb-1`} />
      <NoteCardRows query={query} onShowView={onShowView} />
      {isShort ? <View style={tw`h-2`} /> : <SwipeUpArea />}
    </>
  );
}

/** card.query returns with Back, unless a note was saved since card.saveCount. */
const SearchView = observer(function SearchView({card, maxHeight}) {
  const {tw} = useTheme();
  const {cards, notes} = useStore();
  const {query, fieldProps} = useNoteSearch(
    card.saveCount === notes.saveCount ? card.query : '',
  );

  // Stable, so that a change of the card's height renders no row again.
  const showView = useCallback(
    view => {
      cards.updateView({query, saveCount: notes.saveCount});
      cards.showView(view);
    },
    [cards, notes, query],
  );

  return (
    <>
      <View style={tw`flex-row items-center pb-0.5 pl-0.5 pr-2.5 pt-2.5`}>
        <CardBackButton onPress={() => cards.goBack()} />
        <SearchField
          autoFocus={cards.needsKeyboard}
          label="Search notes"
          style={tw`flex-1`}
          {...fieldProps}
        />
      </View>
      <NotesBody query={query} onShowView={showView} maxHeight={maxHeight} />
    </>
  );
});

export function NotesCard({card, maxHeight}) {
  const {cards} = useStore();
  if (card.type === CARD_TYPES.noteSearch) {
    return <SearchView card={card} maxHeight={maxHeight} />;
  }
  return (
    <>
      <NotesHeader />
      <NotesBody query="" onShowView={cards.showView} maxHeight={maxHeight} />
    </>
  );
}
