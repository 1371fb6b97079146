import {List} from './list';

const isSection = row => row.records !== undefined;

const getRowKey = row => (isSection(row) ? row.key : row.id);
const getRowType = row => (isSection(row) ? 'title' : 'record');

function listSectionRows(section) {
  const hasTitleRow = Boolean(section.title) && section.records.length > 0;
  return hasTitleRow ? [section].concat(section.records) : section.records;
}

/**
 * Lists sections, an array of {key, title, records}. renderTitle(title, key)
 * renders the heading of each section that has a title and records.
 */
export function SectionedList({sections, renderTitle, renderRecord, ...props}) {
  return (
    <List
      data={[].concat(...sections.map(listSectionRows))}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({item}) =>
        isSection(item) ? renderTitle(item.title, item.key) : renderRecord(item)
      }
      {...props}
    />
  );
}
