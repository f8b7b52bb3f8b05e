import { isOverdue, isUnfinished } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsClaimUnconfirmed } from '../../hooks/useIsClaimUnconfirmed';
import { useNow } from '../../hooks/useNow';
import { useMember } from '../../hooks/useSession';
import { SPACE } from '../../theme/tokens';
import { formatDate, joinDetails } from '../../utils/format';
import { AppText, Card, PillRow, Row, Stack, Touchable } from '../common';
import { getTicketPills } from './ticketPills';

/** `children` are actions, which sit below the area that opens the ticket. */
export const TicketCard = ({ ticket, children }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { id: memberId, role } = useMember();
  const claimPill = useIsClaimUnconfirmed(ticket) && { label: 'Not yours yet', tone: 'warning' };
  const confirmPill = role === 'staff' && ticket.status === 'resolved' && { label: 'Please confirm', tone: 'primary' };
  const detail = joinDetails(
    role !== 'staff' && ticket.hospital.name,
    ticket.machine.location,
    ticket.technicianId !== memberId && ticket.technician?.name,
    !isUnfinished(ticket) && formatDate(ticket.createdAt),
  );

  return (
    <Card gap="md" tone={isOverdue(ticket, now) && !ticket.isLocalOnly ? 'danger' : undefined}>
      <Touchable onPress={() => navigation.navigate('Ticket', { id: ticket.id }, { pop: true })} style={styles.summary}>
        <Stack gap="none">
          <Row style={styles.titleRow}>
            <AppText variant="heading">{ticket.machine.name}</AppText>
            <AppText variant="caption" tone="textQuiet" style={styles.reference}>
              {ticket.reference}
            </AppText>
          </Row>
          {detail !== '' && (
            <AppText variant="detail" tone="textQuiet">
              {detail}
            </AppText>
          )}
        </Stack>
        <AppText variant="detail" tone="textSecondary" numberOfLines={2}>
          {ticket.description}
        </AppText>
        <PillRow pills={[claimPill, ...getTicketPills(ticket, now), confirmPill]} />
      </Touchable>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  titleRow: { alignItems: 'flex-start', justifyContent: 'space-between' },
  reference: { flexShrink: 0, marginTop: SPACE.xs },
});
