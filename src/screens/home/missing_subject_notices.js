import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {getActionType} from '../../components/actions/action_types';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {getReassignRoutes} from '../../components/actions/targets';
import {useActionDescription} from '../../components/actions/use_action_description';
import {Notice} from '../../components/feedback/notice';
import {useStore} from '../../components/store_context';
import {GESTURES} from '../../stores/schemas/shortcuts';

const GestureNotice = observer(function GestureNotice({gesture}) {
  const action = useStore().shortcuts.gestureActions[gesture];
  const {missingLabel} = useActionDescription(action);
  const navigation = useNavigation();
  if (!missingLabel) {
    return null;
  }
  const {label} = GESTURE_TYPES[gesture];
  const {describeMissing, missingIcon} = getActionType(action);

  function openChooser() {
    for (const {name, params} of getReassignRoutes({gesture}, action)) {
      navigation.navigate(name, params);
    }
  }

  return (
    <Notice
      icon={missingIcon}
      tint="red"
      title={`${label} isn’t working`}
      message={describeMissing(action)}
      action={{
        label: 'Reassign',
        'aria-label': `Reassign ${label}`,
        onPress: openChooser,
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
