import {usePhone} from '../phone_context';
import {Switch} from '../switch';

export function NotificationShade() {
  const {state, update} = usePhone();
  return (
    <section className="layer shade" aria-label="Notification shade">
      <Switch
        label="Flashlight"
        isOn={state.torch === 'on'}
        onChange={isOn => update({torch: isOn ? 'on' : 'off'})}
      />
      <Switch
        label="Airplane mode"
        isOn={state.isAirplaneMode}
        onChange={isAirplaneMode => update({isAirplaneMode})}
      />
      <p>No notifications</p>
      <button onClick={() => update({isShadeOpen: false})}>Close</button>
    </section>
  );
}
