import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const WASM_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

prepareZXingModule({ overrides: { wasmBinary: await readFile(WASM_PATH) } });

/** Resolves to the text of every barcode in the PNG buffer `image`. */
export const decodeBarcodes = async (image) => (await readBarcodes(image)).map((barcode) => barcode.text);

/** Returns the Chromium arguments that replace the camera with the MJPEG file at `videoPath`. */
export const getFakeCameraArguments = (videoPath) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${videoPath}`,
];

/** Writes a one-frame MJPEG video of the top left corner of `image`, tilted and blurred as by a handheld camera. */
export const writeCameraVideo = async (videoPath, image) => {
  const corner = await sharp(image).extract({ left: 0, top: 0, width: 640, height: 480 }).toBuffer();
  const frame = await sharp(corner).rotate(7, { background: 'white' }).resize(640, 480).blur(0.5).jpeg().toBuffer();
  await mkdir(path.dirname(videoPath), { recursive: true });
  await writeFile(videoPath, frame);
};
