import { canManageRole, resendInvite, ROLE_LABELS, withdrawInvite } from '@mendward/domain';
import { useNow } from '../../hooks/useNow';
import { useMember } from '../../hooks/useSession';
import { formatAge } from '../../utils/format';
import { CommandButton, PillRow, Row, RowCard } from '../common';
import { PENDING_PILL } from '../tickets/ticketPills';

export const InviteCard = ({ invite }) => {
  const sentPill = { label: `Invited ${formatAge(invite.sentAt, useNow())}`, tone: 'warning' };
  const canManage = canManageRole(useMember(), invite);
  return (
    <RowCard title={invite.displayName} detail={invite.email}>
      <PillRow
        pills={[{ label: ROLE_LABELS[invite.role], tone: 'primary' }, invite.isPending ? PENDING_PILL : sentPill]}
      />
      {canManage && (
        <Row>
          <CommandButton
            variant="secondary"
            label="Resend"
            isFlexible
            definition={resendInvite}
            payload={{ id: invite.id }}
          />
          <CommandButton
            variant="danger"
            label="Withdraw"
            isFlexible
            definition={withdrawInvite}
            payload={{ id: invite.id }}
          />
        </Row>
      )}
    </RowCard>
  );
};
