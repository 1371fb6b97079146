import '../fonts.css';
import './styles/page.css';
import './styles/system.css';
import './styles/apps.css';
import {createRoot} from 'react-dom/client';
import {createPhone} from '../fakes';
import {ControlPanel} from './controls/control_panel';
import {Device} from './device';
import {PhoneContext} from './phone_context';
import {loadPhoneOptions, savePhone} from './saved_phone';

// A test sets window.phoneOptions before the page loads.
const phone = createPhone(window.phoneOptions ?? loadPhoneOptions());
if (!window.phoneOptions) {
  window.addEventListener('pagehide', () => savePhone(phone));
}
window.phone = phone;

createRoot(document.getElementById('preview')).render(
  <PhoneContext value={phone}>
    <Device />
    <ControlPanel />
  </PhoneContext>,
);
