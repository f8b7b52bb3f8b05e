import { MINUTE_MS } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../hooks/useSession';
import { formatDate, formatDateTime, formatDuration } from '../../utils/format';
import { AppText, Button, Card, DetailList, PillRow, Stack } from '../common';
import { AttachmentGrid } from '../media/AttachmentGrid';
import { getReportPills } from './reportPills';
import { SignatureImage } from './SignatureImage';

const formatReading = ({ name, value, unit, isPass }) =>
  `${name}: ${`${value} ${unit}`.trim()}, ${isPass ? 'pass' : 'fail'}`;

/** A repair's report or a maintenance record. Its author can add a correction. */
export const ReportCard = ({ report, attachments = [] }) => {
  const navigation = useNavigation();
  const member = useMember();

  return (
    <Card gap="md">
      <PillRow pills={getReportPills(report)} />
      <AppText selectable>{report.workDone}</AppText>
      <AttachmentGrid attachments={attachments} />
      <DetailList
        items={{
          Technician: report.technicianName,
          Finished: formatDateTime(report.submittedAt),
          'Time on site': report.minutesOnSite && formatDuration(report.minutesOnSite * MINUTE_MS),
          'Parts used': report.parts.map(({ name, qty }) => `${qty} × ${name}`).join('\n'),
          Readings: report.readings.map(formatReading).join('\n'),
          'For the hospital': report.signatoryName,
        }}
      />
      <SignatureImage signature={report.signature} />
      {report.addenda.map(({ id, text, at }) => (
        <Stack key={id} gap="none">
          <AppText variant="label" tone="warning">{`Correction of ${formatDate(at)}`}</AppText>
          <AppText selectable>{text}</AppText>
        </Stack>
      ))}
      {member.role === 'technician' && report.technicianId === member.id && (
        <Button
          variant="link"
          label="Add a correction"
          onPress={() => navigation.navigate('Addendum', { id: report.id })}
        />
      )}
    </Card>
  );
};
