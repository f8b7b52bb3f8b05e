import SearchX from 'lucide-react-native/icons/search-x';
import { useRow } from '../../hooks/useRows';
import { Page } from './Page';
import { SourceState } from './SourceState';

/** Renders `children(row)` once the row has loaded, and until then a page that says why it has not. */
export const DetailPage = ({ title, collection, id, missing = 'This is no longer available to you.', children }) => {
  const source = useRow(collection, id);
  if (source.row) return children(source.row);
  return (
    <Page title={title}>
      <SourceState source={source} empty={missing} emptyIcon={SearchX} />
    </Page>
  );
};
