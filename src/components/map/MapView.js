import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMapBridge } from '../../hooks/useMapBridge';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { getMapColors } from '../../theme/mapColors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { USES_MILES } from '../../utils/distance';
import { AppText, Button, Stack } from '../common';
import { MapFrame } from './MapFrame';

const MAP_HEIGHT = 280;

/** A view-only map of `hospital` and, if it is known, the technician's `position`. Touches scroll the page. */
export const MapView = ({ hospital, position, onRetry }) => {
  const styles = useStyles(createStyles);
  const theme = useTheme();
  const { status, html, frameRef, handleMessage } = useMapBridge({
    hospital: { name: hospital.name, lat: hospital.lat, lng: hospital.lng },
    technician: position && { lat: position.lat, lng: position.lng },
    colors: getMapColors(theme),
    usesMiles: USES_MILES,
  });

  if (status === 'failed') {
    return (
      <Stack gap="none" style={[styles.frame, styles.failure]}>
        <AppText variant="detail" tone="textSecondary" isCentered>
          The map could not be loaded.
        </AppText>
        <Button variant="link" label="Reload map" onPress={onRetry} />
      </Stack>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={position ? `Map of ${hospital.name} and your position` : `Map of ${hospital.name}`}
      aria-busy={status === 'loading'}
      style={styles.frame}
    >
      <View aria-hidden style={styles.map}>
        {html !== null && <MapFrame ref={frameRef} html={html} onMessage={handleMessage} />}
      </View>
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <ActivityIndicator color={theme.colors.textQuiet} aria-hidden />
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: RADIUS.control, borderWidth: 1, borderColor: colors.border },
    map: { height: MAP_HEIGHT, pointerEvents: 'none' },
    cover: { justifyContent: 'center', backgroundColor: colors.background },
    failure: { padding: SPACE.md, paddingBottom: SPACE.xs, backgroundColor: colors.background },
  });
