import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { FIXED_COLORS } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

export const SignatureImage = ({ signature }) =>
  signature && (
    <Image source={{ uri: signature }} accessibilityLabel="Signature" contentFit="contain" style={styles.image} />
  );

const styles = StyleSheet.create({
  image: { height: 96, borderRadius: RADIUS.control, backgroundColor: FIXED_COLORS.paper },
});
