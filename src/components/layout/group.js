import {Children} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

/**
 * One row of a card of rows. Virtualized lists use it without Group. The divider
 * adds no height, because FlashList keeps the height of a row whose index changes.
 */
export function GroupItem({index, count, children}) {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden bg-surface',
        index === 0 && 'rounded-t-[20px]',
        index === count - 1 && 'rounded-b-[20px]',
      )}>
      {children}
      {index > 0 && (
        <View style={tw`absolute inset-x-0 top-0 h-px bg-border`} />
      )}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function Group({children}) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}
