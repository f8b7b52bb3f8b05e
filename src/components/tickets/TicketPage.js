import { useNow } from '../../hooks/useNow';
import { useTicketDetails } from '../../hooks/useTicketDetails';
import { AppText, Card, Columns, Page, PillRow, Section, Stack } from '../common';
import { JobRecordButton } from '../reports/RecordButtons';
import { ReportCard } from '../reports/ReportCard';
import { CommentForm } from './CommentForm';
import { ProblemCard } from './ProblemCard';
import { getTicketPills } from './ticketPills';
import { Timeline } from './Timeline';

/**
 * The layout that every role's ticket screen shares. `children` follow the headline, `moreActions` follow the
 * problem, and `background` precedes the timeline.
 */
export const TicketPage = ({ ticket, headline, canComment = true, moreActions, background, footer, children }) => {
  const { events, attachments, reports } = useTicketDetails(ticket.id);
  const now = useNow();
  const getAttachments = (reportId) => attachments.filter((attachment) => attachment.reportId === reportId);

  const currentState = (
    <>
      <Card gap="md">
        <AppText variant="title" role="status">
          {headline}
        </AppText>
        <PillRow pills={getTicketPills(ticket, now)} />
      </Card>
      {children}
      {reports.length > 0 && (
        <Section title="Service report">
          {reports.map((report) => (
            <ReportCard key={report.id} report={report} attachments={getAttachments(report.id)} />
          ))}
          <JobRecordButton ticket={ticket} reports={reports} attachments={attachments} />
        </Section>
      )}
      <Section title="The problem">
        <ProblemCard ticket={ticket} attachments={getAttachments(null)} />
      </Section>
      {moreActions && <Stack gap="sm">{moreActions}</Stack>}
    </>
  );
  const history = (
    <>
      {background}
      <Section title="Timeline">
        <Timeline source={events} />
      </Section>
      {canComment && <CommentForm ticketId={ticket.id} />}
    </>
  );

  return (
    <Page eyebrow={`Ticket ${ticket.reference}`} title={ticket.machine.name} footer={footer} isWide>
      <Columns start={currentState} end={history} />
    </Page>
  );
};
