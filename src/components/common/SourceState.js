import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Card } from './Card';
import { Stack } from './Layout';
import { StateMessage } from './StateMessage';

const SKELETON_TITLE_WIDTHS = ['60%', '45%', '70%'];

const Skeleton = () => {
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm" role="progressbar" aria-label="Loading" accessible>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <Card key={width}>
          <View style={[styles.bar, { width }]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </Stack>
  );
};

/** Explains why `source` has no rows: an error, no signal, still loading, or the `empty` message. */
export const SourceState = ({ source, empty, emptyIcon = Inbox, emptyAction }) => {
  const isOffline = useIsOffline();
  if (source.isLoading && isOffline) {
    return (
      <StateMessage
        icon={CloudOff}
        tone="warning"
        message="This is not saved on this device yet. It will load when you have signal."
      />
    );
  }
  if (source.error) {
    return (
      <StateMessage
        icon={TriangleAlert}
        tone="danger"
        message="This could not be loaded."
        action={{ label: 'Retry', onPress: source.retry }}
      />
    );
  }
  return source.isLoading ? <Skeleton /> : <StateMessage icon={emptyIcon} message={empty} action={emptyAction} />;
};

const createStyles = ({ colors }) =>
  StyleSheet.create({ bar: { height: SPACE.md, borderRadius: RADIUS.pill, backgroundColor: colors.border } });
