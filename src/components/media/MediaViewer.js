import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAttachmentUri } from '../../hooks/useAttachments';
import { ThemeOverrideContext } from '../../hooks/useTheme';
import { FIXED_COLORS } from '../../theme/themes';
import { SPACE } from '../../theme/tokens';
import { AppText, IconButton, Row } from '../common';

const VideoContent = ({ uri, label }) => {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  return <VideoView player={player} aria-label={label} contentFit="contain" style={styles.media} />;
};

const MediaContent = ({ attachment, label }) => {
  const uri = useAttachmentUri(attachment);
  if (!uri)
    return (
      <AppText tone="textSecondary" isCentered>
        This file is not here yet.
      </AppText>
    );
  if (attachment.kind === 'video') return <VideoContent uri={uri} label={label} />;
  return (
    <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
      <Image source={{ uri }} accessibilityLabel={label} contentFit="contain" style={styles.fill} />
    </ScrollView>
  );
};

export const MediaViewer = ({ attachments, index, label, onChangeIndex, onClose }) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" aria-label={label} statusBarTranslucent onRequestClose={onClose}>
      <ThemeOverrideContext value="dark">
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row style={styles.bar}>
            <AppText variant="title" style={styles.fill}>{`${label} of ${attachments.length}`}</AppText>
            {attachments.length > 1 && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  label="Previous"
                  disabled={index === 0}
                  onPress={() => onChangeIndex(index - 1)}
                />
                <IconButton
                  icon={ChevronRight}
                  label="Next"
                  disabled={index === attachments.length - 1}
                  onPress={() => onChangeIndex(index + 1)}
                />
              </>
            )}
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <View style={styles.fill}>
            <MediaContent key={attachments[index].id} attachment={attachments[index]} label={label} />
          </View>
        </View>
      </ThemeOverrideContext>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.ink },
  bar: { padding: SPACE.md },
  fill: { flex: 1 },
  media: { width: '100%', height: '100%' },
});
