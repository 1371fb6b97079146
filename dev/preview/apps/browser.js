import Globe from 'lucide-react-native/icons/globe';
import {usePhone} from '../phone_context';
import {AppPage} from './app_page';

export function Browser() {
  return (
    <AppPage title="Browser">
      <div className="app-summary">
        <Globe size={48} color="currentColor" />
        <p>{usePhone().state.intent?.url ?? 'New tab'}</p>
      </div>
    </AppPage>
  );
}
