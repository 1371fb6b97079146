import {usePhone, useRenderInterval} from '../phone_context';

export function TimeText() {
  const {clock} = usePhone();
  useRenderInterval(1000);
  const date = new Date(clock.getWallTimeMs());
  return `${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}
