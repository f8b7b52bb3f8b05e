import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/tokens';
import { AppIcon, AppText } from './AppText';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { PillRow } from './Pill';

export const IconTile = ({ icon, tone = 'primary' }) => (
  <View style={[styles.tile, { backgroundColor: useTheme().outlines[tone] }]}>
    <AppIcon icon={icon} tone={tone} size={22} />
  </View>
);

/** The card of every list: a bold title, a line of detail and status pills. `accessory` replaces the chevron. */
export const RowCard = ({ title, detail, pills, icon, iconTone, accessory, children, ...cardProps }) => (
  <Card {...cardProps}>
    <Row gap="md">
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <Stack gap="none" isFlexible>
        <AppText variant="heading">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" tone="textSecondary">
            {detail}
          </AppText>
        )}
      </Stack>
      {accessory || (cardProps.onPress && <AppIcon icon={ChevronRight} tone="textQuiet" />)}
    </Row>
    {children}
    <PillRow pills={pills} />
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
