import {
  DefaultTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useStore} from '../components/store_context';
import {useTheme} from '../theme/theme_context';
import {AppearanceScreen} from './appearance/Appearance';
import {ClipboardScreen} from './clipboard/Clipboard';
import {ActionPickerScreen} from './gestures/ActionPicker';
import {AppChooserScreen} from './gestures/AppChooser';
import {ContactChooserScreen} from './gestures/ContactChooser';
import {GesturesScreen} from './gestures/Gestures';
import {HelpScreen} from './help/Help';
import {HelpAnswerScreen} from './help/HelpAnswer';
import {PrivacyScreen} from './help/Privacy';
import {RestoreBackupScreen} from './help/RestoreBackup';
import {SaveBackupScreen} from './help/SaveBackup';
import {HomeScreen} from './home/Home';
import {NoteScreen} from './notes/Note';
import {NoteChooserScreen} from './notes/NoteChooser';
import {NoteEditorScreen} from './notes/NoteEditor';
import {NotesScreen} from './notes/Notes';
import {AccessibilityScreen} from './onboarding/Accessibility';
import {buildOnboardingState, OnboardingScreen} from './onboarding/Onboarding';
import {PanelScreen} from './panel/Panel';
import {PremiumScreen} from './premium/Premium';
import {StopwatchScreen} from './stopwatch/Stopwatch';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Home: HomeScreen,
  Onboarding: OnboardingScreen,
  Accessibility: AccessibilityScreen,
  Gestures: GesturesScreen,
  ActionPicker: ActionPickerScreen,
  AppChooser: AppChooserScreen,
  ContactChooser: ContactChooserScreen,
  Panel: PanelScreen,
  Notes: NotesScreen,
  Note: NoteScreen,
  NoteEditor: NoteEditorScreen,
  NoteChooser: NoteChooserScreen,
  Clipboard: ClipboardScreen,
  Stopwatch: StopwatchScreen,
  Appearance: AppearanceScreen,
  Premium: PremiumScreen,
  Help: HelpScreen,
  HelpAnswer: HelpAnswerScreen,
  Privacy: PrivacyScreen,
  SaveBackup: SaveBackupScreen,
  RestoreBackup: RestoreBackupScreen,
};

export const Navigator = observer(function Navigator({NavigationContainer}) {
  const {colors, scheme} = useTheme();
  const root = useStore();
  const {requestedRoutes, settings} = root;
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && requestedRoutes) {
      const routes = [{name: 'Home'}, ...requestedRoutes];
      navigationRef.reset({index: routes.length - 1, routes});
      root.clearRequestedRoutes();
    }
  }, [isReady, navigationRef, requestedRoutes, root]);

  const needsOnboarding = settings.isReady && !settings.record.onboardingDone;
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={
        needsOnboarding
          ? buildOnboardingState(settings.record.onboardingStepIndex)
          : undefined
      }
      theme={theme}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
