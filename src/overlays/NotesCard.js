import ExternalLink from 'lucide-react-native/icons/external-link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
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

const NotesHeader = observer(function NotesHeader({onSearch, onNewNote}) {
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
          <CardHeaderButton icon={Search} label="Search" onPress={onSearch} />
        )}
        <CardHeaderButton icon={Plus} label="New note" onPress={onNewNote} />
        <CardHeaderButton
          icon={ExternalLink}
          label="Open in Brim"
          onPress={() => root.openScreens([{name: 'Notes'}])}
        />
      </View>
    </CardHeader>
  );
});

/** card.query returns with Back, unless a note was saved since card.saveCount. */
export const NotesCard = observer(function NotesCard({card, maxHeight}) {
  const {tw} = useTheme();
  const {cards, notes} = useStore();
  const {fitsNotice, isShort} = useCardSpace(maxHeight);
  const {query, setQuery, isSearching, fieldProps} = useNoteSearch(
    card.saveCount === notes.saveCount ? card.query : '',
  );
  const [isSearchOpen, setIsSearchOpen] = useState(isSearching);

  // Stable, so that a change of the card's height renders no row again.
  const showView = useCallback(
    view => {
      cards.updateView({query, saveCount: notes.saveCount});
      cards.showView(view);
    },
    [cards, notes, query],
  );

  function closeSearch() {
    setQuery('');
    setIsSearchOpen(false);
  }

  return (
    <>
      {isSearchOpen ? (
        <View style={tw`min-h-15 flex-row items-center pl-0.5 pr-2.5`}>
          <CardBackButton onPress={closeSearch} />
          <SearchField
            autoFocus={!isSearching}
            label="Search notes"
            style={tw`flex-1`}
            {...fieldProps}
          />
        </View>
      ) : (
        <NotesHeader
          onSearch={() => setIsSearchOpen(true)}
          onNewNote={() => showView({type: CARD_TYPES.quickNote})}
        />
      )}
      <NoteStatus isCompact={!fitsNotice} style={tw`mx-3.5 mb-1`} />
      <NoteCardRows query={query} onShowView={showView} />
      {isShort ? <View style={tw`h-2`} /> : <SwipeUpArea />}
    </>
  );
});
