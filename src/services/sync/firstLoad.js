import { mergeRows } from './rows';
import { getChangesQuery } from './watermarks';

export const FIRST_LOAD_PAGE_SIZE = 1000;

const compareByUpdate = (first, second) => first.updatedAt - second.updatedAt || (first.id < second.id ? -1 : 1);

/**
 * Like `api.subscribeToQuery`, for an incremental query with no saved rows. A result larger than one page is read
 * page by page, and then only its changes are listened to. One listener on all of it would keep a second copy in the
 * SDK, and be billed in full again after every long disconnection.
 */
export const subscribeFromStart = (api, query, onResult, onError) => {
  const pages = [];
  let unsubscribe;

  const listenToChanges = () => {
    const loadedRows = mergeRows(pages);
    const handleChanges = ({ rows, isCurrent }) => onResult({ rows: mergeRows([rows, loadedRows]), isCurrent });
    unsubscribe = api.subscribeToQuery(getChangesQuery(query, pages.flat().at(-1).updatedAt), handleChanges, onError);
  };

  const handlePage = ({ rows, isCurrent }) => {
    const isFull = rows.length === FIRST_LOAD_PAGE_SIZE;
    if (!isCurrent || (pages.length === 0 && !isFull)) {
      onResult({ rows, isCurrent });
      return;
    }
    unsubscribe();
    // Rows beyond this page are still missing.
    onResult({ rows, isCurrent: false });
    pages.push([...rows].sort(compareByUpdate));
    if (isFull) listenToNextPage();
    else listenToChanges();
  };

  const listenToNextPage = () => {
    const pageQuery = {
      ...query,
      orderBy: ['updatedAt', 'asc'],
      limit: FIRST_LOAD_PAGE_SIZE,
      after: pages.at(-1)?.at(-1),
    };
    unsubscribe = api.subscribeToQuery(pageQuery, handlePage, onError);
  };

  listenToNextPage();
  return () => unsubscribe();
};
