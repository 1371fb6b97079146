import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {formatDuration} from '../../utils/format';
import {LAP_RANKS} from '../../utils/laps';
import {Badge} from '../feedback/badge';

const RANK_BADGES = {
  [LAP_RANKS.fastest]: {label: 'Fastest', tint: 'green'},
  [LAP_RANKS.slowest]: {label: 'Slowest', tint: 'orange'},
};

export function LapCell({lap}) {
  const {tw} = useTheme();
  const split = formatDuration(lap.splitMs);
  const total = formatDuration(lap.totalMs);
  return (
    <View
      accessible
      style={tw`min-h-16 flex-row flex-wrap content-center items-center gap-x-2.5 px-4 py-2`}>
      <View style={tw`flex-row flex-wrap shrink items-center gap-x-2.5`}>
        <Text style={tw`text-row font-medium text-text`}>Lap {lap.number}</Text>
        {lap.rank && <Badge {...RANK_BADGES[lap.rank]} />}
      </View>
      <View style={tw`grow items-end`}>
        <Text style={tw`text-body tabular-nums text-text`}>{split}</Text>
        <Text style={tw`text-secondary tabular-nums text-textMuted`}>
          Total {total}
        </Text>
      </View>
    </View>
  );
}
