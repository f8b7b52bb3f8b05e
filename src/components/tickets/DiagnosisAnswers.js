import { AppText, Stack } from '../common';

export const DiagnosisAnswers = ({ answers }) =>
  answers.length > 0 && (
    <Stack gap="xs">
      <AppText variant="label">Self-diagnosis</AppText>
      {answers.map(({ text, answer }, index) => (
        <AppText key={index} variant="detail" tone="textSecondary">
          {text} <AppText variant="label">{answer ? 'Yes' : 'No'}</AppText>
        </AppText>
      ))}
    </Stack>
  );
