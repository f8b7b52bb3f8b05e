/** Resolves at once: on iOS and Android, the decoder is part of expo-camera's native code. */
export const loadBarcodeDecoder = async () => {};
