import {NavigationContainer} from '@react-navigation/native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {registerApp} from './src';
import {createAndroidServices} from './src/platform';

registerApp(createAndroidServices(), {
  InsetsProvider: SafeAreaProvider,
  NavigationContainer,
});
