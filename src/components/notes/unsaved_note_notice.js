import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react-lite';
import {Notice} from '../feedback/notice';
import {NoteError} from './note_error';
import {useNoteForm} from './use_note_form';
import {useStore} from '../store_context';
import {getPreview, truncateText} from '../../utils/text';

const PREVIEW_LENGTH = 60;

/** Offers to save the card's draft noteId, whose save the free limit refused. */
export const UnsavedNoteNotice = observer(function UnsavedNoteNotice({noteId}) {
  const {toasts} = useStore();
  const form = useNoteForm({
    noteId,
    onSaved: () => toasts.showSuccess('Note saved'),
  });
  return (
    <>
      <Notice
        icon={NotebookPen}
        tint="amber"
        title="Unsaved quick note"
        message={truncateText(getPreview(form.text), PREVIEW_LENGTH)}
        action={{label: 'Save note', onPress: form.saveNote}}
      />
      <NoteError form={form} />
    </>
  );
});
