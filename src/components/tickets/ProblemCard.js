import { formatDateTime } from '../../utils/format';
import { AppText, Card, DetailList } from '../common';
import { formatCoverage } from '../contracts/contractText';
import { AttachmentGrid } from '../media/AttachmentGrid';
import { DiagnosisAnswers } from './DiagnosisAnswers';

export const ProblemCard = ({ ticket, attachments }) => (
  <Card gap="md">
    <AppText selectable>{ticket.description}</AppText>
    <AttachmentGrid attachments={attachments} />
    <DiagnosisAnswers answers={ticket.diagnosisAnswers} />
    <DetailList
      items={{
        'Can be used': ticket.isMachineUsable ? 'Yes' : 'No',
        'Ward or room': ticket.machine.location,
        Serial: ticket.machine.serial,
        Coverage: !ticket.isLocalOnly && formatCoverage(ticket.coverage),
        'Reported by': ticket.createdByName,
        'Fix due by': !ticket.isLocalOnly && formatDateTime(ticket.slaDueAt),
      }}
    />
  </Card>
);
