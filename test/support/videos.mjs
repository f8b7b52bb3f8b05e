const recordCanvas = async () => {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const recorded = new Promise((resolve) => recorder.addEventListener('dataavailable', ({ data }) => resolve(data)));
  const started = new Promise((resolve) => recorder.addEventListener('start', resolve));
  const frameTimer = setInterval(() => context.fillRect(Math.random() * 300, 60, 20, 20), 40);

  recorder.start();
  await started;
  await new Promise((resolve) => setTimeout(resolve, 400));
  recorder.stop();
  clearInterval(frameTimer);
  return [...new Uint8Array(await (await recorded).arrayBuffer())];
};

/** Returns a short WebM file for a file chooser, recorded by the browser of `page`. */
export const createVideoFile = async (page) => ({
  name: 'video.webm',
  mimeType: 'video/webm',
  buffer: Buffer.from(await page.evaluate(recordCanvas)),
});
