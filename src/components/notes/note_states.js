import FileX from 'lucide-react-native/icons/file-x';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {EmptyState} from '../feedback/empty_state';

export function NoNotesState(props) {
  return (
    <EmptyState
      icon={NotebookPen}
      tint="amber"
      title="No notes yet"
      {...props}
    />
  );
}

export function DeletedNoteState({onShowNotes, isCompact}) {
  return (
    <EmptyState
      icon={FileX}
      tint="neutral"
      title="This note was deleted"
      message="It’s no longer in your notes."
      action={{label: 'Show notes', variant: 'secondary', onPress: onShowNotes}}
      isCompact={isCompact}
    />
  );
}
