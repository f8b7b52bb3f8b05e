import FileText from 'lucide-react-native/icons/file-text';
import { useShareJobRecord, useShareVisitRecord } from '../../hooks/useServiceRecords';
import { Button } from '../common';

const RecordButton = ({ onPress }) => (
  <Button variant="secondary" icon={FileText} label="Share service record" onPress={onPress} />
);

/** Shares a repair's service record. */
export const JobRecordButton = ({ ticket, reports, attachments }) => {
  const shareRecord = useShareJobRecord({ ticket, reports, attachments });
  return <RecordButton onPress={shareRecord} />;
};

/** Shares a maintenance visit's service record. Renders nothing for a repair visit, or before work has begun. */
export const VisitRecordButton = ({ visit }) => {
  const shareRecord = useShareVisitRecord(visit);
  return !visit.ticketId && visit.isAttended && <RecordButton onPress={shareRecord} />;
};
