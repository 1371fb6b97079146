import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {ClipActions, ClipText} from '../../components/clips/clip_details';
import {Sheet} from '../../components/sheets/sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';

/** Shows the whole text of the clip clipId, while the history has it. */
export const ClipSheet = observer(function ClipSheet({clipId, onClose}) {
  const {tw} = useTheme();
  const {clips} = useStore();
  const navigation = useNavigation();
  // The keyboard of a search would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  const clip = clips.findRecord(clipId);
  if (!clip) {
    return null;
  }

  async function saveAsNote() {
    const {noteId, isSaved} = await clips.saveAsNote(clipId);
    if (!isSaved) {
      navigation.navigate('NoteEditor', {noteId});
    }
  }

  return (
    <Sheet
      renderContent={() => <ClipText clip={clip} style={tw`-mt-2 px-5`} />}
      renderFooter={closeAndRun => (
        <ClipActions
          onCopy={() => closeAndRun(() => clips.copyClip(clipId))}
          onSaveAsNote={() => closeAndRun(saveAsNote)}
          onDelete={() => closeAndRun(() => clips.deleteClip(clipId))}
          style={tw`px-5 pt-4`}
        />
      )}
      onClose={onClose}
    />
  );
});
