import { useTicketDetails } from '../../hooks/useTicketDetails';
import { Columns, Page, Section, Stack } from '../common';
import { JobRecordButton } from '../reports/RecordButtons';
import { ReportCard } from '../reports/ReportCard';
import { CommentForm } from './CommentForm';
import { ProblemCard } from './ProblemCard';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';

/**
 * The layout that every role's ticket screen shares. `children` follow the headline, `afterProblem` and
 * `moreActions` follow the problem, and `background` precedes the timeline.
 */
export const TicketPage = ({
  ticket,
  headline,
  note,
  canComment = true,
  afterProblem,
  moreActions,
  background,
  footer,
  children,
}) => {
  const { events, attachments, reports } = useTicketDetails(ticket.id);
  const getAttachments = (reportId) => attachments.filter((attachment) => attachment.reportId === reportId);

  const currentState = (
    <>
      <StatusCard ticket={ticket} headline={headline} note={note} />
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
      {afterProblem}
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
