import {useWindowDimensions, View} from 'react-native';
import {MAX_SCREEN_WIDTH} from '../../components/layout/screen';
import {useTheme} from '../../theme/theme_context';
import {clampNumber} from '../../utils/math';

const MAX_COLUMN_COUNT = 3;
// The window width in dp that one column needs at a font scale of 1, with its
// share of the gaps, for the longest word of a label: "notifications".
const MIN_COLUMN_WIDTH = 104;

export function getColumnCount({width, fontScale}) {
  const gridWidth = Math.min(width, MAX_SCREEN_WIDTH);
  const count = Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale));
  return clampNumber(count, 1, MAX_COLUMN_COUNT);
}

/** Rows of equally wide tiles, with fewer columns at large font sizes. */
export function ActionGrid({types, renderTile}) {
  const {tw} = useTheme();
  const columnCount = getColumnCount(useWindowDimensions());
  const rowCount = Math.ceil(types.length / columnCount);

  function renderCell(index) {
    return (
      <View key={index} style={tw`flex-1 flex-row`}>
        {index < types.length && renderTile(types[index])}
      </View>
    );
  }

  return (
    <View style={tw`gap-2`}>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View key={rowIndex} style={tw`flex-row gap-2`}>
          {Array.from({length: columnCount}, (__, columnIndex) =>
            renderCell(rowIndex * columnCount + columnIndex),
          )}
        </View>
      ))}
    </View>
  );
}
