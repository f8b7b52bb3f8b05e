import { AppText, Stack, ProgressBar } from '../common';

export const ImportProgress = ({ sentCount, writeCount, isRunning }) => (
  <Stack gap="sm">
    <ProgressBar label="Import progress" fraction={sentCount / writeCount} />
    <AppText variant="detail" tone="textSecondary" isCentered>
      {sentCount.toLocaleString('en-US')} of {writeCount.toLocaleString('en-US')} saved.
      {isRunning && ' Keep this screen open.'}
    </AppText>
  </Stack>
);
