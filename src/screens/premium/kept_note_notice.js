import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react-lite';
import {Notice} from '../../components/feedback/notice';
import {NoteError} from '../../components/notes/note_error';
import {useNoteForm} from '../../components/notes/use_note_form';
import {useStore} from '../../components/store_context';
import {getPreview, truncateText} from '../../utils/text';

const PREVIEW_LENGTH = 60;

/** Offers to save the card's draft noteId, which the free limit held back. */
export const KeptNoteNotice = observer(function KeptNoteNotice({noteId}) {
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
