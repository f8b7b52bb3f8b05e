export const readDocumentBytes = async (asset) => new Uint8Array(await asset.file.arrayBuffer());
