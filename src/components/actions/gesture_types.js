import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Target from 'lucide-react-native/icons/target';

export const GESTURE_TYPES = {
  tap: {label: 'Tap', icon: CircleDot},
  double_tap: {label: 'Double tap', icon: Target},
  long_press: {label: 'Long press', icon: CircleDashed},
  swipe_down: {label: 'Swipe down', icon: ArrowDown},
  swipe_left: {label: 'Swipe left', icon: ArrowLeft},
  swipe_right: {label: 'Swipe right', icon: ArrowRight},
};
