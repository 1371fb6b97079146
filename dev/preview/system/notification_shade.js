import {usePhone} from '../phone_context';
import {Switch} from '../switch';

export function NotificationShade() {
  const {state, updateState} = usePhone();
  const isQuickSettings = state.shadePage === 'quick_settings';
  return (
    <section
      className="layer shade"
      aria-label={isQuickSettings ? 'Quick settings' : 'Notification shade'}>
      <Switch
        label="Flashlight"
        isOn={state.torch === 'on'}
        onChange={isOn => updateState({torch: isOn ? 'on' : 'off'})}
      />
      <Switch
        label="Airplane mode"
        isOn={state.isAirplaneMode}
        onChange={isAirplaneMode => updateState({isAirplaneMode})}
      />
      {isQuickSettings && (
        <Switch
          label="Dark theme"
          isOn={state.isDarkMode}
          onChange={isDarkMode => updateState({isDarkMode})}
        />
      )}
      {state.media && (
        <div className="media-row">
          {state.media.isPlaying ? 'Playing' : 'Paused'}: track{' '}
          {state.media.trackNumber}
        </div>
      )}
      <p>{isQuickSettings ? 'Quick settings' : 'No notifications'}</p>
      <button onClick={() => updateState({isShadeOpen: false})}>Close</button>
    </section>
  );
}
