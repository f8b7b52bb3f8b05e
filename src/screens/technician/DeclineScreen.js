import { declineJob } from '@mendward/domain';
import { NotePage } from '../../components/jobs/NotePage';

export const DeclineScreen = ({ route }) => (
  <NotePage
    definition={declineJob}
    ids={{ ticketId: route.params.id }}
    name="reason"
    label="Reason"
    hint="Dispatch is told, and the reason shows on the ticket’s timeline."
    submitLabel="Tell dispatch"
  />
);
