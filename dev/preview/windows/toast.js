import {useEffect} from 'react';
import {usePhone} from '../phone_context';

const TOAST_DURATION_MS = 3000;

export function Toast({toast}) {
  const {update} = usePhone();
  useEffect(() => {
    const timer = setTimeout(() => update({toast: null}), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [update]);

  return (
    <div data-testid="toast" className="toast" role="status">
      {toast.message}
    </div>
  );
}
