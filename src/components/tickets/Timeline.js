import { TICKET_STATUS_LABELS } from '@mendward/domain';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { SPACE } from '../../theme/tokens';
import { formatDateTime, joinDetails } from '../../utils/format';
import { AppText, Card, Row, SourceState, Stack } from '../common';

const DOT_SIZE = 12;

const getHeading = (event) =>
  event.summary ?? (event.type === 'comment' ? 'Comment' : TICKET_STATUS_LABELS[event.toStatus]);

const TimelineEntry = ({ event, isLatest }) => {
  const styles = useStyles(createStyles);
  return (
    <Row role="listitem" gap="md" style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.dot, isLatest && styles.latestDot]} />
        {!isLatest && <View style={styles.line} />}
      </View>
      <Stack gap="xs" isFlexible style={!isLatest && styles.spaced}>
        <AppText variant="label">{getHeading(event)}</AppText>
        {Boolean(event.text) && <AppText selectable>{event.text}</AppText>}
        <AppText variant="caption" tone={event.isPending ? 'warning' : 'textQuiet'}>
          {joinDetails(event.actorName, formatDateTime(event.at), event.isPending && 'waiting to send')}
        </AppText>
      </Stack>
    </Row>
  );
};

export const Timeline = ({ source }) =>
  source.rows.length === 0 ? (
    <SourceState source={source} empty="Nothing has happened yet." />
  ) : (
    <Card gap="none" role="list" aria-label="Timeline">
      {source.rows.map((event) => (
        <TimelineEntry key={event.id} event={event} isLatest={event === source.rows.at(-1)} />
      ))}
    </Card>
  );

const createStyles = ({ colors }) =>
  StyleSheet.create({
    entry: { alignItems: 'stretch' },
    track: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.textQuiet,
    },
    latestDot: { borderColor: colors.primary, backgroundColor: colors.primary },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    spaced: { paddingBottom: SPACE.md },
  });
