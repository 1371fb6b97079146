import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ErrorBoundary} from '../components/error_boundary';
import {EmptyState} from '../components/feedback/empty_state';
import {ToastHost} from '../components/feedback/toast_host';
import {useSystemScheme} from '../components/hooks/color_schemes';
import {Screen} from '../components/layout/screen';
import {useStore} from '../components/store_context';
import {TOAST_HOSTS} from '../stores/Toasts';
import {ThemeProvider, useTheme} from '../theme/theme_context';
import {FLOATING_BUTTON_SPACE} from '../theme/tokens';
import {Navigator} from './Navigator';
import {useKeyboardHeight} from './use_keyboard_height';

const TOAST_MARGIN = 16;

function renderErrorScreen(resetError) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tint="red"
        title="Something went wrong"
        message="Your notes and shortcuts are safe."
        action={{label: 'Back to Home', onPress: resetError}}
      />
    </Screen>
  );
}

const AppContent = observer(function AppContent({NavigationContainer}) {
  const {scheme, tw} = useTheme();
  const {isStarted} = useStore();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <GestureHandlerRootView
      style={[tw`flex-1 bg-background`, {paddingBottom: keyboardHeight}]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ErrorBoundary renderFallback={renderErrorScreen}>
        {isStarted && <Navigator NavigationContainer={NavigationContainer} />}
      </ErrorBoundary>
      <View
        style={[
          tw`pointer-events-box-none absolute inset-x-0`,
          {
            bottom:
              insets.bottom +
              (keyboardHeight || FLOATING_BUTTON_SPACE) +
              TOAST_MARGIN,
          },
        ]}>
        <ToastHost hostName={TOAST_HOSTS.app} />
      </View>
    </GestureHandlerRootView>
  );
});

export const App = observer(function App({NavigationContainer}) {
  const {settings} = useStore();
  return (
    <ThemeProvider scheme={useSystemScheme()} accentName={settings.accentName}>
      <AppContent NavigationContainer={NavigationContainer} />
    </ThemeProvider>
  );
});
