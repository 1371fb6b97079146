import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {AccessibilityInfo, Animated, Text} from 'react-native';
import {ThemeProvider, useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {useAnimatedNumber} from '../hooks/use_animated_number';
import {interpolateRange} from '../motion';
import {useStore} from '../store_context';

const DURATIONS_MS = {success: 2000, error: 4000, neutral: 6000};

function Toast({toast, onUndo, onTimeout}) {
  const {colors, tints, tw} = useTheme();
  const progress = useAnimatedNumber(1, 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onTimeout, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, onTimeout]);

  return (
    <Animated.View
      role="alert"
      style={[
        tw`mx-4 min-h-11 max-w-[480px] flex-row items-center gap-2.5 self-center rounded-3xl border border-surfaceRaised bg-surfaceMuted px-4.5`,
        {
          boxShadow: `0 6px 16px ${colors.shadow}`,
          opacity: progress,
          transform: [{translateY: interpolateRange(progress, 12, 0)}],
        },
        !toast.undo && tw`pointer-events-none`,
      ]}>
      {toast.tone === 'success' && <Check size={18} color={tints.green.icon} />}
      {toast.tone === 'error' && <CircleAlert size={18} color={colors.error} />}
      <Text style={tw`shrink py-2.5 text-[14px] leading-5 text-text`}>
        {toast.message}
      </Text>
      {toast.undo && (
        <Button
          variant="link"
          label="Undo"
          onPress={onUndo}
          style={tw`-mr-3`}
        />
      )}
    </Animated.View>
  );
}

/** Draws the current toast when the root called hostName is the one in front. */
export const ToastHost = observer(function ToastHost({hostName}) {
  const {toasts} = useStore();
  if (!toasts.current || toasts.hostName !== hostName) {
    return null;
  }
  return (
    <ThemeProvider scheme="dark">
      <Toast
        toast={toasts.current}
        onUndo={toasts.runUndo}
        onTimeout={toasts.dismissToast}
      />
    </ThemeProvider>
  );
});
