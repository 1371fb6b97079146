import {usePhone} from '../phone_context';
import {TimeText} from './time_text';

export function LockScreen() {
  const {unlockScreen} = usePhone();
  return (
    <section className="layer wallpaper lock-screen" aria-label="Lock screen">
      <time>
        <TimeText />
      </time>
      <button onClick={unlockScreen}>Unlock</button>
    </section>
  );
}
