import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAbortController } from '../../hooks/useAbortController';
import { runInSlices } from '../../utils/runInSlices.mjs';
import { Button, Row, Stack } from '../common';
import { TaskProgress } from './TaskProgress';

/**
 * A button that runs `createTask()` in slices, and passes its result to `onComplete`. A task that outlasts one slice
 * shows `progressMessage`, a progress bar and Cancel. Unmounting also cancels it.
 */
export const TaskButton = ({ createTask, onComplete, progressMessage, ...buttonProps }) => {
  const { createSignal, abort } = useAbortController();
  const [fraction, setFraction] = useState(null);
  const showsProgress = fraction !== null;

  const runTask = async () => {
    const options = { signal: createSignal(), onProgress: setFraction };
    const result = await runInSlices(createTask(), options).finally(() => setFraction(null));
    if (result) await onComplete(result);
  };

  return (
    <Stack gap="sm">
      {showsProgress && <TaskProgress label={buttonProps.label} message={progressMessage} fraction={fraction} />}
      <Row isWrapping>
        {showsProgress && <Button variant="secondary" label="Cancel" onPress={abort} />}
        <Stack style={styles.mainButton}>
          <Button {...buttonProps} onPress={runTask} />
        </Stack>
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({ mainButton: { flexGrow: 1, flexBasis: 180 } });
