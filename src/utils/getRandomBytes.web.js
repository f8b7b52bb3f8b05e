export const getRandomBytes = (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount));
