import { isManager } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../hooks/useSession';
import { formatDate, formatDateTime, formatDay, formatTime } from '../../utils/format';
import { AppText, Button, Card, DetailList, Notice, PillRow, Stack } from '../common';
import { VisitRecordButton } from '../reports/RecordButtons';
import { SignatureImage } from '../reports/SignatureImage';
import { HospitalContact } from '../tickets/TicketContacts';
import { RescheduleAnswerButtons } from './VisitPlanning';
import { getVisitPills } from './visitText';

export const VisitSummary = ({ visit }) => {
  const navigation = useNavigation();
  const member = useMember();
  const { rescheduleRequest: request } = visit;
  const canAskToReschedule = member.role === 'technician' && visit.status !== 'done' && !visit.isArchived && !request;

  return (
    <Stack gap="sm">
      {request && (
        <Notice
          tone="warning"
          title={`Asked to move to ${formatDateTime(request.proposedStart)}`}
          message={request.reason}
        >
          {isManager(member) && <RescheduleAnswerButtons visit={visit} />}
        </Notice>
      )}
      <Card gap="md">
        <Stack gap="none">
          <AppText variant="title">{formatDay(visit.plannedStart)}</AppText>
          <AppText tone="textSecondary">{`${formatTime(visit.plannedStart)} to ${formatTime(visit.plannedEnd)}`}</AppText>
        </Stack>
        <PillRow pills={getVisitPills(visit)} />
        <DetailList
          items={{
            Technician: visit.technicianId !== member.id && visit.technician?.name,
            Finished: visit.finishedAt && formatDate(visit.finishedAt),
            'For the hospital': visit.signatoryName,
          }}
        />
        <SignatureImage signature={visit.signature} />
        {canAskToReschedule && (
          <Button
            variant="secondary"
            label="Ask to reschedule"
            onPress={() => navigation.navigate('Reschedule', { id: visit.id })}
          />
        )}
        <VisitRecordButton visit={visit} />
      </Card>
      {member.role !== 'staff' && <HospitalContact hospital={visit.hospital} />}
    </Stack>
  );
};
