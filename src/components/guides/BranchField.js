import { BRANCH_LABELS } from '@mendward/domain';
import Plus from 'lucide-react-native/icons/plus';
import { SelectField } from '../common';
import { getStepKind } from './stepKinds';

const STEP_PRESENTER = {
  // The picker sorts by these fields as text, so the number is padded.
  getSearchFields: ({ number, text }) => [`Step ${String(number).padStart(2, '0')}`, text],
  getCardProps: (step) => ({ title: `Step ${step.number}`, detail: step.text, pills: [getStepKind(step)] }),
};

/** Selects the step that one answer leads to. `branch` is "yesNext" or "noNext". */
export const BranchField = ({ editor, step, branch, error }) => {
  const otherSteps = editor.steps
    .map((otherStep, index) => ({ ...otherStep, number: index + 1 }))
    .filter(({ id }) => id !== step.id);
  const addLinkedStep = () => editor.updateStep(step, { [branch]: editor.addStep().id });

  return (
    <SelectField
      label={`“${BRANCH_LABELS[branch]}” leads to`}
      placeholder="Choose a step"
      empty="There is no other step yet."
      source={{ rows: otherSteps }}
      presenter={STEP_PRESENTER}
      action={editor.canAddStep && { icon: Plus, label: 'A new step', onPress: addLinkedStep }}
      value={step[branch]}
      error={error}
      onChange={(stepId) => editor.updateStep(step, { [branch]: stepId })}
    />
  );
};
