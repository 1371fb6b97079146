import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  useSyncExternalStore,
} from 'react';

export const PhoneContext = createContext(null);

/** Returns the phone, and renders again when its state changes. */
export function usePhone() {
  const phone = useContext(PhoneContext);
  useSyncExternalStore(phone.addStateListener, () => phone.state);
  return phone;
}

export function useRenderInterval(intervalMs) {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
