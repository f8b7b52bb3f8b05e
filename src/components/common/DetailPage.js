import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useRow } from '../../hooks/useRows';
import { Page } from './Page';
import { SourceState } from './SourceState';

/**
 * Renders `children(row)` once the row has loaded, and until then a page that says why it has not. With
 * `keepsLastRow`, a form stays open even if the member loses the row while filling it in. With `hidesArchived`, an
 * archived row is reported as deleted.
 */
export const DetailPage = ({
  title,
  collection,
  id,
  keepsLastRow,
  hidesArchived,
  missing = 'This is no longer available to you.',
  children,
}) => {
  const source = useRow(collection, id);
  const [lastRow, setLastRow] = useState(null);
  if (keepsLastRow && source.row && source.row !== lastRow) setLastRow(source.row);

  const row = source.row ?? lastRow;
  if (row && !(hidesArchived && row.isArchived)) return children(row);
  return (
    <Page title={title}>
      <SourceState source={source} empty={row ? 'This has been deleted.' : missing} emptyIcon={SearchX} />
    </Page>
  );
};
