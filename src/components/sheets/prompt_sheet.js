import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {Sheet} from './sheet';

/** A Sheet that asks one question. onConfirm runs once it has closed. */
export function PromptSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...props
}) {
  const {tw} = useTheme();
  const renderContent = closeAndRun => (
    <View style={tw`gap-1 px-6 pt-3`}>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => closeAndRun(onConfirm)}
      />
      <Button
        variant="quiet"
        label={cancelLabel}
        onPress={() => closeAndRun()}
      />
    </View>
  );
  return <Sheet renderContent={renderContent} {...props} />;
}
