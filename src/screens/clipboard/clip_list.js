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
import {PromptSheet} from '../../components/sheets/prompt_sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatCount} from '../../utils/format';

/** header scrolls with the list, above the search field. */
export const ClipList = observer(function ClipList({header}) {
  const {tw} = useTheme();
  const {clips} = useStore();
  const nowMs = useNowMs(useIsScreenInView());
  const {paddingBottom} = useContentPadding();
  const [query, setQuery] = useState('');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const {pinned, recent} = clips.searchRecords(query);
  const clearAction = {
    label: 'Clear unpinned',
    onPress: () => setIsConfirmingClear(true),
  };

  return (
    <>
      <SectionedList
        sections={[
          {title: 'Pinned', records: pinned},
          {title: 'Recent', records: recent},
        ]}
        renderTitle={title => (
          <SectionHeader
            title={title}
            action={title === 'Recent' && query === '' && clearAction}
            style={tw`mx-4`}
          />
        )}
        renderRecord={clip => (
          <SwipeableClipCell
            clip={clip}
            nowMs={nowMs}
            onCopy={() => clips.copyClip(clip.id)}
            onTogglePin={() => clips.togglePin(clip.id)}
            onDelete={() => clips.deleteClip(clip.id)}
          />
        )}
        ListHeaderComponent={
          <View style={tw`mb-1 gap-2.5`}>
            {header}
            <SearchField
              label="Search clipboard"
              query={query}
              onChangeQuery={setQuery}
              onFocus={() => clips.prepareSearch()}
              style={tw`mx-4`}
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
      {isConfirmingClear && (
        <PromptSheet
          title="Clear unpinned items?"
          message="Pinned items stay."
          confirmLabel={`Clear ${formatCount(clips.unpinnedRecords.length, 'item')}`}
          cancelLabel="Cancel"
          isDestructive
          onConfirm={() => clips.clearUnpinned()}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
});
