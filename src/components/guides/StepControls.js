import { isQuestion } from '@mendward/domain';
import { Button, Row, Stack } from '../common';

/** Yes and No for a question, or Done for an ending. `onChange` gets `choices` with one more or one fewer. */
export const StepControls = ({ step, choices, onChange, onDone }) => (
  <>
    {choices.length > 0 && (
      <Button variant="link" label="Back to the last question" onPress={() => onChange(choices.slice(0, -1))} />
    )}
    {isQuestion(step) ? (
      <Row>
        <Stack isFlexible>
          <Button label="Yes" onPress={() => onChange([...choices, true])} />
        </Stack>
        <Stack isFlexible>
          <Button label="No" onPress={() => onChange([...choices, false])} />
        </Stack>
      </Row>
    ) : (
      <Button label="Done" onPress={onDone} />
    )}
  </>
);
