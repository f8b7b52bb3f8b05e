import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useAddMedia } from '../../hooks/useAttachments';
import { useSession } from '../../hooks/useSession';
import { AppText, Chip, FieldFrame, Row } from '../common';
import { AttachmentGrid } from './AttachmentGrid';

/** Edits a command's list of attachments. */
export const MediaField = ({ label, error, value, onChange, allowsVideo }) => {
  const { uploads } = useSession();
  const addMedia = useAddMedia(value, onChange);
  const sources = [
    { label: 'Take photo', icon: Camera, options: { source: 'camera', mediaTypes: ['images'] } },
    allowsVideo && { label: 'Video', icon: Video, options: { source: 'camera', mediaTypes: ['videos'] } },
    {
      label: 'Library',
      icon: Images,
      options: { source: 'library', mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'] },
    },
  ].filter(Boolean);

  const removeAttachment = (attachment) => {
    onChange(value.filter(({ id }) => id !== attachment.id));
    return uploads.discardFiles([attachment]);
  };

  return (
    <FieldFrame
      label={label}
      error={addMedia.errorMessage ?? error}
      hint="Keep patients, and anything with their name on it, out of the picture."
    >
      <AttachmentGrid attachments={value} onRemove={addMedia.isRunning ? undefined : removeAttachment} />
      <Row isWrapping>
        {sources.map(({ options, ...chipProps }) => (
          <Chip
            key={chipProps.label}
            role="button"
            disabled={addMedia.isRunning}
            onPress={() => addMedia.run(options)}
            {...chipProps}
          />
        ))}
      </Row>
      {addMedia.isRunning && (
        <AppText variant="detail" tone="textSecondary" role="status">
          Adding…
        </AppText>
      )}
    </FieldFrame>
  );
};
