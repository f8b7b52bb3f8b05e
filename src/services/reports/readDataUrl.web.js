export const readDataUrl = async (uri, mimeType) => {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Photo download failed: status=${response.status}`);
  const blob = new Blob([await response.blob()], { type: mimeType });

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
};
