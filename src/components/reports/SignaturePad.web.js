import { useEffect, useImperativeHandle, useRef } from 'react';
import CanvasPad from 'signature_pad';
import { FIXED_COLORS } from '../../theme/themes';

export const SignaturePad = ({ ref, onRead }) => {
  const canvasRef = useRef(null);
  const padRef = useRef(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    canvas.width = canvas.offsetWidth;
    canvas.height = canvas.offsetHeight;
    padRef.current = new CanvasPad(canvas, { penColor: FIXED_COLORS.ink });
    return () => padRef.current.off();
  }, []);

  useImperativeHandle(ref, () => ({
    readSignature: () => onRead(padRef.current.isEmpty() ? null : padRef.current.toDataURL('image/png')),
    clearSignature: () => padRef.current.clear(),
  }));

  return <canvas ref={canvasRef} role="img" aria-label="Signature pad" style={{ width: '100%', height: '100%' }} />;
};
