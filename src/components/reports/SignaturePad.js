import SignatureCanvas from 'react-native-signature-canvas';
import { FIXED_COLORS } from '../../theme/themes';

const PAD_CSS =
  'html, body { height: 100%; } .m-signature-pad { height: 100%; border: 0; box-shadow: none; } .m-signature-pad--footer { display: none; }';

/** `ref.readSignature()` calls `onRead` with a PNG data URL, or with null if nothing was drawn. */
export const SignaturePad = ({ ref, onRead }) => (
  <SignatureCanvas
    ref={ref}
    onOK={onRead}
    onEmpty={() => onRead(null)}
    imageType="image/png"
    penColor={FIXED_COLORS.ink}
    trimWhitespace
    webStyle={PAD_CSS}
  />
);
