import {usePhone} from '../phone_context';
import {Switch} from '../switch';

export function NotificationShade() {
  const {state, update} = usePhone();
  const isQuickSettings = state.shadePage === 'quick_settings';
  return (
    <section
      className="layer shade"
      aria-label={isQuickSettings ? 'Quick settings' : 'Notification shade'}>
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
      {isQuickSettings && (
        <Switch
          label="Dark theme"
          isOn={state.isDarkMode}
          onChange={isDarkMode => update({isDarkMode})}
        />
      )}
      {state.media && (
        <div className="media-row">
          {state.media.isPlaying ? 'Playing' : 'Paused'}: track{' '}
          {state.media.trackNumber}
        </div>
      )}
      <p>{isQuickSettings ? 'Quick settings' : 'No notifications'}</p>
      <button onClick={() => update({isShadeOpen: false})}>Close</button>
    </section>
  );
}
