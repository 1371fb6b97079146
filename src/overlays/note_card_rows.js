import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {FlatList} from 'react-native';
import {CardNoteCell} from '../components/cells/card_note_cell';
import {NoResultsState} from '../components/feedback/empty_state';
import {StorageGate} from '../components/feedback/storage_gate';
import {useNowMs} from '../components/hooks/use_now_ms';
import {useScrollReset} from '../components/lists/use_scroll_reset';
import {
  getNoteMenuOptions,
  getNoteMenuProps,
} from '../components/notes/note_menu';
import {NoNotesState} from '../components/notes/note_states';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {useTheme} from '../theme/theme_context';
import {formatTimestamp} from '../utils/format';
import {describeLineDraft} from '../utils/note_summary';
import {matchesQuery} from '../utils/search';
import {isBlank} from '../utils/text';

// The other visible rows follow while the card fades in.
const INITIAL_ROW_COUNT = 4;
// In list heights. A search keystroke renders every mounted row again.
const WINDOW_SIZE = 3;
// The last visible row is cut, which shows that the list scrolls.
const MAX_LIST_HEIGHT = 356;
// This many rows fill the list, whose height then need not wait for them.
const FULL_ROW_COUNT = 6;

const isDraft = row => row.noteId !== undefined;

function DraftRow({draft: {noteId, text}, query, hasDivider, onShowView}) {
  const {notes} = useStore();
  const lineNote = notes.findLineNote(noteId);

  function getView() {
    if (lineNote) {
      return {type: CARD_TYPES.note, noteId: lineNote.id, isAdding: true};
    }
    return noteId === notes.quickNoteId
      ? {type: CARD_TYPES.quickNote}
      : {type: CARD_TYPES.noteEditor, noteId};
  }

  return (
    <CardNoteCell
      isDraft
      hasDivider={hasDivider}
      text={text}
      query={query}
      status={lineNote ? describeLineDraft(lineNote) : 'Not saved yet'}
      accessibilityHint="Continues this draft"
      onPress={() => onShowView(getView())}
      onCornerPress={() => notes.deleteDraft(noteId)}
    />
  );
}

function NoteRow({
  note,
  query,
  nowMs,
  hasDivider,
  isMenuOpen,
  onToggleMenu,
  onShowView,
}) {
  const {cards, notes} = useStore();
  const options = getNoteMenuOptions(notes, note, noteId =>
    onShowView({type: CARD_TYPES.noteEditor, noteId}),
  );
  const addMenuClosing = option => ({
    ...option,
    onSelect() {
      onToggleMenu();
      option.onSelect();
    },
  });
  const copyNote = () => cards.closeCardAndRun(() => notes.copyNote(note.id));
  return (
    <CardNoteCell
      text={note.text}
      hasDivider={hasDivider}
      query={query}
      status={note.pinned && 'Pinned'}
      date={formatTimestamp(note.createdAt, nowMs)}
      menuOptions={isMenuOpen ? options.map(addMenuClosing) : undefined}
      onPress={isMenuOpen ? onToggleMenu : copyNote}
      onCornerPress={() => onShowView({type: CARD_TYPES.note, noteId: note.id})}
      {...getNoteMenuProps(options, onToggleMenu)}
    />
  );
}

/** The drafts and notes that match query, or the state that says why none do. */
export const NoteCardRows = observer(function NoteCardRows({
  query,
  onShowView,
}) {
  const {tw} = useTheme();
  const {notes} = useStore();
  const nowMs = useNowMs(true);
  const list = useScrollReset(query);
  const [menuNoteId, setMenuNoteId] = useState(null);
  const {pinned, recent} = notes.searchRecords(query);
  const rows = notes.unsavedDrafts
    .filter(draft => matchesQuery(draft.text, query))
    .concat(pinned, recent);
  const isFull = rows.length >= FULL_ROW_COUNT;

  const renderRow = ({item: row, index}) =>
    isDraft(row) ? (
      <DraftRow
        draft={row}
        hasDivider={index > 0}
        query={query}
        onShowView={onShowView}
      />
    ) : (
      <NoteRow
        note={row}
        hasDivider={index > 0}
        query={query}
        nowMs={nowMs}
        isMenuOpen={row.id === menuNoteId}
        onToggleMenu={() =>
          setMenuNoteId(row.id === menuNoteId ? null : row.id)
        }
        onShowView={onShowView}
      />
    );

  const emptyState = isBlank(query) ? (
    <NoNotesState
      isCompact
      message="A saved note is one tap from your clipboard."
      action={{
        label: 'Write a note',
        variant: 'secondary',
        onPress: () => onShowView({type: CARD_TYPES.quickNote}),
      }}
    />
  ) : (
    <NoResultsState isCompact />
  );

  // Unlike FlashList, FlatList takes the height of its rows and lays out only
  // the first ones, so the card opens as quickly with any number of notes.
  return (
    <>
      {rows.length > 0 && (
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={row => (isDraft(row) ? `draft/${row.noteId}` : row.id)}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={isFull ? INITIAL_ROW_COUNT : FULL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          style={[
            tw`grow-0`,
            {maxHeight: MAX_LIST_HEIGHT},
            isFull && {height: MAX_LIST_HEIGHT},
          ]}
        />
      )}
      <StorageGate collections={[notes]} subject="your notes" isCompact>
        {rows.length === 0 && emptyState}
      </StorageGate>
    </>
  );
});
