import {usePhone} from '../phone_context';
import {TimeText} from './time_text';

export function LockScreen() {
  const {unlock} = usePhone();
  return (
    <section className="layer wallpaper lock-screen" aria-label="Lock screen">
      <time>
        <TimeText />
      </time>
      <button onClick={unlock}>Unlock</button>
    </section>
  );
}
