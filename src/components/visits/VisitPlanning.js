import { acknowledgeMissedVisit, answerRescheduleRequest, assignVisit, rescheduleVisit } from '@mendward/domain';
import { useSendCommand } from '../../hooks/useSession';
import { CommandButton, Row, SheetButton } from '../common';
import { TechnicianSheet } from '../dispatch/TechnicianSheet';
import { TimeSheet } from './TimeSheet';

export const RescheduleAnswerButtons = ({ visit }) => {
  const request = { visitId: visit.id, proposedStart: visit.rescheduleRequest.proposedStart };
  return (
    <Row>
      <CommandButton
        label="Approve"
        isFlexible
        definition={answerRescheduleRequest}
        payload={{ ...request, isApproved: true }}
      />
      <CommandButton
        variant="danger"
        label="Decline"
        isFlexible
        definition={answerRescheduleRequest}
        payload={{ ...request, isApproved: false }}
      />
    </Row>
  );
};

/** A manager's actions on a visit that is not done. */
export const VisitPlanning = ({ visit }) => {
  const send = useSendCommand();
  const visitId = visit.id;

  return (
    <Row isWrapping>
      <SheetButton
        variant={visit.technician ? 'secondary' : 'primary'}
        label={visit.technician ? 'Reassign' : 'Assign'}
        isFlexible
        renderSheet={(onClose) => (
          <TechnicianSheet
            title="Choose a technician"
            work={visit}
            onSelect={(technicianId) => send(assignVisit, { visitId, technicianId })}
            onClose={onClose}
          />
        )}
      />
      <SheetButton
        variant="secondary"
        label="Move"
        isFlexible
        renderSheet={(onClose) => (
          <TimeSheet
            title="Move the visit"
            initialTime={visit.plannedStart}
            onSelect={(plannedStart) => send(rescheduleVisit, { visitId, plannedStart })}
            onClose={onClose}
          />
        )}
      />
      {visit.status === 'missed' && !visit.isMissAcknowledged && (
        <CommandButton
          variant="secondary"
          label="Leave as missed"
          isFlexible
          definition={acknowledgeMissedVisit}
          payload={{ visitId }}
        />
      )}
    </Row>
  );
};
