import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppIcon, AppText } from './AppText';
import { Touchable } from './Touchable';

export const IconButton = ({ icon, label, tone, badgeCount = 0, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <AppIcon icon={icon} tone={tone} size={22} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" tone="onPrimary">
            {badgeCount > 9 ? '9+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    badge: {
      position: 'absolute',
      top: -SPACE.xs,
      right: -SPACE.xs,
      minWidth: 20,
      paddingHorizontal: SPACE.xs,
      paddingVertical: 2,
      alignItems: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.danger,
    },
  });
