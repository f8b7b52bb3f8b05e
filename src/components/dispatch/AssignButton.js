import { assignTicket, formatCount, isActiveTechnician, isUnfinished } from '@mendward/domain';
import { useState } from 'react';
import { useRows } from '../../hooks/useRows';
import { useSendCommand } from '../../hooks/useSession';
import { Button, RowCard, Sheet, SheetList } from '../common';

const AssignSheet = ({ ticket, onClose }) => {
  const send = useSendCommand();
  const members = useRows('memberships');
  const jobs = useRows('tickets').rows.filter(isUnfinished);

  return (
    <Sheet title="Assign a technician" isList onClose={onClose}>
      <SheetList
        source={{ ...members, rows: members.rows.filter(isActiveTechnician) }}
        empty="You have no technicians yet. Invite one under Team."
        renderRow={({ id, displayName }) => (
          <RowCard
            title={displayName}
            detail={formatCount(jobs.filter((job) => job.technicianId === id).length, 'active job')}
            onPress={() => send(assignTicket, { ticketId: ticket.id, technicianId: id, version: ticket.version })}
          />
        )}
      />
    </Sheet>
  );
};

export const AssignButton = ({ ticket }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Assign" onPress={() => setIsOpen(true)} />
      {isOpen && <AssignSheet ticket={ticket} onClose={() => setIsOpen(false)} />}
    </>
  );
};
