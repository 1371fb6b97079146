import {usePhone} from '../phone_context';
import {Switch} from '../switch';
import {AppPage} from './app_page';

const PAGES = {
  accessibility: {
    title: 'Accessibility',
    label: 'Use Brim',
    field: 'isAccessibilityEnabled',
    setValue: (phone, isOn) =>
      phone.updateState({
        isAccessibilityEnabled: isOn,
        isServiceCrashed: false,
      }),
  },
  overlay: {
    title: 'Display over other apps',
    label: 'Allow display over other apps',
    field: 'canDrawOverlays',
    setValue: (phone, isOn) => phone.updateState({canDrawOverlays: isOn}),
  },
  battery: {
    title: 'Battery optimization',
    label: 'Optimize Brim',
    field: 'isBatteryOptimized',
    setValue: (phone, isOn) => phone.updateState({isBatteryOptimized: isOn}),
  },
  app: {
    title: 'App info',
    label: 'Allow contacts',
    field: 'canReadContacts',
    setValue: (phone, isOn) =>
      isOn
        ? phone.updateState({canReadContacts: true})
        : phone.revokeContactsPermission(),
  },
};

/** Shows the page that the intent names, or every switch without an intent. */
export function Settings() {
  const phone = usePhone();
  const page = PAGES[phone.state.intent?.page];
  return (
    <AppPage title={page?.title ?? 'Settings'}>
      {(page ? [page] : Object.values(PAGES)).map(
        ({label, field, setValue}) => (
          <Switch
            key={field}
            label={label}
            isOn={phone.state[field]}
            onChange={isOn => setValue(phone, isOn)}
          />
        ),
      )}
      <div className="button-row">
        <button onClick={phone.leaveApp}>Back</button>
      </div>
    </AppPage>
  );
}
