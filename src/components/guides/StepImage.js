import { getGuideImage } from '@mendward/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttachmentUri } from '../../hooks/useAttachments';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../common';

export const StepImage = ({ imageKey }) => {
  const styles = useStyles(createStyles);
  const uri = useAttachmentUri(getGuideImage(imageKey));
  const [failedUri, setFailedUri] = useState(null);

  if (uri === null || uri === failedUri) {
    return (
      <AppText variant="detail" tone="textQuiet">
        This step’s picture is not on this device yet.
      </AppText>
    );
  }
  return (
    <Image
      source={uri}
      accessibilityLabel="Picture for this step"
      contentFit="contain"
      onError={() => setFailedUri(uri)}
      style={styles.image}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    image: { width: '100%', height: 220, borderRadius: RADIUS.control, backgroundColor: colors.background },
  });
