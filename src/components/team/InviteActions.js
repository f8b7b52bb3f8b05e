import { canManageRole, resendInvite, withdrawInvite } from '@mendward/domain';
import { useNow } from '../../hooks/useNow';
import { useMember, useSendCommand } from '../../hooks/useSession';
import { CommandButton, ConfirmButton, Row } from '../common';

export const InviteActions = ({ invite }) => {
  const send = useSendCommand();
  const member = useMember();
  const { refusal: resendRefusal } = resendInvite.decide({ invite, actor: member, now: useNow() });
  const { id } = invite;
  if (!canManageRole(member, invite)) return null;

  // The key closes the confirmation if a list reuses this row for another invitation.
  return (
    <Row key={id}>
      <CommandButton
        variant="link"
        label="Resend"
        disabled={Boolean(resendRefusal)}
        definition={resendInvite}
        payload={{ id }}
      />
      <ConfirmButton
        variant="link"
        label="Withdraw"
        title="Withdraw the invitation?"
        message={`${invite.displayName} can no longer join with it.`}
        confirmLabel="Yes, withdraw it"
        onConfirm={() => send(withdrawInvite, { id })}
      />
    </Row>
  );
};
