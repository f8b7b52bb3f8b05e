import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSearch } from '../../hooks/useSearch';
import { useSearchText } from '../../hooks/useSearchText';
import { AdaptiveList } from './AdaptiveList';
import { FilterChips } from './Chip';
import { Page } from './Page';
import { SearchField } from './SearchField';

/**
 * A page with search, filter chips and a list. The chosen filter is the route's `filter` parameter, so a figure
 * can link to the rows that it counts.
 * @param {{ value: string, label: string, matches?: (row: object) => boolean }[]} [props.filters]
 * @param {Function} [props.compareRows] The sort order; by default, that of the search fields.
 * @param {import('./LiveTable').Table} [props.table] Replaces `renderRow` in a desktop window.
 */
export const ListPage = ({
  source,
  searchLabel,
  getSearchFields,
  filters,
  compareRows,
  renderRow,
  table,
  header,
  empty,
  emptyIcon,
  emptyAction,
  ...pageProps
}) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [search, setSearch] = useSearchText();
  const filter = filters?.find(({ value }) => value === params?.filter) ?? filters?.[0];

  const foundRows = useSearch(source.rows, search, getSearchFields);
  const rows = useMemo(() => {
    const filteredRows = filter?.matches ? foundRows.filter(filter.matches) : foundRows;
    return compareRows ? [...filteredRows].sort(compareRows) : filteredRows;
  }, [foundRows, filter, compareRows]);

  const noMatchMessage = (search === '' && filter?.empty) || 'Nothing matches. Try another search or filter.';
  const emptyProps = source.rows.length === 0 ? { empty, emptyAction } : { empty: noMatchMessage };
  const toolbar = (
    <>
      <SearchField label={searchLabel} value={search} onChange={setSearch} />
      {filters && (
        <FilterChips
          options={filters}
          value={filter.value}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      )}
    </>
  );

  return (
    <Page toolbar={toolbar} isList isWide {...pageProps}>
      <AdaptiveList
        key={filter?.value}
        source={{ ...source, rows }}
        header={header}
        table={table}
        renderRow={renderRow}
        emptyIcon={emptyIcon}
        {...emptyProps}
      />
    </Page>
  );
};
