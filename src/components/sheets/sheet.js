import {useEffect, useRef} from 'react';
import {Text, useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/theme_context';
import {useDoubleTapGuard} from '../controls/use_double_tap_guard';

const MAX_WIDTH = 600;
const MAX_HEIGHT_FRACTION = 0.8;

// Android cancels presses on a view that a native animation is moving
// (react-native#36504), so the spring ends when it first reaches its target,
// after about 210 ms.
const OPENING_SPRING = {
  stiffness: 400,
  damping: 32,
  overshootClamping: true,
};

/**
 * A bottom sheet that opens when mounted. Its content scrolls above an optional
 * footer. Both render functions receive closeAndRun, whose optional callback runs
 * after onClose, because a screen cannot show the keyboard while the sheet's
 * window has the focus.
 */
export function Sheet({title, message, renderContent, renderFooter, onClose}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const sheet = useRef(null);
  const pendingCallback = useRef(null);
  const backdropPressProps = useDoubleTapGuard(() => sheet.current.hide());

  useEffect(() => {
    sheet.current.show();
  }, []);

  function closeAndRun(callback) {
    pendingCallback.current = callback;
    sheet.current.hide();
  }

  function finishClosing() {
    const callback = pendingCallback.current;
    pendingCallback.current = null;
    onClose();
    callback?.();
  }

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      keyboardHandlerEnabled={false}
      defaultOverlayOpacity={0.5}
      backdropProps={{
        accessibilityRole: 'button',
        accessibilityLabel: 'Close',
        ...backdropPressProps,
      }}
      openAnimationConfig={OPENING_SPRING}
      onClose={finishClosing}
      indicatorStyle={tw`mb-2 mt-2.5 h-1 w-9 bg-outline opacity-60`}
      containerStyle={{
        ...tw`rounded-t-[28px] bg-surface`,
        width: Math.min(width, MAX_WIDTH),
      }}>
      <View
        style={{
          maxHeight: height * MAX_HEIGHT_FRACTION,
          paddingBottom: insets.bottom + 8,
        }}>
        <ScrollView style={tw`shrink grow-0`}>
          <View style={tw`gap-1 px-6 py-2`}>
            {title && (
              <Text
                role="heading"
                numberOfLines={2}
                style={tw`text-title font-medium text-text`}>
                {title}
              </Text>
            )}
            {message && (
              <Text
                numberOfLines={title ? undefined : 1}
                style={tw`text-label text-textMuted`}>
                {message}
              </Text>
            )}
          </View>
          {renderContent(closeAndRun)}
        </ScrollView>
        {renderFooter?.(closeAndRun)}
      </View>
    </ActionSheet>
  );
}
