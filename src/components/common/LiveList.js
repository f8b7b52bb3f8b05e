import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useScreenFrame';
import { SPACE } from '../../theme/tokens';
import { Button } from './Button';
import { Stack } from './Layout';
import { SourceState } from './SourceState';

// New rows arrive at the top, and must not be inserted above the visible area.
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.id;

/** The scrolling list of a `Page` with `isList`. `isFlush` removes its padding. `stateProps` go to `SourceState`. */
export const LiveList = ({
  source,
  renderRow,
  header,
  columnCount = 1,
  isFlush,
  renderScrollComponent,
  ...stateProps
}) => (
  <FlashList
    data={source.rows}
    keyExtractor={getRowKey}
    numColumns={columnCount}
    renderItem={({ item }) => <View style={!isFlush && styles.cell}>{renderRow(item)}</View>}
    ListHeaderComponent={
      header ? (
        <Stack gap="lg" style={styles.cell}>
          {header}
        </Stack>
      ) : null
    }
    ListEmptyComponent={
      <View style={styles.cell}>
        <SourceState source={source} {...stateProps} />
      </View>
    }
    onEndReached={source.loadMore}
    maintainVisibleContentPosition={SCROLL_ANCHORING}
    renderScrollComponent={renderScrollComponent}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{
      paddingHorizontal: isFlush ? 0 : SPACE.md - SPACE.xs,
      paddingBottom: useBottomInset() + SPACE.md,
    }}
  />
);

/** A short list inside a scrolling page, with "Show more" if the source is paged. */
export const InlineList = ({ source, renderRow, ...stateProps }) =>
  source.rows.length === 0 ? (
    <SourceState source={source} {...stateProps} />
  ) : (
    <Stack gap="sm">
      {source.rows.map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {source.loadMore && <Button variant="secondary" label="Show more" onPress={source.loadMore} />}
    </Stack>
  );

const styles = StyleSheet.create({ cell: { padding: SPACE.xs } });
