import { formatDate, joinDetails } from '../../utils/format';
import { AppText, Card, Section, Stack } from '../common';

export const RecentServices = ({ services }) => (
  <Section title="Last services">
    <Card gap="md">
      {services.length === 0 && <AppText tone="textSecondary">This machine has no earlier service.</AppText>}
      {services.map(({ reportId, at, technicianName, summary }) => (
        <Stack key={reportId} gap="none">
          <AppText variant="label">{joinDetails(formatDate(at), technicianName)}</AppText>
          <AppText variant="detail" tone="textSecondary">
            {summary}
          </AppText>
        </Stack>
      ))}
    </Card>
  </Section>
);
