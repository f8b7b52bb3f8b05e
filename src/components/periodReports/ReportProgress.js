import { formatCount } from '@mendward/domain';
import { Button, Stack } from '../common';
import { TaskProgress } from '../tasks/TaskProgress';

const describeProgress = ({ ticketCount, isRead }) => {
  if (isRead) return 'Making the file…';
  return ticketCount === 0 ? 'Reading the records…' : `${formatCount(ticketCount, 'ticket')} read…`;
};

export const ReportProgress = ({ progress, onCancel }) => (
  <Stack gap="sm">
    <TaskProgress label="Report progress" message={describeProgress(progress)} fraction={progress.fraction} />
    <Button variant="secondary" label="Cancel" onPress={onCancel} />
  </Stack>
);
