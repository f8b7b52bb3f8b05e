import { setMemberActive } from '@mendward/domain';
import { useRows } from '../../hooks/useRows';
import { useMember, useSendCommand } from '../../hooks/useSession';
import { ConfirmButton } from '../common';

/** Lets someone who set up a company by mistake leave it, while it has no hospital and nobody else. */
export const LeaveCompanyButton = () => {
  const send = useSendCommand();
  const { id } = useMember();
  const [members, hospitals, invites] = [useRows('memberships'), useRows('hospitals'), useRows('invites')];
  if (members.rows.length !== 1 || hospitals.isLoading || hospitals.rows.length + invites.rows.length > 0) return null;

  return (
    <ConfirmButton
      variant="link"
      label="I set this company up by mistake"
      title="Leave this company?"
      message="You can then join the company that invites you."
      confirmLabel="Yes, leave it"
      onConfirm={() => send(setMemberActive, { id, active: false })}
    />
  );
};
