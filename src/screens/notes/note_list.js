import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard, Text} from 'react-native';
import {NoteCell} from '../../components/cells/note_cell';
import {SearchField} from '../../components/controls/search_field';
import {getAccessibilityActionProps} from '../../components/controls/accessibility_actions';
import {NoResultsState} from '../../components/feedback/empty_state';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {useNowMs} from '../../components/hooks/use_now_ms';
import {useContentPadding} from '../../components/layout/screen';
import {SectionHeader} from '../../components/layout/section_header';
import {SectionedList} from '../../components/lists/sectioned_list';
import {OptionsSheet} from '../../components/sheets/options_sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatTimestamp} from '../../utils/format';
import {getTitleAndBody} from '../../utils/text';
import {DraftCells} from './draft_cells';

const FLOATING_BUTTON_SPACE = 72;
// Shorter than the default, since the sheet library adds 300 ms on Android.
const MENU_PRESS_DURATION_MS = 350;

/** onEdit receives {noteId}. */
export const NoteList = observer(function NoteList({onEdit}) {
  const {tw} = useTheme();
  const {notes} = useStore();
  const nowMs = useNowMs(useIsScreenInView());
  const contentPadding = useContentPadding(FLOATING_BUTTON_SPACE);
  const [query, setQuery] = useState('');
  const [menuNote, setMenuNote] = useState(null);
  const {pinned, recent} = notes.searchRecords(query);
  const isSearching = query.trim() !== '';

  const getMenuOptions = ({id, pinned: isPinned}) => [
    {
      label: 'Edit',
      icon: Pencil,
      onSelect: () => onEdit({noteId: id}),
    },
    {
      label: isPinned ? 'Unpin' : 'Pin',
      icon: isPinned ? PinOff : Pin,
      onSelect: () => notes.togglePin(id),
    },
    {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onSelect: () => notes.deleteNote(id),
    },
  ];

  function openMenu(note) {
    Keyboard.dismiss();
    setMenuNote(note);
  }

  const renderNote = note => (
    <NoteCell
      text={note.text}
      footnote={formatTimestamp(note.createdAt, nowMs)}
      isPinned={note.pinned}
      accessibilityHint="Copies this note"
      onPress={() => notes.copyNote(note.id)}
      delayLongPress={MENU_PRESS_DURATION_MS}
      onLongPress={() => openMenu(note)}
      {...getAccessibilityActionProps(
        getMenuOptions(note).map(({label, onSelect}) => ({
          name: label,
          label,
          onAction: onSelect,
        })),
      )}
    />
  );

  return (
    <>
      <SearchField
        label="Search notes"
        query={query}
        onChangeQuery={setQuery}
        onFocus={() => notes.prepareSearch()}
        style={tw`mx-4 mb-1`}
      />
      {isSearching && pinned.length + recent.length === 0 ? (
        <NoResultsState />
      ) : (
        <SectionedList
          query={query}
          sections={[
            {title: 'Pinned', records: pinned},
            {title: 'Recent', records: recent},
          ]}
          renderTitle={title => <SectionHeader title={title} />}
          renderRecord={renderNote}
          ListHeaderComponent={
            isSearching ? null : <DraftCells onEdit={onEdit} />
          }
          ListFooterComponent={
            notes.count > 0 ? (
              <Text style={tw`py-2 text-center text-secondary text-textMuted`}>
                Tap to copy. Hold to edit, pin or delete.
              </Text>
            ) : null
          }
          contentContainerStyle={contentPadding}
        />
      )}
      {menuNote && (
        <OptionsSheet
          message={getTitleAndBody(menuNote.text).title}
          options={getMenuOptions(menuNote)}
          onClose={() => setMenuNote(null)}
        />
      )}
    </>
  );
});
