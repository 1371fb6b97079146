import {PACKAGES} from '../../fakes';
import {usePhone} from '../phone_context';
import {AppPage} from './app_page';
import {Browser} from './browser';
import {Calculator} from './calculator';
import {ContactView, Dialer, Messages} from './contact_apps';
import {Launcher} from './launcher';
import {Recents} from './recents';
import {Settings} from './settings';
import {TextPad} from './text_pad';

function Splash() {
  return <div className="layer splash" />;
}

function SampleApp() {
  const {apps, foregroundApp} = usePhone().state;
  const app = apps.find(({packageName}) => packageName === foregroundApp);
  return (
    <AppPage title={app?.label ?? foregroundApp}>
      <div className="app-summary">
        {app && <img src={app.iconUri} alt="" />}
        <p>A sample app. Brim’s gestures work here too.</p>
      </div>
    </AppPage>
  );
}

const APP_COMPONENTS = {
  [PACKAGES.brim]: Splash,
  [PACKAGES.launcher]: Launcher,
  [PACKAGES.recents]: Recents,
  [PACKAGES.browser]: Browser,
  [PACKAGES.settings]: Settings,
  [PACKAGES.calculator]: Calculator,
  [PACKAGES.textPad]: TextPad,
  [PACKAGES.dialer]: Dialer,
  [PACKAGES.messages]: Messages,
  [PACKAGES.contacts]: ContactView,
};

export function ForegroundApp() {
  const App = APP_COMPONENTS[usePhone().state.foregroundApp] ?? SampleApp;
  return <App />;
}
