import {observer} from 'mobx-react-lite';
import {memo, useRef} from 'react';
import {FlatList, Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {getProgress, isCheckbox} from '../../utils/checklist';
import {groupLines} from '../../utils/note_blocks';
import {describeProgress} from '../../utils/note_summary';
import {getAccessibilityActionProps} from '../controls/accessibility_actions';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {AddLineField} from './add_line_field';
import {CheckboxMark} from './checkbox_mark';

const INITIAL_ROW_COUNT = 8;

// Selectable text would take the tap and the focus, so a long press copies it.
const CheckboxRow = memo(function CheckboxRow({
  noteId,
  lineKey,
  label,
  isTicked,
}) {
  const {tw} = useTheme();
  const {copying, noteLines} = useStore();
  const copyLabel = () => copying.copyText(label, 'Item copied');
  return (
    <Touchable
      isRepeatable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => noteLines.setTicks(noteId, [lineKey], !isTicked)}
      onLongPress={copyLabel}
      {...getAccessibilityActionProps([
        {name: 'copy', label: 'Copy', onAction: copyLabel},
      ])}
      style={tw`min-h-12 flex-row items-center gap-3.5 px-4 py-1.5`}>
      <CheckboxMark isTicked={isTicked} size={22} />
      <Text
        style={tw.style(
          'flex-1 text-row',
          isTicked ? 'text-textMuted line-through' : 'text-text',
        )}>
        {label}
      </Text>
    </Touchable>
  );
});

function TextBlock({label, hasTitle}) {
  const {tw} = useTheme();
  const [title] = hasTitle ? label.split('\n', 1) : [''];
  return (
    <Text selectable style={tw`px-4 py-1.5 text-row leading-6 text-text`}>
      {hasTitle && <Text style={tw`font-medium`}>{title}</Text>}
      {label.slice(title.length)}
    </Text>
  );
}

/** A row under the lines: a muted message and a button with the props of action. */
function FooterRow({message, action}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 pl-4 pr-1.5`}>
      <Text style={tw`flex-1 text-secondary text-textMuted`}>{message}</Text>
      <Button variant="link" {...action} />
    </View>
  );
}

const EditDraftRow = observer(function EditDraftRow({noteId, onEdit}) {
  const {notes} = useStore();
  const hasDraft = notes.unsavedDrafts.some(draft => draft.noteId === noteId);
  return (
    hasDraft && (
      <FooterRow
        message="This note has unsaved edits"
        action={{label: 'Continue', onPress: onEdit}}
      />
    )
  );
});

/**
 * An opened note, and the field that adds to it. lines are the result of
 * parseLines; isTitleInHeader leaves out the first of them.
 */
export function NoteReader({
  note,
  lines,
  isTitleInHeader = false,
  onEdit,
  listStyle,
  contentStyle,
  fieldProps,
}) {
  const {noteLines, notes} = useStore();
  const list = useRef(null);
  // The text after the last added line. The list stays at its end until the text
  // changes or the user scrolls, since rows are measured in batches.
  const followedText = useRef(null);
  const {tickedCount, itemCount} = getProgress(lines);

  const scrollToEnd = () => list.current?.scrollToEnd({animated: false});

  function showAddedLine() {
    followedText.current = notes.findRecord(note.id)?.text;
    scrollToEnd();
  }

  function stopFollowing() {
    followedText.current = null;
  }

  const renderBlock = ({item: block, index}) =>
    isCheckbox(block) ? (
      <CheckboxRow
        noteId={note.id}
        lineKey={block.key}
        label={block.label}
        isTicked={block.isTicked}
      />
    ) : (
      <TextBlock
        label={block.label}
        hasTitle={index === 0 && !isTitleInHeader}
      />
    );

  return (
    <>
      <FlatList
        ref={list}
        data={groupLines(isTitleInHeader ? lines.slice(1) : lines)}
        renderItem={renderBlock}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        // Android cannot select text in a list that detaches its clipped rows.
        removeClippedSubviews={false}
        onContentSizeChange={() =>
          followedText.current === note.text && scrollToEnd()
        }
        onScrollBeginDrag={stopFollowing}
        ListHeaderComponent={<EditDraftRow noteId={note.id} onEdit={onEdit} />}
        ListFooterComponent={
          tickedCount > 0 ? (
            <FooterRow
              message={describeProgress(lines)}
              action={{
                label: 'Untick all',
                onPress: () => noteLines.untickAll(note.id),
              }}
            />
          ) : null
        }
        style={listStyle}
        contentContainerStyle={contentStyle}
      />
      <AddLineField
        noteId={note.id}
        label={itemCount > 0 ? 'Add an item' : 'Add a line'}
        onAdded={showAddedLine}
        {...fieldProps}
      />
    </>
  );
}
