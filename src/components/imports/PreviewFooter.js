import { useNavigation } from '@react-navigation/native';
import { Button, ErrorText } from '../common';
import { ImportProgress } from './ImportProgress';

/** The next action of an import. `upload` is the result of `useImportUpload`. */
export const PreviewFooter = ({ upload, startLabel }) => {
  const navigation = useNavigation();
  const { writeCount, sentCount, appliedPlan, isRunning, errorMessage, start, pause } = upload;
  if (appliedPlan || writeCount === 0) return <Button label="Done" onPress={() => navigation.goBack()} />;

  const resumeLabel = errorMessage ? 'Retry' : 'Continue';
  return (
    <>
      {(isRunning || sentCount > 0) && <ImportProgress {...upload} />}
      <ErrorText>{errorMessage}</ErrorText>
      {isRunning && <Button variant="secondary" label="Pause" onPress={pause} />}
      {!isRunning && <Button label={errorMessage || sentCount > 0 ? resumeLabel : startLabel} onPress={start} />}
    </>
  );
};
