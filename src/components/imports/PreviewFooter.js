import { useNavigation } from '@react-navigation/native';
import { Button, ErrorText } from '../common';
import { TaskProgress } from '../tasks/TaskProgress';

const describeProgress = ({ sentCount, writeCount, isRunning }) => {
  const savedText = `${sentCount.toLocaleString('en-US')} of ${writeCount.toLocaleString('en-US')} saved.`;
  return isRunning ? `${savedText} Keep this screen open.` : savedText;
};

/** The next action of an import. `upload` is the result of `useImportUpload`. */
export const PreviewFooter = ({ upload, startLabel }) => {
  const navigation = useNavigation();
  const { writeCount, sentCount, appliedPlan, isRunning, errorMessage, start, pause } = upload;
  if (appliedPlan || writeCount === 0) return <Button label="Done" onPress={() => navigation.goBack()} />;

  const resumeLabel = errorMessage ? 'Retry' : 'Continue';
  return (
    <>
      {(isRunning || sentCount > 0) && (
        <TaskProgress label="Import progress" message={describeProgress(upload)} fraction={sentCount / writeCount} />
      )}
      <ErrorText>{errorMessage}</ErrorText>
      {isRunning && <Button variant="secondary" label="Pause" onPress={pause} />}
      {!isRunning && <Button label={errorMessage || sentCount > 0 ? resumeLabel : startLabel} onPress={start} />}
    </>
  );
};
