import { MINUTE_MS } from '@mendward/domain';
import { formatDateTime, formatDuration } from '../../utils/format';
import { AppText, Card, DetailList } from '../common';
import { AttachmentGrid } from '../media/AttachmentGrid';

export const ReportCard = ({ report, attachments }) => (
  <Card gap="md">
    <AppText selectable>{report.workDone}</AppText>
    <AttachmentGrid attachments={attachments} />
    <DetailList
      items={{
        Technician: report.technicianName,
        Finished: formatDateTime(report.submittedAt),
        'Time on site': formatDuration(report.minutesOnSite * MINUTE_MS),
        'Parts used': report.parts.map(({ name, qty }) => `${qty} × ${name}`).join('\n'),
        'Signed for by': report.signatoryName,
      }}
    />
  </Card>
);
