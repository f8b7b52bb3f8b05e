import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppIcon, AppText } from './AppText';
import { Card } from './Card';
import { Row, Stack } from './Layout';

const TONE_ICONS = { good: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

/** A tinted card that states something the reader must not miss. `children` are its actions. */
export const Notice = ({ tone = 'primary', icon = TONE_ICONS[tone] ?? Info, title, message, children }) => {
  const { tints, outlines } = useTheme();
  return (
    <Card gap="md" style={{ backgroundColor: tints[tone], borderColor: outlines[tone] }}>
      <Row style={styles.row}>
        <AppIcon icon={icon} tone={tone} size={22} />
        <Stack gap="xs" isFlexible>
          <AppText variant="heading">{title}</AppText>
          {Boolean(message) && (
            <AppText variant="detail" tone="textSecondary">
              {message}
            </AppText>
          )}
        </Stack>
      </Row>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
