import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useAddMedia } from '../../hooks/useAttachments';
import { useSession } from '../../hooks/useSession';
import { AppText, Chip, FieldFrame, FormField, Row } from '../common';
import { AttachmentGrid } from './AttachmentGrid';

const MediaControl = ({ label, error, value, onChange, allowsVideo, addMedia }) => {
  const { uploads } = useSession();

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

/** Edits the `attachments` field of `form`. */
export const MediaField = ({ form, ...controlProps }) => (
  <FormField form={form} name="attachments" control={MediaControl} addMedia={useAddMedia(form)} {...controlProps} />
);
