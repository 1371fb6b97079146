import {List} from './list';

const isTitle = row => typeof row === 'string';

/** Lists sections, an array of {title, records}; an empty one is left out. */
export function SectionedList({sections, renderTitle, renderRecord, ...props}) {
  const rows = sections.reduce(
    (previousRows, {title, records}) =>
      records.length > 0 ? previousRows.concat(title, records) : previousRows,
    [],
  );
  return (
    <List
      data={rows}
      keyExtractor={row => (isTitle(row) ? row : row.id)}
      getItemType={row => (isTitle(row) ? 'title' : 'record')}
      renderItem={({item}) =>
        isTitle(item) ? renderTitle(item) : renderRecord(item)
      }
      {...props}
    />
  );
}
