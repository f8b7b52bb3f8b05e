import { hasPosition, isUnfinished } from '@mendward/domain';
import { DetailPage } from '../../components/common';
import { LocationNotice } from '../../components/eta/LocationNotice';
import { JobActions } from '../../components/jobs/JobActions';
import { describeJobStatus } from '../../components/jobs/jobStatus';
import { NextStepButton } from '../../components/jobs/NextStepButton';
import { RecentServices } from '../../components/jobs/RecentServices';
import { JobMap } from '../../components/map/JobMap';
import { HospitalContact } from '../../components/tickets/TicketContacts';
import { TicketPage } from '../../components/tickets/TicketPage';
import { useIsClaimUnconfirmed } from '../../hooks/useIsClaimUnconfirmed';

const JobDetails = ({ ticket }) => {
  const isClaimUnconfirmed = useIsClaimUnconfirmed(ticket);
  const isOffer = ticket.status === 'open';
  const isActive = isUnfinished(ticket);
  const isTravelling = ticket.status === 'en_route';
  const hospitalCard = (
    <HospitalContact hospital={ticket.hospital}>
      {isActive && !ticket.statusTimes.on_site && hasPosition(ticket.hospital) && <JobMap hospital={ticket.hospital} />}
    </HospitalContact>
  );

  return (
    <TicketPage
      ticket={ticket}
      {...describeJobStatus(ticket, isClaimUnconfirmed)}
      canComment={!isOffer}
      afterProblem={!isTravelling && hospitalCard}
      moreActions={isActive && !isOffer && <JobActions ticket={ticket} />}
      background={<RecentServices services={ticket.machine.recentServices} />}
      footer={isActive && <NextStepButton ticket={ticket} />}
    >
      <LocationNotice ticket={ticket} />
      {isTravelling && hospitalCard}
    </TicketPage>
  );
};

export const JobScreen = ({ route }) => (
  <DetailPage
    title="Job"
    collection="tickets"
    id={route.params.id}
    missing="This job went to someone else, or was cancelled."
  >
    {(ticket) => <JobDetails ticket={ticket} />}
  </DetailPage>
);
