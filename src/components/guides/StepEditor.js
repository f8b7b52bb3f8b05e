import { BRANCH_LABELS, findStepIndex, getBranches, isQuestion } from '@mendward/domain';
import { Button, Card, ChoiceField, ErrorText, Row, RowCard, Section, TextField } from '../common';
import { BranchField } from './BranchField';
import { StepImageField } from './StepImageField';
import { getStepKind, STEP_KINDS } from './stepKinds';

const getBranchPill = (steps, step, branch) => {
  const nextIndex = findStepIndex(steps, step[branch]);
  return nextIndex === -1
    ? { label: `${BRANCH_LABELS[branch]}: not set`, tone: 'warning' }
    : { label: `${BRANCH_LABELS[branch]}: step ${nextIndex + 1}` };
};

/** One step of the guide editor: its fields if `isExpanded`, or else a summary. `editor` is from `useGuideEditor`. */
export const StepEditor = ({ editor, index, isExpanded, onToggle }) => {
  const step = editor.steps[index];
  const title = `Step ${index + 1}`;
  const kind = getStepKind(step);
  const issues = editor.issues.filter((issue) => issue.index === index);
  const getError = (field) => issues.find((issue) => issue.field === field)?.message;

  if (!isExpanded) {
    const branchPills = getBranches(step).map((branch) => getBranchPill(editor.steps, step, branch));
    return (
      <RowCard
        title={title}
        detail={step.text || 'No text yet'}
        pills={[kind, ...branchPills, step.imageKey && { label: 'Picture' }]}
        tone={issues.length > 0 ? 'danger' : undefined}
        onPress={onToggle}
      >
        <ErrorText>{issues[0]?.message}</ErrorText>
      </RowCard>
    );
  }

  return (
    <Card gap="md" tone="primary" role="group" aria-label={title}>
      <Section title={title} action={<Button variant="link" label="Collapse" onPress={onToggle} />}>
        <ErrorText>{getError('id')}</ErrorText>
        <ChoiceField
          label="Kind of step"
          options={STEP_KINDS}
          value={step.endResolved}
          error={getError('endResolved')}
          onChange={(endResolved) => editor.updateStep(step, { endResolved })}
        />
      </Section>
      <TextField
        label="Text"
        hint={kind.hint}
        multiline
        value={step.text}
        error={getError('text')}
        onChange={(text) => editor.updateStep(step, { text })}
      />
      {getBranches(step).map((branch) => (
        <BranchField key={branch} editor={editor} step={step} branch={branch} error={getError(branch)} />
      ))}
      {step.endResolved !== false && <StepImageField editor={editor} step={step} />}
      <Row isWrapping>
        {editor.steps.length > 1 && (
          <Button variant="link" label="Remove step" onPress={() => editor.removeStep(step)} />
        )}
        {index > 0 && isQuestion(step) && (
          <Button variant="link" label="Start the guide here" onPress={() => editor.moveStepToStart(step)} />
        )}
      </Row>
    </Card>
  );
};
