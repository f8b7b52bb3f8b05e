import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../theme/themes';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText, Chip, Stack } from '../common';

const SCANNER_SETTINGS = {
  barcodeTypes: ['qr', 'datamatrix', 'aztec', 'code128', 'code39', 'code93', 'ean13', 'upc_a', 'itf14'],
};

/** The camera preview, which runs while `isActive`. It calls `onScan(code)` for every barcode that it reads. */
export const Viewfinder = ({ isActive, onScan, onError }) => {
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Stack isFlexible style={styles.container}>
      <View style={styles.preview}>
        {isActive && (
          <CameraView
            testID="camera"
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            // On Android, `data` is a display value and `raw` has the group separators.
            onBarcodeScanned={({ raw, data }) => onScan(raw ?? data ?? '')}
            onMountError={onError}
          />
        )}
        <View style={styles.target}>
          {!isActive && <ActivityIndicator color={FIXED_COLORS.paper} aria-label="Starting the camera" />}
        </View>
        <View style={styles.torch}>
          <Chip
            role="switch"
            icon={Flashlight}
            label={isTorchOn ? 'Light on' : 'Light'}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <AppText tone="textSecondary" isCentered>
        Point at the label or the maker’s barcode.
      </AppText>
    </Stack>
  );
};

const styles = StyleSheet.create({
  container: { padding: SPACE.md, paddingTop: SPACE.sm },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.ink,
  },
  target: {
    width: 232,
    height: 232,
    maxHeight: '55%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: FIXED_COLORS.paper,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: FIXED_COLORS.scrim,
  },
  torch: { position: 'absolute', bottom: SPACE.md },
});
