import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlert, useNotifications } from '../../hooks/useNotifications';
import { ThemeOverrideContext } from '../../hooks/useTheme';
import { SPACE, TAB_BAR } from '../../theme/tokens';
import { AppIcon, AppText, Card, IconButton, Touchable } from '../common';

const DISPLAY_DURATION_MS = 5000;

/** Shows a notification that arrives while the app is open. */
export const AlertBanner = () => {
  const { top } = useSafeAreaInsets();
  const { notification, dismiss } = useAlert();
  const { openNotification } = useNotifications();

  useEffect(() => {
    if (!notification) return undefined;
    const timer = setTimeout(dismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, dismiss]);
  if (!notification) return null;

  const openAlert = () => {
    dismiss();
    openNotification(notification);
  };
  return (
    <ThemeOverrideContext value="dark">
      <View role="status" style={[styles.overlay, { top: top + SPACE.sm }]}>
        <Card tone="primary" style={styles.banner}>
          <AppIcon icon={Bell} tone="primary" />
          <Touchable onPress={openAlert} style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {notification.title}
            </AppText>
            <AppText variant="detail" tone="textSecondary" numberOfLines={1}>
              {notification.body}
            </AppText>
          </Touchable>
          <IconButton icon={X} label="Dismiss notification" onPress={dismiss} />
        </Card>
      </View>
    </ThemeOverrideContext>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: TAB_BAR.maxWidth,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  text: { flex: 1, justifyContent: 'center' },
});
