import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {memo, useState} from 'react';
import {Keyboard, Text} from 'react-native';
import {NoteCell} from '../../components/cells/note_cell';
import {SearchField} from '../../components/controls/search_field';
import {NoResultsState} from '../../components/feedback/empty_state';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {useNowMs} from '../../components/hooks/use_now_ms';
import {useContentPadding} from '../../components/layout/screen';
import {SectionHeader} from '../../components/layout/section_header';
import {SectionedList} from '../../components/lists/sectioned_list';
import {
  getNoteMenuOptions,
  getNoteMenuProps,
} from '../../components/notes/note_menu';
import {useNoteSearch} from '../../components/notes/use_note_search';
import {OptionsSheet} from '../../components/sheets/options_sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {FLOATING_BUTTON_SPACE} from '../../theme/tokens';
import {formatTimestamp} from '../../utils/format';
import {getNoteTitle} from '../../utils/note_summary';
import {matchesQuery} from '../../utils/search';
import {DraftCells} from './draft_cells';

function useMenuOptions(note) {
  const {notes} = useStore();
  const navigation = useNavigation();
  return getNoteMenuOptions(notes, note, noteId =>
    navigation.navigate('NoteEditor', {noteId}),
  );
}

function NoteMenu({note, onClose}) {
  return (
    <OptionsSheet
      message={getNoteTitle(note.text)}
      options={useMenuOptions(note)}
      onClose={onClose}
    />
  );
}

const NoteRow = memo(function NoteRow({note, query, date, onOpenMenu}) {
  const {notes} = useStore();
  const navigation = useNavigation();

  function openMenu() {
    Keyboard.dismiss();
    onOpenMenu(note);
  }

  function openNote() {
    Keyboard.dismiss();
    navigation.navigate('Note', {noteId: note.id});
  }

  return (
    <NoteCell
      text={note.text}
      query={query}
      footnote={date}
      isPinned={note.pinned}
      onPress={() => notes.copyNote(note.id)}
      onCornerPress={openNote}
      {...getNoteMenuProps(useMenuOptions(note), openMenu)}
    />
  );
});

export const NoteList = observer(function NoteList({drafts}) {
  const {tw} = useTheme();
  const {notes} = useStore();
  const nowMs = useNowMs(useIsScreenInView());
  const contentPadding = useContentPadding(FLOATING_BUTTON_SPACE);
  const {query, isSearching, fieldProps} = useNoteSearch();
  const [menuNote, setMenuNote] = useState(null);
  const {pinned, recent} = notes.searchRecords(query);
  const matchingDrafts = drafts.filter(({text}) => matchesQuery(text, query));
  const hasTitles = !isSearching || matchingDrafts.length > 0;

  return (
    <>
      <SearchField
        label="Search notes"
        style={tw.style('mx-4', hasTitles ? 'mb-1' : 'mb-2.5')}
        {...fieldProps}
      />
      {matchingDrafts.length + pinned.length + recent.length === 0 ? (
        <NoResultsState />
      ) : (
        <SectionedList
          query={query}
          sections={[
            {key: 'pinned', title: hasTitles && 'Pinned', records: pinned},
            {key: 'recent', title: hasTitles && 'Recent', records: recent},
          ]}
          renderTitle={title => <SectionHeader title={title} />}
          renderRecord={note => (
            <NoteRow
              note={note}
              query={query}
              date={formatTimestamp(note.createdAt, nowMs)}
              onOpenMenu={setMenuNote}
            />
          )}
          ListHeaderComponent={
            <DraftCells drafts={matchingDrafts} query={query} />
          }
          ListFooterComponent={
            notes.count > 0 && !isSearching ? (
              <Text style={tw`py-2 text-center text-secondary text-textMuted`}>
                Tap to copy. Hold to edit, pin or delete.
              </Text>
            ) : null
          }
          contentContainerStyle={contentPadding}
        />
      )}
      {menuNote && (
        <NoteMenu note={menuNote} onClose={() => setMenuNote(null)} />
      )}
    </>
  );
});
