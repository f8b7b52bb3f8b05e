import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Stack } from './Layout';
import { IconTile } from './RowCard';

/** What stands in for content that is empty or unavailable. `action` is the props of a button. */
export const StateMessage = ({ icon, tone, message, action }) => (
  <Stack style={styles.container}>
    <IconTile icon={icon} tone={tone} />
    <AppText tone="textSecondary" isCentered style={styles.message}>
      {message}
    </AppText>
    {action && <Button variant="secondary" {...action} />}
  </Stack>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACE.lg, paddingHorizontal: SPACE.md },
  message: { maxWidth: 360 },
});
