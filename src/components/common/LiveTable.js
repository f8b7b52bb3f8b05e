import { formatCount } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useScreenFrame';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';
import { LiveList } from './LiveList';
import { PillRow } from './Pill';
import { Touchable } from './Touchable';

/**
 * @typedef {{ text?: string, detail?: string, detailLineCount?: number, pills?: object[] }} Cell
 *
 * @typedef {object} Table
 * @property {{ title: string, flex: number, getCell: (row: object) => Cell }[]} columns A screen reader gets a row as
 *   one button, so each cell must make sense without its column's title.
 * @property {string} rowNoun The singular noun of the row count.
 * @property {(row: object) => string|null} getRouteName The screen that a row opens, with the row's `id`.
 * @property {(row: object) => string|undefined} [getTone] Colours a row's leading edge.
 * @property {{ width: number, render: (row: object) => object }} [action] A last column of controls.
 */

const TableCell = ({ flex, isFirst, text, detail, detailLineCount = 1, pills }) => (
  <View style={{ flex, minWidth: 0 }}>
    {Boolean(text) && (
      <AppText variant={isFirst ? 'heading' : 'detail'} numberOfLines={2}>
        {text}
      </AppText>
    )}
    {Boolean(detail) && (
      <AppText variant="detail" tone="textSecondary" numberOfLines={detailLineCount}>
        {detail}
      </AppText>
    )}
    <PillRow pills={pills} />
  </View>
);

const TableRow = ({ table: { columns, action, getRouteName, getTone }, row }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const routeName = getRouteName(row);
  const tone = getTone?.(row);
  const cells = columns.map(({ title, flex, getCell }, index) => (
    <TableCell key={title} flex={flex} isFirst={index === 0} {...getCell(row)} />
  ));

  return (
    <Row gap="none" style={[styles.row, tone && { borderLeftColor: colors[tone] }]}>
      {routeName ? (
        <Touchable onPress={() => navigation.navigate(routeName, { id: row.id })} style={styles.cells}>
          {cells}
        </Touchable>
      ) : (
        <View style={styles.cells}>{cells}</View>
      )}
      {action && <View style={[styles.action, { width: action.width }]}>{action.render(row)}</View>}
    </Row>
  );
};

/**
 * A `LiveList` in aligned columns, for a desktop window.
 * @param {Table} props.table
 */
export const LiveTable = ({ table, source, ...listProps }) => {
  const styles = useStyles(createStyles);

  return (
    <Card gap="none" style={[styles.table, { marginBottom: useBottomInset() + SPACE.md }]}>
      <Row gap="none" aria-hidden style={styles.row}>
        <View style={[styles.cells, { marginRight: table.action?.width }]}>
          {table.columns.map(({ title, flex }) => (
            <AppText key={title} variant="badge" tone="textSecondary" style={{ flex, marginVertical: SPACE.xs }}>
              {title}
            </AppText>
          ))}
        </View>
      </Row>
      <LiveList source={source} isFlush renderRow={(row) => <TableRow table={table} row={row} />} {...listProps} />
      {source.rows.length > 0 && (
        <AppText variant="caption" tone="textSecondary" style={styles.rowCount}>
          {`Showing ${formatCount(source.rows.length, table.rowNoun)}`}
        </AppText>
      )}
    </Card>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    table: { flex: 1, marginTop: SPACE.sm, marginHorizontal: SPACE.md, padding: 0, overflow: 'hidden' },
    row: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      borderLeftWidth: SPACE.xs,
      borderLeftColor: colors.surface,
    },
    cells: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
    },
    action: { paddingVertical: SPACE.xs, paddingRight: SPACE.md },
    rowCount: {
      paddingHorizontal: SPACE.md + SPACE.xs,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
