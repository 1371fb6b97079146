import {useTheme} from '../../theme/theme_context';
import {SearchField} from '../controls/search_field';
import {NoResultsState} from '../feedback/empty_state';
import {GroupItem} from '../layout/group';
import {useContentPadding} from '../layout/screen';
import {List} from './list';

/** A search field over one card of rows. items are the matches of query. */
export function ChooserList({items, keyExtractor, renderRow, ...searchProps}) {
  const {tw} = useTheme();
  const contentPadding = useContentPadding();
  return (
    <>
      <SearchField style={tw`mx-4 mb-3`} {...searchProps} />
      {items.length === 0 ? (
        <NoResultsState />
      ) : (
        <List
          data={items}
          query={searchProps.query}
          keyExtractor={keyExtractor}
          contentContainerStyle={contentPadding}
          renderItem={({item, index}) => (
            <GroupItem index={index} count={items.length}>
              {renderRow(item)}
            </GroupItem>
          )}
        />
      )}
    </>
  );
}
