import { formatCount } from '@mendward/domain';
import { AppText, Button, Stack, ProgressBar } from '../common';

const describeProgress = ({ ticketCount, isRead }) => {
  if (isRead) return 'Making the file…';
  return ticketCount === 0 ? 'Reading the records…' : `${formatCount(ticketCount, 'ticket')} read…`;
};

export const ReportProgress = ({ progress, onCancel }) => (
  <Stack gap="sm">
    <AppText variant="detail" tone="textSecondary" role="status" isCentered>
      {describeProgress(progress)}
    </AppText>
    <ProgressBar label="Report progress" fraction={progress.fraction} />
    <Button variant="secondary" label="Cancel" onPress={onCancel} />
  </Stack>
);
