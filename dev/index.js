// Entry point of the app's process, which is an iframe of the simulated phone.
import {BROWSER_DOCUMENT_PICKER} from './process/document_picker';
import './process/process.css';
import {registerApp} from '../src';
import {createLimitsFetcher} from '../src/api/LimitsApi';
import {createFakeServices} from './fakes';
import {createInsetsProvider} from './process/insets_provider';
import {createNavigationContainer} from './process/navigation_container';
import {attachWindows} from './process/windows';

const {phone} = globalThis.parent;
const fetchFromServer = createLimitsFetcher({
  baseUrl: globalThis.location.origin,
  allowsHttp: true,
});

async function fetchLimits() {
  if (phone.state.isAirplaneMode) {
    throw new Error('The network is unreachable in airplane mode.');
  }
  return fetchFromServer();
}

registerApp(
  {
    ...createFakeServices(phone, {documentPicker: BROWSER_DOCUMENT_PICKER}),
    fetchLimits,
  },
  {
    InsetsProvider: createInsetsProvider(phone),
    NavigationContainer: createNavigationContainer(phone),
  },
);
attachWindows(phone);
