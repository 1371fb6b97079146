import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {ACCESSIBILITY_STATUSES} from '../../stores/System';
import {useTheme} from '../../theme/theme_context';

function describeMissingPermission({accessibilityStatus, permissions}) {
  if (accessibilityStatus === ACCESSIBILITY_STATUSES.stopped) {
    return 'Android stopped Brim. Turn it off and on in Accessibility.';
  }
  if (accessibilityStatus === ACCESSIBILITY_STATUSES.granted) {
    return 'Allow Brim to display over other apps. Choose Brim in the list.';
  }
  return permissions.canDrawOverlays
    ? 'Turn on Brim in Accessibility to use the notch.'
    : 'Brim needs Accessibility and Display over other apps.';
}

export const PermissionBanner = observer(function PermissionBanner() {
  const {colors, tw} = useTheme();
  const {system} = useStore();
  const navigation = useNavigation();
  if (system.hasAllPermissions) {
    return null;
  }

  function fixPermission() {
    if (system.accessibilityStatus === ACCESSIBILITY_STATUSES.granted) {
      system.openOverlaySettings();
    } else {
      navigation.navigate('Accessibility');
    }
  }

  return (
    <View aria-live="polite" style={tw`rounded-[20px] bg-danger p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <TriangleAlert size={22} color={colors.onDanger} />
        <View style={tw`flex-1`}>
          <Text style={tw`text-row font-medium text-onDanger`}>
            Gestures are off
          </Text>
          <Text style={tw`text-secondary text-onDanger`}>
            {describeMissingPermission(system)}
          </Text>
        </View>
        <Button
          variant="onDanger"
          label="Fix"
          onPress={fixPermission}
          style={tw`px-4`}
        />
      </View>
      {system.accessibilityStatus === ACCESSIBILITY_STATUSES.stopped && (
        <Touchable
          onPress={() =>
            navigation.navigate('HelpAnswer', {topic: 'stopped_service'})
          }
          style={tw`-mb-3 ml-5.5 min-h-12 justify-center self-start rounded-3xl px-3`}>
          <Text style={tw`text-label font-medium text-onDanger underline`}>
            Keep it from happening
          </Text>
        </Touchable>
      )}
    </View>
  );
});
