import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Text, View} from 'react-native';
import {TOAST_TONES} from '../../stores/Toasts';
import {ThemeProvider, useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {useAnimatedNumber} from '../hooks/use_animated_number';
import {interpolateRange} from '../motion';
import {useStore} from '../store_context';

const MESSAGE_DURATIONS_MS = {
  [TOAST_TONES.success]: 2000,
  [TOAST_TONES.error]: 4000,
  [TOAST_TONES.info]: 6000,
};
const UNDO_DURATION_MS = 6000;

/** One line of the toast. A new value of source restarts its timeout. */
function ToastLine({
  source,
  message,
  durationMs,
  onTimeout,
  icon,
  style,
  children,
}) {
  const {tw} = useTheme();
  const [recommendedMs, setRecommendedMs] = useState(0);
  const timeoutMs = Math.max(durationMs, recommendedMs);

  // Android's "Time to take action" setting can ask for a longer timeout.
  useEffect(() => {
    AccessibilityInfo.getRecommendedTimeoutMillis(durationMs).then(
      setRecommendedMs,
    );
  }, [durationMs]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [source, message]);

  useEffect(() => {
    const timer = setTimeout(onTimeout, timeoutMs);
    return () => clearTimeout(timer);
  }, [source, timeoutMs, onTimeout]);

  return (
    <View style={[tw`min-h-11 flex-row items-center gap-2.5`, style]}>
      {icon}
      <Text style={tw`shrink grow py-2.5 text-label text-text`}>{message}</Text>
      {children}
    </View>
  );
}

const Toast = observer(function Toast() {
  const {colors, tints, tw} = useTheme();
  const {toasts} = useStore();
  const {current, undoableChanges, undoMessage} = toasts;
  const progress = useAnimatedNumber(1, 0);
  const icons = {
    [TOAST_TONES.success]: <Check size={18} color={tints.green.icon} />,
    [TOAST_TONES.error]: <CircleAlert size={18} color={colors.error} />,
  };
  return (
    <Animated.View
      role="alert"
      style={[
        tw`mx-4 max-w-[480px] self-center rounded-3xl border border-toastBorder bg-toastSurface px-4.5`,
        {
          boxShadow: `0 6px 16px ${colors.shadow}`,
          opacity: progress,
          transform: [{translateY: interpolateRange(progress, 12, 0)}],
        },
        !undoMessage && tw`pointer-events-none`,
      ]}>
      {current && (
        <ToastLine
          source={current}
          message={current.message}
          durationMs={MESSAGE_DURATIONS_MS[current.tone]}
          onTimeout={toasts.dismissMessage}
          icon={icons[current.tone]}
        />
      )}
      {undoMessage && (
        <ToastLine
          source={undoableChanges}
          message={undoMessage}
          durationMs={UNDO_DURATION_MS}
          onTimeout={toasts.dismissUndo}
          style={current && tw`border-t border-toastBorder`}>
          <Button
            variant="link"
            label="Undo"
            onPress={() => toasts.runUndo()}
            style={tw`-mr-3`}
          />
        </ToastLine>
      )}
    </Animated.View>
  );
});

/** Draws the toast when the root called hostName is the one in front. */
export const ToastHost = observer(function ToastHost({hostName}) {
  const {toasts} = useStore();
  if (!toasts.isShown || toasts.hostName !== hostName) {
    return null;
  }
  return (
    <ThemeProvider scheme="dark">
      <Toast />
    </ThemeProvider>
  );
});
