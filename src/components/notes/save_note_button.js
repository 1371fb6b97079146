import {SAVE_OUTCOMES} from '../../stores/Notes';
import {Button} from '../controls/button';

/** Saves a useNoteForm form, or offers Premium once the limit has blocked that. */
export function SaveNoteButton({form, onUpgrade}) {
  return form.errorCode === SAVE_OUTCOMES.limitReached ? (
    <Button label="Upgrade" onPress={onUpgrade} />
  ) : (
    <Button label="Save" isDisabled={!form.canSave} onPress={form.saveNote} />
  );
}
