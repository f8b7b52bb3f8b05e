import { AppText, ProgressBar, Stack } from '../common';

/** A progress bar under a line that says what is happening. `label` names the bar for screen readers. */
export const TaskProgress = ({ label, message, fraction }) => (
  <Stack gap="sm">
    <AppText variant="detail" tone="textSecondary" role="status" isCentered>
      {message}
    </AppText>
    <ProgressBar label={label} fraction={fraction} />
  </Stack>
);
