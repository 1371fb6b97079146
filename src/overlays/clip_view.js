import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import {ClipActions, ClipText} from '../components/clips/clip_details';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {useTheme} from '../theme/theme_context';
import {CardHeader, SwipeUpArea} from './card_frame';

const MAX_TEXT_HEIGHT = 360;

/** The view of the Clipboard card that shows the whole text of clip. */
export const ClipView = observer(function ClipView({clip}) {
  const {tw} = useTheme();
  const {cards, clips} = useStore();

  async function saveAsNote() {
    cards.goBack();
    const {noteId, isSaved} = await clips.saveAsNote(clip.id);
    if (!isSaved) {
      cards.showView({type: CARD_TYPES.noteEditor, noteId});
    }
  }

  function deleteClip() {
    cards.goBack();
    clips.deleteClip(clip.id);
  }

  return (
    <>
      <CardHeader title="Clipboard" onBack={cards.goBack} />
      <ScrollView style={[tw`grow-0`, {maxHeight: MAX_TEXT_HEIGHT}]}>
        <ClipText clip={clip} style={tw`px-4`} />
      </ScrollView>
      <SwipeUpArea>
        <ClipActions
          onCopy={() => cards.closeCardAndRun(() => clips.copyClip(clip.id))}
          onSaveAsNote={saveAsNote}
          onDelete={deleteClip}
          style={tw`px-4 pt-4`}
        />
      </SwipeUpArea>
    </>
  );
});
