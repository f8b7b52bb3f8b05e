import sharp from 'sharp';

/** Returns a JPEG file for a file chooser. It carries EXIF data, as a phone's photo does. */
export const createPhotoFile = async ({ width = 800, height = 600, orientation = 1 } = {}) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({
    create: { width, height, channels: 3, background: '#000', noise: { type: 'gaussian', mean: 128, sigma: 12 } },
  })
    .withExif({ IFD0: { Make: 'TestPhone' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer(),
});
