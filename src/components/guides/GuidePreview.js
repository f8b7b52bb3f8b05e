import { isQuestion, traverseGuide } from '@mendward/domain';
import { useState } from 'react';
import { AppText, Sheet } from '../common';
import { StepCard } from './StepCard';
import { StepControls } from './StepControls';
import { getStepKind } from './stepKinds';

/** Runs a valid guide in a sheet, and logs nothing. */
export const GuidePreview = ({ steps, onClose }) => {
  const [choices, setChoices] = useState([]);
  const { step } = traverseGuide(steps, choices);

  return (
    <Sheet title="Preview" onClose={onClose}>
      <StepCard step={step} answerCount={choices.length} />
      {!isQuestion(step) && <AppText tone="textSecondary">{getStepKind(step).hint}</AppText>}
      <StepControls step={step} choices={choices} onChange={setChoices} onDone={onClose} />
    </Sheet>
  );
};
