import { addAddendum } from '@mendward/domain';
import { NotePage } from '../../components/jobs/NotePage';

export const AddendumScreen = ({ route }) => (
  <NotePage
    definition={addAddendum}
    ids={{ reportId: route.params.id }}
    name="text"
    label="Correction"
    hint="The report stays as it was signed. This is added below it, with today’s date."
    submitLabel="Add to the report"
  />
);
