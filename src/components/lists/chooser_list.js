import {observer} from 'mobx-react-lite';
import {useTheme} from '../../theme/theme_context';
import {SearchField} from '../controls/search_field';
import {NoResultsState} from '../feedback/empty_state';
import {GroupItem} from '../layout/group';
import {useContentPadding} from '../layout/screen';
import {List} from './list';
import {useSearch} from './use_search';

/**
 * A search field over one card of rows, which renderRow(item, query) renders
 * for searchItems(query). store owns the search index.
 *
 * The query is held here, so that a keystroke does not render the parent and
 * the handlers that it gives to memoized rows stay the same.
 */
export const ChooserList = observer(function ChooserList({
  label,
  store,
  searchItems,
  keyExtractor,
  renderRow,
}) {
  const {tw} = useTheme();
  const contentPadding = useContentPadding();
  const {query, fieldProps} = useSearch(store);
  const items = searchItems(query);
  return (
    <>
      <SearchField label={label} style={tw`mx-4 mb-3`} {...fieldProps} />
      {items.length === 0 ? (
        <NoResultsState />
      ) : (
        <List
          data={items}
          query={query}
          keyExtractor={keyExtractor}
          contentContainerStyle={contentPadding}
          renderItem={({item, index}) => (
            <GroupItem index={index} count={items.length}>
              {renderRow(item, query)}
            </GroupItem>
          )}
        />
      )}
    </>
  );
});
