import { formatCount, handOverTicket, LAST_ADMIN, setMemberActive } from '@mendward/domain';
import { useRows } from '../../hooks/useRows';
import { useSendCommand } from '../../hooks/useSession';
import { AppText, Button, ConfirmButton, SheetButton } from '../common';
import { TechnicianSheet } from '../dispatch/TechnicianSheet';

/** Deactivates or reactivates a member. Their unfinished `jobs` can be handed over in the same step. */
export const ActivationButton = ({ member, jobs }) => {
  const send = useSendCommand();
  const hasOtherAdmin = useRows('memberships').rows.some(
    ({ id, role, active }) => id !== member.id && role === 'admin' && active,
  );
  const setActive = (active) => send(setMemberActive, { id: member.id, active });

  const handOverAndDeactivate = async (technicianId) => {
    for (const job of jobs) await send(handOverTicket, { ticketId: job.id, technicianId });
    await setActive(false);
  };
  const renderHandoverSheet = (onClose) => (
    <TechnicianSheet
      title={`Who takes their ${formatCount(jobs.length, 'job')}?`}
      work={jobs[0]}
      onSelect={handOverAndDeactivate}
      onClose={onClose}
    >
      <AppText tone="textSecondary">{`${member.displayName} loses access as soon as you choose.`}</AppText>
      <Button variant="danger" label="Deactivate, and decide later" onPress={() => setActive(false)} />
    </TechnicianSheet>
  );

  if (!member.active) return <Button variant="secondary" label="Reactivate" onPress={() => setActive(true)} />;
  if (jobs.length > 0) return <SheetButton variant="danger" label="Deactivate" renderSheet={renderHandoverSheet} />;
  return (
    <ConfirmButton
      label="Deactivate"
      title={`Deactivate ${member.displayName}?`}
      message="They lose access at once. You can reactivate them later."
      blocker={!hasOtherAdmin && LAST_ADMIN}
      confirmLabel="Yes, deactivate"
      onConfirm={() => setActive(false)}
    />
  );
};
