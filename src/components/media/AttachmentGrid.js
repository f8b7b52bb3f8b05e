import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttachmentUri, useUploadStatus } from '../../hooks/useAttachments';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/tokens';
import { AppIcon, AppText, Button, Row, Stack, Touchable } from '../common';
import { MediaViewer } from './MediaViewer';

const THUMBNAIL_SIZE = 88;

const getLabel = (attachment, index) => `${attachment.kind === 'video' ? 'Video' : 'Photo'} ${index + 1}`;

const Thumbnail = ({ attachment, label, onOpen, onRemove }) => {
  const styles = useStyles(createStyles);
  const uri = useAttachmentUri(attachment);
  const status = useUploadStatus(attachment);
  const isVideo = attachment.kind === 'video';

  return (
    <Stack gap="xs" style={styles.item}>
      <Touchable aria-label={`Open ${label}`} disabled={!uri} onPress={onOpen} style={styles.thumbnail}>
        {uri && !isVideo ? (
          <Image source={{ uri }} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
        ) : (
          <AppIcon icon={isVideo ? Play : ImageIcon} tone="textSecondary" size={28} />
        )}
      </Touchable>
      {status.label && (
        <AppText variant="caption" tone={attachment.uploadState === 'failed' ? 'danger' : 'warning'} isCentered>
          {status.label}
        </AppText>
      )}
      {status.retry && <Button variant="link" label="Retry" aria-label={`Retry ${label}`} onPress={status.retry} />}
      {onRemove && (
        <Button variant="link" label="Remove" aria-label={`Remove ${label}`} onPress={() => onRemove(attachment)} />
      )}
    </Stack>
  );
};

/** Thumbnails with their upload state. A tap opens the viewer. */
export const AttachmentGrid = ({ attachments, onRemove }) => {
  const styles = useStyles(createStyles);
  const [openIndex, setOpenIndex] = useState(null);
  if (attachments.length === 0) return null;

  return (
    <Row isWrapping style={styles.grid}>
      {attachments.map((attachment, index) => (
        <Thumbnail
          key={attachment.id}
          attachment={attachment}
          label={getLabel(attachment, index)}
          onOpen={() => setOpenIndex(index)}
          onRemove={onRemove}
        />
      ))}
      {attachments[openIndex] && (
        <MediaViewer
          attachments={attachments}
          index={openIndex}
          label={getLabel(attachments[openIndex], openIndex)}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { alignItems: 'flex-start' },
    item: { width: THUMBNAIL_SIZE },
    thumbnail: {
      height: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      backgroundColor: colors.border,
    },
  });
