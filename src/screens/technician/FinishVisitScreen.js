import { finishVisit, formatCount } from '@mendward/domain';
import { Button, DetailPage, Notice, Page } from '../../components/common';
import { SignOffFields } from '../../components/reports/SignOffFields';
import { useCommandForm } from '../../hooks/useCommandForm';

const SignOffForm = ({ visit, navigation }) => {
  const dueCount = visit.machines.length - visit.servicedCount;
  const { form, submit } = useCommandForm({
    definition: finishVisit,
    draftKey: `signOff:${visit.id}`,
    defaultValues: { visitId: visit.id, signatoryName: '', signature: null },
    onSent: () => navigation.goBack(),
  });

  return (
    <Page
      eyebrow={visit.hospital.name}
      title="Finish the visit"
      footer={<Button label="Finish visit" onPress={submit} />}
    >
      <Notice
        tone={dueCount > 0 ? 'warning' : 'good'}
        title={`${visit.servicedCount} of ${formatCount(visit.machines.length, 'machine')} serviced`}
        message={dueCount > 0 && `${formatCount(dueCount, 'machine')} will stay due.`}
      />
      <SignOffFields form={form} />
    </Page>
  );
};

export const FinishVisitScreen = ({ navigation, route }) => (
  <DetailPage title="Finish the visit" collection="visits" id={route.params.id} keepsLastRow>
    {(visit) => <SignOffForm visit={visit} navigation={navigation} />}
  </DetailPage>
);
