import { formatDateTime } from '../../utils/format';
import { AppText, Card, DetailList } from '../common';
import { AttachmentGrid } from '../media/AttachmentGrid';

export const ProblemCard = ({ ticket, attachments }) => (
  <Card gap="md">
    <AppText selectable>{ticket.description}</AppText>
    <AttachmentGrid attachments={attachments} />
    <DetailList
      items={{
        'Can be used': ticket.isMachineUsable ? 'Yes' : 'No',
        'Ward or room': ticket.machine.location,
        Serial: ticket.machine.serial,
        'Reported by': ticket.createdByName,
        'Fix due by': !ticket.isLocalOnly && formatDateTime(ticket.slaDueAt),
      }}
    />
  </Card>
);
