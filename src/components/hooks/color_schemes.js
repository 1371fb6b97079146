import {useColorScheme} from 'react-native';
import {useStore} from '../store_context';

export function useSystemScheme() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the scheme that the Panel theme setting gives to cards. */
export function useCardScheme() {
  const {theme} = useStore().settings.record;
  const systemScheme = useSystemScheme();
  return theme === 'system' ? systemScheme : theme;
}
