import {Text} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {findMatchRanges} from '../../utils/search_matches';

/** A Text that marks the words of query. Pass a preview or an excerpt as text. */
export function HighlightedText({text, query, ...props}) {
  const {tw} = useTheme();
  const ranges = findMatchRanges(text, query);
  const parts = ranges.flatMap(({start, end}, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <Text key={index} style={tw`bg-highlight text-onHighlight`}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return (
    <Text {...props}>
      {parts}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
