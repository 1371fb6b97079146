import {AppRegistry} from 'react-native';
import {StoreContext} from './components/store_context';
import {CardRoot} from './overlays/CardRoot';
import {App} from './screens/App';
import {createStore, startStore} from './stores/startup';

/**
 * Starts the store on services and registers the two React roots that share it.
 * InsetsProvider is the component that provides the app's safe area.
 */
export function registerApp(services, InsetsProvider) {
  const root = createStore(services);
  startStore(root, services);

  function AppRoot() {
    return (
      <StoreContext value={root}>
        <InsetsProvider>
          <App />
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
