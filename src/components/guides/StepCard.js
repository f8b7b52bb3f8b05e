import { isQuestion } from '@mendward/domain';
import { AppText, Card, PillRow } from '../common';
import { StepImage } from './StepImage';
import { getStepKind } from './stepKinds';

/** One step as hospital staff see it, after `answerCount` answers. */
export const StepCard = ({ step, answerCount }) => {
  const { label, tone } = getStepKind(step);
  return (
    <Card gap="md" tone={isQuestion(step) ? undefined : tone} aria-live="polite">
      <PillRow pills={[{ label: isQuestion(step) ? `${label} ${answerCount + 1}` : label, tone }]} />
      <AppText variant="title">{step.text}</AppText>
      {step.imageKey && <StepImage key={step.imageKey} imageKey={step.imageKey} />}
    </Card>
  );
};
