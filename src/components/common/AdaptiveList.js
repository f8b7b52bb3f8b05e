import { useIsDesktop, useIsWide } from '../../hooks/useTheme';
import { LiveList } from './LiveList';
import { LiveTable } from './LiveTable';

/** Cards in one column on a phone and two on a tablet. A desktop window shows `table` instead, if there is one. */
export const AdaptiveList = ({ table, renderRow, ...listProps }) => {
  const isDesktop = useIsDesktop();
  const columnCount = useIsWide() ? 2 : 1;
  return table && isDesktop ? (
    <LiveTable table={table} {...listProps} />
  ) : (
    <LiveList columnCount={columnCount} renderRow={renderRow} {...listProps} />
  );
};
