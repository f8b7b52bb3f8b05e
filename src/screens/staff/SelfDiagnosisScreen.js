import { isQuestion, logDiagnosis, traverseGuide } from '@mendward/domain';
import { useEffect, useState } from 'react';
import { Button, DetailPage, Notice, Page, SourceState } from '../../components/common';
import { StepCard } from '../../components/guides/StepCard';
import { StepControls } from '../../components/guides/StepControls';
import { useGuide } from '../../hooks/useGuide';
import { useSendCommand } from '../../hooks/useSession';
import { createId } from '../../utils/createId';

const TITLE = 'Troubleshoot';
const SKIPPED_CONCLUSION = 'The checks were started but not finished.';

const DiagnosisRun = ({ machine, guide, navigation }) => {
  // A run keeps the steps that it started with, even if a manager edits the guide meanwhile.
  const [steps] = useState(guide.steps);
  const [choices, setChoices] = useState([]);
  const [logId] = useState(createId);
  const send = useSendCommand();
  const { step, answers } = traverseGuide(steps, choices);
  // A run that was started from New Ticket returns to that form, which still holds what the user entered.
  const isOverForm = navigation.getState().routes.at(-2)?.name === 'NewTicket';

  const logOutcome = (outcome) => send(logDiagnosis, { id: logId, machineId: machine.id, ...outcome });

  const openNewTicket = async (diagnosis) => {
    if (diagnosis.answers.length > 0) await logOutcome({ answers: diagnosis.answers, resolved: false });
    const params = { diagnosis: { ...diagnosis, machineId: machine.id } };
    if (isOverForm) navigation.popTo('NewTicket', params, { merge: true });
    else navigation.replace('NewTicket', { ...params, machineId: machine.id });
  };

  const changeChoices = async (nextChoices) => {
    const next = traverseGuide(steps, nextChoices);
    if (next.step.endResolved === false) {
      await openNewTicket({ conclusion: next.step.text, answers: next.answers });
      return;
    }
    if (next.step.endResolved) await logOutcome({ answers: next.answers, resolved: true });
    setChoices(nextChoices);
  };

  return (
    <Page
      eyebrow={machine.name}
      title={TITLE}
      footer={
        <StepControls
          step={step}
          choices={choices}
          onChange={changeChoices}
          onDone={() => navigation.pop(isOverForm ? 2 : 1)}
        />
      }
    >
      {choices.length === 0 && (
        <Notice
          title="Patient first"
          message="If a patient depends on this machine, move to backup equipment before you start."
        />
      )}
      <StepCard step={step} answerCount={answers.length} />
      {isQuestion(step) && (
        <Button
          variant="link"
          label="Skip and report the issue"
          onPress={() => openNewTicket({ conclusion: SKIPPED_CONCLUSION, answers })}
        />
      )}
    </Page>
  );
};

const MachineDiagnosis = ({ machine, navigation }) => {
  const source = useGuide(machine.modelId);
  const hasNoGuide = !source.isLoading && !source.guide;

  useEffect(() => {
    if (hasNoGuide) navigation.replace('NewTicket', { machineId: machine.id });
  }, [navigation, hasNoGuide, machine.id]);

  if (source.guide) return <DiagnosisRun machine={machine} guide={source.guide} navigation={navigation} />;
  return <Page title={TITLE}>{source.isLoading && <SourceState source={source} />}</Page>;
};

export const SelfDiagnosisScreen = ({ navigation, route }) => (
  <DetailPage title={TITLE} collection="machines" id={route.params.id}>
    {(machine) => <MachineDiagnosis machine={machine} navigation={navigation} />}
  </DetailPage>
);
