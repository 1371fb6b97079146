import {observer} from 'mobx-react-lite';
import {getActionType} from '../../components/actions/action_types';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {useActionDescription} from '../../components/actions/use_action_description';
import {useOpenTarget} from '../../components/actions/use_open_target';
import {Notice} from '../../components/feedback/notice';
import {useStore} from '../../components/store_context';
import {GESTURES} from '../../stores/schemas/shortcuts';

const GestureNotice = observer(function GestureNotice({gesture}) {
  const action = useStore().shortcuts.gestureActions[gesture];
  const {missingLabel} = useActionDescription(action);
  const openTarget = useOpenTarget();
  if (!missingLabel) {
    return null;
  }
  const {label} = GESTURE_TYPES[gesture];
  const {describeMissing, missingIcon} = getActionType(action);
  return (
    <Notice
      icon={missingIcon}
      tint="red"
      title={`${label} isn’t working`}
      message={describeMissing(action)}
      action={{
        label: 'Reassign',
        'aria-label': `Reassign ${label}`,
        onPress: () => openTarget({gesture}),
      }}
    />
  );
});

/** One notice for each gesture whose app or note is gone. */
export function MissingSubjectNotices() {
  return GESTURES.map(gesture => (
    <GestureNotice key={gesture} gesture={gesture} />
  ));
}
