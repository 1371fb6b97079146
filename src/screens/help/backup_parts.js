import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Pointer from 'lucide-react-native/icons/pointer';
import {IconTile} from '../../components/icons/icon_tile';
import {formatCount} from '../../utils/format';

const PARTS = {
  notes: {icon: NotebookPen, tint: 'amber', noun: 'note'},
  gestures: {icon: Pointer, tint: 'orange', noun: 'gesture'},
  panel: {icon: LayoutGrid, tint: 'violet', noun: 'panel shortcut'},
  appearance: {icon: Palette, tint: 'pink'},
};

function formatPartTitle(noun, count) {
  if (!noun) {
    return 'Appearance';
  }
  return count === 0 ? `No ${noun}s` : formatCount(count, noun);
}

/** Returns the leading and title props of the Row for one part of a backup. */
export function getPartRowProps(part, count) {
  const {icon, tint, noun} = PARTS[part];
  return {
    leading: <IconTile icon={icon} tint={tint} />,
    title: formatPartTitle(noun, count),
  };
}
