import { formatCount } from '@mendward/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';
import { AppIcon, AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

// A change that is sent promptly shows no banner, so the page does not jump after every tap.
const SLOW_SEND_DELAY_MS = 3000;

const describePending = ({ unsentEntries, pendingUploads }) => {
  const counts = [
    unsentEntries.length > 0 && formatCount(unsentEntries.length, 'change'),
    pendingUploads.length > 0 && formatCount(pendingUploads.length, 'file'),
  ].filter(Boolean);
  return counts.length > 0 ? `${counts.join(' and ')} waiting` : null;
};

const getBanner = (status, isSendSlow) => {
  const { refusedEntries, failedUploads, isOffline } = status;
  if (refusedEntries.length > 0) {
    return {
      tone: 'danger',
      icon: TriangleAlert,
      text: `${formatCount(refusedEntries.length, 'change')} not saved: ${refusedEntries[0].refusal.message}`,
    };
  }
  if (failedUploads.length > 0)
    return { tone: 'danger', icon: TriangleAlert, text: `${formatCount(failedUploads.length, 'upload')} failed` };
  if (isOffline)
    return {
      tone: 'warning',
      icon: CloudOff,
      text: joinDetails('Offline', describePending(status) ?? 'you can keep working'),
    };
  return isSendSlow ? { tone: 'primary', icon: CloudUpload, text: describePending(status) } : null;
};

export const SyncBanner = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const { tints, outlines } = useTheme();
  const status = useSyncStatus();
  const banner = getBanner(status, useDelayedFlag(describePending(status) !== null, SLOW_SEND_DELAY_MS));
  if (!banner || route.name === 'Sync') return null;

  const { tone, icon, text } = banner;
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, { backgroundColor: tints[tone], borderColor: outlines[tone] }]}
    >
      <AppIcon icon={icon} tone={tone} />
      <AppText variant="label" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <AppIcon icon={ChevronRight} tone={tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
