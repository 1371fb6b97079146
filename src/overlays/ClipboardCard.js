import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {FlatList, Text, View} from 'react-native';
import {ClipCell} from '../components/cells/clip_cell';
import {ClipsEmptyState} from '../components/clips/clips_empty_state';
import {Button} from '../components/controls/button';
import {SearchField} from '../components/controls/search_field';
import {NoResultsState} from '../components/feedback/empty_state';
import {StorageGate} from '../components/feedback/storage_gate';
import {UnwrittenNotice} from '../components/feedback/unwritten_notice';
import {useNowMs} from '../components/hooks/use_now_ms';
import {useScrollReset} from '../components/lists/use_scroll_reset';
import {useSearch} from '../components/lists/use_search';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {useTheme} from '../theme/theme_context';
import {CardHeader, CardHeaderButton, SwipeUpArea} from './card_frame';
import {ClipView} from './clip_view';

const INITIAL_ROW_COUNT = 4;
// The last visible row is cut, which shows that the list scrolls.
const MAX_LIST_HEIGHT = 240;
// Above a landscape keyboard, search results take the space of the footer.
const MIN_HEIGHT_WITH_FOOTER = 280;

const ClipRows = observer(function ClipRows({query, hasFooter}) {
  const {tw} = useTheme();
  const {cards, clips} = useStore();
  const nowMs = useNowMs(true);
  const list = useScrollReset(query);
  const copyClip = useCallback(
    clipId => cards.closeCardAndRun(() => clips.copyClip(clipId)),
    [cards, clips],
  );
  const openClip = useCallback(
    clipId => cards.showView({type: CARD_TYPES.clip, clipId}),
    [cards],
  );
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
      style={[
        tw`grow-0`,
        hasFooter && tw`border-b border-border`,
        {maxHeight: MAX_LIST_HEIGHT},
      ]}
      renderItem={({item: clip, index}) => (
        <ClipCell
          clip={clip}
          query={query}
          nowMs={nowMs}
          onCopy={copyClip}
          onOpen={openClip}
          style={index > 0 && tw`border-t border-border`}
        />
      )}
    />
  );
});

/** The empty state says the same, so this row needs a history. */
const CaptureOffRow = observer(function CaptureOffRow() {
  const {tw} = useTheme();
  const {clips, settings} = useStore();
  if (settings.record.clipCaptureEnabled || clips.count === 0) {
    return null;
  }
  return (
    <View
      style={tw`mx-2.5 flex-row items-center rounded-2xl bg-surfaceMuted pl-3.5`}>
      <Text style={tw`flex-1 py-1 text-label text-text`}>
        Not saving new copies
      </Text>
      <Button
        variant="link"
        label="Turn on"
        onPress={() => settings.setClipCaptureEnabled(true)}
      />
    </View>
  );
});

/** The history, or the whole text of card.clipId. A search outlasts that view. */
export const ClipboardCard = observer(function ClipboardCard({
  card,
  maxHeight,
}) {
  const {tw} = useTheme();
  const {capture, clips} = useStore();
  const {query, fieldProps} = useSearch(clips);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const openClip = card.clipId && clips.findRecord(card.clipId);
  if (openClip) {
    return <ClipView clip={openClip} />;
  }
  const hasFooter = !isSearchOpen || maxHeight >= MIN_HEIGHT_WITH_FOOTER;
  return (
    <>
      {isSearchOpen ? (
        <SearchField
          autoFocus={query === ''}
          label="Search clipboard"
          style={tw`mx-2.5 mb-0.5 mt-2.5`}
          {...fieldProps}
        />
      ) : (
        <>
          <CardHeader icon={ClipboardList} tint="blue" title="Clipboard">
            {clips.count > 0 && (
              <CardHeaderButton
                icon={Search}
                label="Search"
                onPress={() => setIsSearchOpen(true)}
                style={tw`-mr-3.5`}
              />
            )}
          </CardHeader>
          <UnwrittenNotice collections={[clips]} style={tw`mx-2.5 mb-1`} />
          <CaptureOffRow />
        </>
      )}
      <StorageGate
        collections={[clips]}
        subject="your clipboard history"
        isCompact>
        <ClipRows query={query} hasFooter={hasFooter} />
      </StorageGate>
      {hasFooter ? (
        <SwipeUpArea>
          <Button
            variant="quiet"
            icon={ClipboardPaste}
            label="Save current clipboard"
            onPress={() => capture.saveCurrentClipboard()}
            style={tw`mx-4 -mb-1 mt-1`}
          />
        </SwipeUpArea>
      ) : (
        <View style={tw`h-2`} />
      )}
    </>
  );
});
