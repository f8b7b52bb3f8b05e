import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { SessionContext } from '../../hooks/useSession';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { LiveList } from './LiveList';

const LIST_SNAP_POINTS = ['85%'];

const Backdrop = (backdropProps) => (
  <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...backdropProps} />
);

// The library's own background announces itself as a slider.
const Background = ({ style }) => <View style={[style, useStyles(createStyles).background]} />;

/**
 * A bottom sheet that is open while it is mounted. With `isList`, its child is a `SheetList`. The content renders
 * outside the navigator, so it cannot call `useNavigation`.
 */
export const Sheet = ({ title, toolbar, isList, onClose, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  // Undefined for a sheet that another sheet opened.
  const navigation = use(NavigationContext);

  useDismissKey(onClose);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
  }, []);

  const header = (
    <Row>
      <AppText variant="title" role="heading" aria-level={2} style={styles.fill}>
        {title}
      </AppText>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onClose}
      stackBehavior="push"
      keyboardBehavior="fillParent"
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={!isList}
      snapPoints={isList ? LIST_SNAP_POINTS : undefined}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      style={styles.sheet}
    >
      <SessionContext value={use(SessionContext)}>
        {isList ? (
          <View role="dialog" aria-label={title} aria-modal style={styles.fill}>
            <Stack style={styles.listHeader}>
              {header}
              {toolbar}
            </Stack>
            {children}
          </View>
        ) : (
          <BottomSheetScrollView>
            <Stack
              role="dialog"
              aria-label={title}
              aria-modal
              style={[styles.content, { marginBottom: insets.bottom }]}
            >
              {header}
              {children}
            </Stack>
          </BottomSheetScrollView>
        )}
      </SessionContext>
    </BottomSheetModal>
  );
};

export const SheetList = (listProps) => (
  <LiveList renderScrollComponent={useBottomSheetScrollableCreator()} {...listProps} />
);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    sheet: { maxWidth: 560, marginHorizontal: 'auto' },
    background: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    fill: { flex: 1 },
    listHeader: { padding: SPACE.md, paddingBottom: SPACE.sm },
    content: { padding: SPACE.md },
  });
