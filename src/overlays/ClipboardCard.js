import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {ClipCell} from '../components/cells/clip_cell';
import {ClipsEmptyState} from '../components/clips/clips_empty_state';
import {Button} from '../components/controls/button';
import {IconButton} from '../components/controls/icon_button';
import {SearchField} from '../components/controls/search_field';
import {NoResultsState} from '../components/feedback/empty_state';
import {StorageGate} from '../components/feedback/storage_gate';
import {useNowMs} from '../components/hooks/use_now_ms';
import {useScrollReset} from '../components/lists/use_scroll_reset';
import {useStore} from '../components/store_context';
import {useTheme} from '../theme/theme_context';
import {CardHeader, SwipeUpArea} from './card_frame';

const INITIAL_ROW_COUNT = 5;
// The last visible row is cut, which shows that the list scrolls.
const MAX_LIST_HEIGHT = 294;
// Above a landscape keyboard, search results take the space of the footer.
const MIN_HEIGHT_WITH_FOOTER = 280;

const ClipRows = observer(function ClipRows({query}) {
  const {tw} = useTheme();
  const {cards, clips} = useStore();
  const nowMs = useNowMs(true);
  const list = useScrollReset(query);
  if (clips.count === 0) {
    return <ClipsEmptyState isCompact />;
  }
  const {pinned, recent} = clips.searchRecords(query);
  const rows = pinned.concat(recent);
  if (rows.length === 0) {
    return <NoResultsState isCompact />;
  }
  // Unlike FlashList, FlatList takes the height of its rows and lays out only
  // the first ones, so the card opens as quickly with any number of clips.
  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={clip => clip.id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={INITIAL_ROW_COUNT}
      style={[tw`grow-0`, {maxHeight: MAX_LIST_HEIGHT}]}
      renderItem={({item: clip, index}) => (
        <ClipCell
          clip={clip}
          nowMs={nowMs}
          onPress={() => cards.closeCardAndRun(() => clips.copyClip(clip.id))}
          onTogglePin={() => clips.togglePin(clip.id)}
          style={index > 0 && tw`border-t border-border`}
        />
      )}
    />
  );
});

export const ClipboardCard = observer(function ClipboardCard({maxHeight}) {
  const {colors, tw} = useTheme();
  const {capture, clips} = useStore();
  // null until the user opens the search field.
  const [query, setQuery] = useState(null);
  const hasFooter = query === null || maxHeight >= MIN_HEIGHT_WITH_FOOTER;
  return (
    <>
      {query === null ? (
        <CardHeader icon={ClipboardList} tint="blue" title="Clipboard">
          {clips.count > 0 && (
            <IconButton
              icon={Search}
              size={20}
              label="Search"
              color={colors.textMuted}
              onPress={() => setQuery('')}
              style={tw`-mr-3.5`}
            />
          )}
        </CardHeader>
      ) : (
        <SearchField
          autoFocus
          label="Search clipboard"
          query={query}
          onChangeQuery={setQuery}
          onFocus={() => clips.prepareSearch()}
          style={tw`mx-2.5 mb-0.5 mt-2.5`}
        />
      )}
      <StorageGate
        collections={[clips]}
        subject="your clipboard history"
        isCompact>
        <ClipRows query={query ?? ''} />
      </StorageGate>
      {hasFooter ? (
        <SwipeUpArea>
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label="Save current clipboard"
            onPress={() => capture.saveCurrentClipboard()}
            style={tw`mx-4 mt-2`}
          />
        </SwipeUpArea>
      ) : (
        <View style={tw`h-2`} />
      )}
    </>
  );
});
