import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard, Text, View} from 'react-native';
import {Button} from '../components/controls/button';
import {ChecklistButton} from '../components/notes/checklist_button';
import {ClipPicker} from '../components/notes/clip_picker';
import {NoteChips} from '../components/notes/note_chips';
import {NoteStatus} from '../components/notes/note_error';
import {NoteInput} from '../components/notes/note_input';
import {SaveNoteButton} from '../components/notes/save_note_button';
import {useNoteEditing} from '../components/notes/use_note_editing';
import {useNoteForm} from '../components/notes/use_note_form';
import {useStore} from '../components/store_context';
import {SAVE_OUTCOMES} from '../stores/Notes';
import {useTheme} from '../theme/theme_context';
import {formatUsage} from '../utils/format';
import {isBlank} from '../utils/text';
import {CardHeader, CardHeaderButton} from './card_frame';
import {useCardSpace} from './use_card_space';

// From this width, a compact card has its chips beside the field.
const MIN_WIDTH_FOR_INLINE_CHIPS = 480;

function FormButtons({form, leadingButton, onCancel, isCompact}) {
  const {tw} = useTheme();
  const root = useStore();
  const {cards} = root;

  function cancelForm() {
    onCancel();
    cards.goBack();
  }

  return (
    <View
      style={tw.style(
        'flex-row flex-wrap items-center justify-end pl-1.5 pr-3.5',
        isCompact ? 'pb-2 pt-0.5' : 'pb-3.5 pt-2',
      )}>
      <View style={tw`mr-auto`}>{leadingButton}</View>
      {form.errorCode === SAVE_OUTCOMES.limitReached ? (
        <Button
          variant="quiet"
          label="Not now"
          onPress={() => cards.goBack()}
        />
      ) : (
        <Button variant="quiet" label="Cancel" onPress={cancelForm} />
      )}
      <SaveNoteButton
        form={form}
        onUpgrade={() => root.openScreens([{name: 'Premium'}])}
      />
    </View>
  );
}

/** Edits the draft of noteId in a card. Save and Cancel go one view back. */
export const NoteCardForm = observer(function NoteCardForm({
  noteId,
  title,
  width,
  maxHeight,
  hasChips = false,
  leadingButton,
  onCancel,
}) {
  const {colors, tw} = useTheme();
  const {cards, limits, notes, toasts} = useStore();
  // A compact card has no header, so that its buttons stay above the keyboard.
  const {fitsNotice, isShort: isCompact} = useCardSpace(maxHeight);
  const [isPickingClip, setIsPickingClip] = useState(false);
  const [view] = useState(cards.current);
  const form = useNoteForm({
    noteId,
    onSaved() {
      // The user can leave this view during the write.
      if (cards.current === view) {
        cards.goBack();
      }
      toasts.showSuccess('Note saved');
    },
  });
  const editing = useNoteEditing(form);

  const areChipsInline = isCompact && width >= MIN_WIDTH_FOR_INLINE_CHIPS;

  function toggleClipPicker() {
    if (isCompact && !isPickingClip) {
      Keyboard.dismiss();
    }
    setIsPickingClip(!isPickingClip);
  }

  const tools = (
    <View style={tw.style('flex-row', !isCompact && '-mr-3')}>
      <ChecklistButton text={form.text} onPress={editing.toggleChecklist} />
      <CardHeaderButton
        icon={ClipboardPaste}
        label="Insert a copy"
        aria-expanded={isPickingClip}
        color={isPickingClip ? colors.accentText : colors.textMuted}
        onPress={toggleClipPicker}
      />
    </View>
  );

  const chips = hasChips && isBlank(form.text) && !isPickingClip && (
    <NoteChips
      onRestore={editing.restoreCancelledDraft}
      style={areChipsInline && tw`max-w-[50%] self-start`}
    />
  );

  return (
    <>
      {!isCompact && (
        <CardHeader
          icon={NotebookPen}
          tint="amber"
          title={title}
          onBack={cards.hasPreviousView && (() => cards.goBack())}>
          {notes.isNearLimit && !notes.findRecord(noteId) && (
            <Text
              style={tw`-mx-2 text-caption text-textMuted`}
              maxFontSizeMultiplier={1.25}>
              {formatUsage(notes.count, limits.noteLimit, 'note')}
            </Text>
          )}
          {tools}
        </CardHeader>
      )}
      <View
        style={tw.style(
          'shrink flex-row pl-4.5',
          isCompact ? 'min-h-12 pr-1.5' : 'min-h-7 pr-4.5',
        )}>
        <View style={tw.style('flex-1 overflow-hidden', isCompact && 'pt-2.5')}>
          <NoteInput
            {...editing.inputProps}
            style={tw.style(
              'max-h-80 shrink',
              isCompact || isPickingClip ? 'min-h-7' : 'min-h-16',
            )}
          />
        </View>
        {areChipsInline && chips}
        {isCompact && tools}
      </View>
      {!areChipsInline && chips}
      {isPickingClip && (
        <ClipPicker
          onInsert={editing.insertText}
          style={tw`mx-3.5 mb-1 mt-3 shrink-10`}
        />
      )}
      <NoteStatus
        form={form}
        isCompact={!fitsNotice}
        style={fitsNotice ? tw`mx-3.5 mb-1 mt-3` : tw`mx-4.5`}
      />
      <FormButtons
        form={form}
        leadingButton={leadingButton}
        onCancel={onCancel}
        isCompact={isCompact}
      />
    </>
  );
});
