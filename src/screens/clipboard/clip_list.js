import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {SwipeableClipCell} from '../../components/cells/swipeable_clip_cell';
import {SearchField} from '../../components/controls/search_field';
import {NoResultsState} from '../../components/feedback/empty_state';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {useNowMs} from '../../components/hooks/use_now_ms';
import {useContentPadding} from '../../components/layout/screen';
import {SectionHeader} from '../../components/layout/section_header';
import {SectionedList} from '../../components/lists/sectioned_list';
import {useSearch} from '../../components/lists/use_search';
import {PromptSheet} from '../../components/sheets/prompt_sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatCount} from '../../utils/format';
import {ClipSheet} from './clip_sheet';

const SECTION_KEYS = {pinned: 'pinned', recent: 'recent'};

/** header scrolls with the list, above the search field. */
export const ClipList = observer(function ClipList({header}) {
  const {tw} = useTheme();
  const {clips} = useStore();
  const nowMs = useNowMs(useIsScreenInView());
  const {paddingBottom} = useContentPadding();
  const {query, isSearching, fieldProps} = useSearch(clips);
  const [openClipId, setOpenClipId] = useState(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const {pinned, recent} = clips.searchRecords(query);
  const clearAction = {
    label: 'Clear unpinned',
    onPress: () => setIsConfirmingClear(true),
  };

  return (
    <>
      <SectionedList
        query={query}
        sections={[
          {
            key: SECTION_KEYS.pinned,
            title: !isSearching && 'Pinned',
            records: pinned,
          },
          {
            key: SECTION_KEYS.recent,
            title: !isSearching && 'Recent',
            records: recent,
          },
        ]}
        renderTitle={(title, key) => (
          <SectionHeader
            title={title}
            action={key === SECTION_KEYS.recent && clearAction}
            style={tw`mx-4`}
          />
        )}
        renderRecord={clip => (
          <SwipeableClipCell
            clip={clip}
            nowMs={nowMs}
            query={query}
            onCopy={clips.copyClip}
            onOpen={setOpenClipId}
          />
        )}
        ListHeaderComponent={
          <View style={tw.style('gap-2.5', isSearching ? 'mb-2.5' : 'mb-1')}>
            {header}
            <SearchField
              label="Search clipboard"
              style={tw`mx-4`}
              {...fieldProps}
            />
          </View>
        }
        ListEmptyComponent={
          <View style={tw`pt-12`}>
            <NoResultsState />
          </View>
        }
        contentContainerStyle={{paddingBottom}}
      />
      {openClipId && (
        <ClipSheet clipId={openClipId} onClose={() => setOpenClipId(null)} />
      )}
      {isConfirmingClear && (
        <PromptSheet
          title="Clear unpinned items?"
          message={
            clips.trimmed.count > 0
              ? 'Items that were set aside go too. Pinned items stay.'
              : 'Pinned items stay.'
          }
          confirmLabel={`Clear ${formatCount(clips.clearableCount, 'item')}`}
          cancelLabel="Cancel"
          isDestructive
          onConfirm={() => clips.clearUnpinned()}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
});
