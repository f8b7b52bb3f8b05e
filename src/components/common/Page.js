import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageScrollContext } from '../../hooks/useFieldScroll';
import { useBottomInset } from '../../hooks/useScreenFrame';
import { useIsWide, useStyles } from '../../hooks/useTheme';
import { CONTENT_MAX_WIDTH, SPACE } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';
import { Stack } from './Layout';
import { PageHeader } from './PageHeader';

/**
 * The frame of every signed-in screen. `toolbar` stays under the header, and `footer` at the bottom. The children
 * scroll, unless `isList` says that they are a `LiveList`.
 */
export const Page = ({ toolbar, footer, isList, isWide, children, ...headerProps }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const bottomPadding = { paddingBottom: useBottomInset() + SPACE.md };
  const column = [styles.column, isWide && styles.wideColumn];
  const hasNarrowFooter = useIsWide() && isWide;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Stack style={[column, styles.header]}>
        <PageHeader {...headerProps} />
        <SyncBanner />
        {toolbar && <Stack gap="sm">{toolbar}</Stack>}
      </Stack>
      {isList ? (
        <View style={[column, styles.list]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, !footer && bottomPadding]}
        >
          <PageScrollContext value={scrollRef}>{children}</PageScrollContext>
        </ScrollView>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent, bottomPadding]}>
            <Stack gap="sm" style={hasNarrowFooter && styles.narrowFooter}>
              {footer}
            </Stack>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH.narrow, alignSelf: 'center' },
    wideColumn: { maxWidth: CONTENT_MAX_WIDTH.wide },
    header: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
    list: { flex: 1 },
    content: { gap: SPACE.lg, padding: SPACE.md, paddingTop: SPACE.sm },
    footer: { borderTopWidth: 1, borderTopColor: colors.border },
    narrowFooter: { width: 480, alignSelf: 'flex-end' },
    footerContent: { padding: SPACE.md },
  });
