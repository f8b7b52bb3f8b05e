import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useAddMedia } from '../../hooks/useAttachments';
import { Chip, FieldFrame, Row } from '../common';
import { StepImage } from './StepImage';

/** Calls `onChange` with the picked attachment, or with null when the picture is removed. */
export const StepImageField = ({ imageKey, onChange }) => {
  const { run, isRunning, errorMessage } = useAddMedia([], ([attachment]) => onChange(attachment));
  const pickImage = (source) => run({ source, mediaTypes: ['images'], allowsMultipleSelection: false });

  return (
    <FieldFrame label="Picture (optional)" error={errorMessage} hint="Every hospital sees it. Keep patients out of it.">
      {imageKey && <StepImage key={imageKey} imageKey={imageKey} />}
      <Row isWrapping>
        <Chip role="button" icon={Camera} label="Take photo" disabled={isRunning} onPress={() => pickImage('camera')} />
        <Chip role="button" icon={Images} label="Library" disabled={isRunning} onPress={() => pickImage('library')} />
        {imageKey && <Chip role="button" icon={X} label="Remove picture" onPress={() => onChange(null)} />}
      </Row>
    </FieldFrame>
  );
};
