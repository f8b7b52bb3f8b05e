import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useAction } from '../../hooks/useAction';
import { Chip, FieldFrame, Row } from '../common';
import { StepImage } from './StepImage';

export const StepImageField = ({ editor, step }) => {
  const pickImage = useAction((source) => editor.pickStepImage(step, source));
  const chipProps = { role: 'button', disabled: editor.isImportingImage };
  const hint = editor.isImportingImage ? 'Adding…' : 'Every hospital sees it. Keep patients out of it.';

  return (
    <FieldFrame label="Picture (optional)" error={pickImage.errorMessage} hint={hint}>
      {step.imageKey && <StepImage key={step.imageKey} imageKey={step.imageKey} />}
      <Row isWrapping>
        <Chip icon={Camera} label="Take photo" onPress={() => pickImage.run('camera')} {...chipProps} />
        <Chip icon={Images} label="Library" onPress={() => pickImage.run('library')} {...chipProps} />
        {step.imageKey && (
          <Chip icon={X} label="Remove picture" onPress={() => editor.removeStepImage(step)} {...chipProps} />
        )}
      </Row>
    </FieldFrame>
  );
};
