import { File } from 'expo-file-system';

/** Resolves to the content of a document picker asset. */
export const readDocumentBytes = (asset) => new File(asset.uri).bytes();
