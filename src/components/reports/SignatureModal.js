import { useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../theme/themes';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText, Button, Card, Row } from '../common';
import { SignaturePad } from './SignaturePad';

// A modal rather than a sheet or an inline pad, where a downward stroke would drag or scroll instead of drawing.
export const SignatureModal = ({ onSign, onClose }) => {
  const padRef = useRef(null);
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label="Sign here"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Card gap="md" style={styles.card}>
          <AppText variant="title">Sign here</AppText>
          <View style={styles.pad}>
            <SignaturePad ref={padRef} onRead={onSign} />
          </View>
          <Row>
            <Button variant="link" label="Cancel" onPress={onClose} />
            <Button variant="link" label="Clear" onPress={() => padRef.current.clearSignature()} />
            <Button label="Done" isFlexible onPress={() => padRef.current.readSignature()} />
          </Row>
        </Card>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    backgroundColor: FIXED_COLORS.scrim,
  },
  card: { width: '100%', maxWidth: 560 },
  pad: {
    height: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: FIXED_COLORS.scrim,
    backgroundColor: FIXED_COLORS.paper,
  },
});
