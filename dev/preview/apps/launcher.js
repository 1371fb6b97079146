import {PACKAGES} from '../../fakes';
import brimIconUri from '../brim_icon.svg';
import {usePhone} from '../phone_context';

const MAX_SAMPLE_ICON_COUNT = 11;

export const BRIM_APP = {
  packageName: PACKAGES.brim,
  label: 'Brim',
  iconUri: brimIconUri,
};

export function Launcher() {
  const {state, openApp} = usePhone();
  const apps = [...state.apps.slice(0, MAX_SAMPLE_ICON_COUNT), BRIM_APP];
  return (
    <section className="layer wallpaper launcher" aria-label="Launcher">
      {apps.map(({packageName, label, iconUri}) => (
        <button key={packageName} onClick={() => openApp(packageName)}>
          <img src={iconUri} alt="" />
          {label}
        </button>
      ))}
    </section>
  );
}
