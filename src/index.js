import {AppRegistry} from 'react-native';
import {StoreContext} from './components/store_context';
import {CardRoot} from './overlays/CardRoot';
import {App} from './screens/App';
import {createStore, startStore} from './stores/startup';

/**
 * Starts the store on services and registers the two React roots that share it.
 * The two components provide the app's safe area and its navigation.
 */
export function registerApp(services, {InsetsProvider, NavigationContainer}) {
  const root = createStore(services);
  startStore(root, services);

  function AppRoot() {
    return (
      <StoreContext value={root}>
        <InsetsProvider>
          <App NavigationContainer={NavigationContainer} />
        </InsetsProvider>
      </StoreContext>
    );
  }

  function OverlayRoot() {
    return (
      <StoreContext value={root}>
        <CardRoot />
      </StoreContext>
    );
  }

  AppRegistry.registerComponent('Brim', () => AppRoot);
  AppRegistry.registerComponent('BrimCard', () => OverlayRoot);
}
