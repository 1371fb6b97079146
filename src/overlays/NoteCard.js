import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {StorageGate} from '../components/feedback/storage_gate';
import {NoteButtons} from '../components/notes/note_buttons';
import {NoteReader} from '../components/notes/note_reader';
import {DeletedNoteState} from '../components/notes/note_states';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {useTheme} from '../theme/theme_context';
import {hasLabel, isCheckbox, parseLines} from '../utils/checklist';
import {CardHeader, SwipeUpArea} from './card_frame';
import {useCardSpace} from './use_card_space';

// The part of the header that its buttons take, and a character at font scale 1.
const HEADER_BUTTONS_WIDTH = 200;
const CHARACTER_WIDTH = 9;

/** Returns the first line if the header can show it whole and more lines follow. */
function getHeaderTitle([firstLine, ...otherLines], width, fontScale) {
  const title = firstLine.label.trim();
  const fitsHeader =
    hasLabel(firstLine) &&
    !isCheckbox(firstLine) &&
    title.length * CHARACTER_WIDTH * fontScale <= width - HEADER_BUTTONS_WIDTH;
  return fitsHeader && otherLines.some(hasLabel) ? title : null;
}

/** title is the first line of the note, or null if the text shows that line. */
function NoteHeader({title = null, children}) {
  const {cards} = useStore();
  return (
    <CardHeader
      icon={NotebookPen}
      tint="amber"
      title={title ?? 'Note'}
      titleLineCount={2}
      isTitleSelectable={title !== null}
      onBack={cards.hasPreviousView && (() => cards.goBack())}>
      {children}
    </CardHeader>
  );
}

function OpenedNote({note, isAdding, width, maxHeight}) {
  const {tw} = useTheme();
  const {cards, notes} = useStore();
  const {fitsHeader, fitsNotice, fontScale, isShort} = useCardSpace(maxHeight);
  const lines = parseLines(note.text);
  const headerTitle = fitsHeader
    ? getHeaderTitle(lines, width, fontScale)
    : null;
  const editNote = () =>
    cards.showView({type: CARD_TYPES.noteEditor, noteId: note.id});
  return (
    <>
      {fitsHeader && (
        <NoteHeader title={headerTitle}>
          <NoteButtons
            note={note}
            onCopy={() => cards.closeCardAndRun(() => notes.copyNote(note.id))}
            onEdit={editNote}
            style={tw`-ml-2 -mr-3`}
          />
        </NoteHeader>
      )}
      <NoteReader
        note={note}
        lines={lines}
        isTitleInHeader={headerTitle !== null}
        onEdit={editNote}
        listStyle={tw.style('max-h-102 grow-0', !fitsHeader && 'mt-2')}
        fieldProps={{
          autoFocus: isAdding,
          isCompact: !fitsNotice,
          style: tw`mx-3.5 mt-2`,
        }}
      />
      {isShort ? <View style={tw`h-2`} /> : <SwipeUpArea />}
    </>
  );
}

export const NoteCard = observer(function NoteCard({
  card: {noteId, isAdding},
  width,
  maxHeight,
}) {
  const {cards, notes} = useStore();
  const note = notes.findRecord(noteId);
  if (note) {
    return (
      <OpenedNote
        note={note}
        isAdding={isAdding}
        width={width}
        maxHeight={maxHeight}
      />
    );
  }
  return (
    <>
      <NoteHeader />
      <StorageGate collections={[notes]} subject="your notes" isCompact>
        <DeletedNoteState
          isCompact
          onShowNotes={() => cards.openCard({type: CARD_TYPES.notes})}
        />
      </StorageGate>
      <SwipeUpArea />
    </>
  );
});
