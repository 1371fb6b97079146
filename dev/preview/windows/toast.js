import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {FIXED_COLORS, SCHEME_COLORS, TINTS} from '../../../src/theme/tokens';
import {usePhone} from '../phone_context';

const TOAST_DURATION_MS = 3000;

const TOAST_COLORS = {
  backgroundColor: FIXED_COLORS.toastSurface,
  borderColor: FIXED_COLORS.toastBorder,
  color: SCHEME_COLORS.dark.text,
};

const ICONS = {
  success: <Check size={18} color={TINTS.dark.green.icon} />,
  error: <CircleAlert size={18} color={SCHEME_COLORS.dark.error} />,
};

export function Toast({toast}) {
  const {updateState} = usePhone();
  useEffect(() => {
    const timer = setTimeout(
      () => updateState({toast: null}),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [updateState]);

  return (
    <div
      data-testid="toast"
      className="toast"
      style={TOAST_COLORS}
      role="status">
      {ICONS[toast.tone]}
      {toast.message}
    </div>
  );
}
