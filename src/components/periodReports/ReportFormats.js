import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { AppIcon, AppText, Button, Card, Row, Section, Stack } from '../common';

const FormatDescription = ({ icon, title, detail }) => (
  <Row gap="md">
    <AppIcon icon={icon} tone="primary" size={24} />
    <Stack gap="none" isFlexible>
      <AppText variant="label">{title}</AppText>
      <AppText variant="detail" tone="textSecondary">
        {detail}
      </AppText>
    </Stack>
  </Row>
);

export const FormatDescriptions = () => (
  <Section title="What you get">
    <Card gap="md">
      <FormatDescription
        icon={FileText}
        title="PDF, ready to send or print"
        detail="Response times, SLA, uptime and maintenance, with the machines that failed, parts and jobs."
      />
      <FormatDescription
        icon={FileSpreadsheet}
        title="CSV, for a spreadsheet"
        detail="One row for each ticket, with its times, parts and work done."
      />
    </Card>
  </Section>
);

export const FormatButtons = ({ onSelect }) => (
  <Row isWrapping>
    <Button
      variant="secondary"
      icon={FileSpreadsheet}
      label="CSV"
      aria-label="Export CSV"
      onPress={() => onSelect('csv')}
      isFlexible
    />
    <Button icon={FileText} label="Create PDF" onPress={() => onSelect('pdf')} isFlexible />
  </Row>
);
