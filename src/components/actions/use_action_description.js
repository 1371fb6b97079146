import {useAppInfo} from '../hooks/use_app_info';
import {useStore} from '../store_context';
import {describeAction, getActionType} from './action_types';

/**
 * Returns describeAction's result with missingLabel, which is null unless the
 * action's app or note is known to be gone. Call it from an observer.
 */
export function useActionDescription(action) {
  const {notes, shortcuts} = useStore();
  useAppInfo(action?.packageName);
  const note = action?.type === 'note' ? notes.findRecord(action.noteId) : null;
  return {
    ...describeAction(action, note),
    missingLabel: shortcuts.isSubjectMissing(action)
      ? getActionType(action).missingLabel
      : null,
  };
}
