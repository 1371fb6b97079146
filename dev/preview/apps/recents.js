import {usePhone} from '../phone_context';
import {AppPage} from './app_page';
import {BRIM_APP} from './launcher';

export function Recents() {
  const {state, openApp} = usePhone();
  const recentApps = state.backStack
    .flatMap(entry =>
      [...state.apps, BRIM_APP].filter(
        app => app.packageName === entry.foregroundApp,
      ),
    )
    .reverse();
  return (
    <AppPage title="Recent apps">
      {recentApps.map(({packageName, label, iconUri}) => (
        <button
          key={packageName}
          className="recent-app"
          onClick={() => openApp(packageName)}>
          <img src={iconUri} alt="" />
          {label}
        </button>
      ))}
      {recentApps.length === 0 && <p className="app-summary">No recent apps</p>}
    </AppPage>
  );
}
