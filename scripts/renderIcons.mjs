// Renders the app's icons from assets/mark.svg. Run it after changing that file.
import sharp from 'sharp';

const ICON_SIZE = 1024;

const renderMark = (size) => sharp('assets/mark.svg', { density: 1200 }).resize(size).png();

const renderIcon = async (markSize, background) =>
  sharp({ create: { width: ICON_SIZE, height: ICON_SIZE, channels: 4, background } })
    .composite([{ input: await renderMark(markSize).toBuffer() }])
    .png();

await renderMark(512).toFile('assets/mark.png');
await (await renderIcon(700, '#0f172a')).toFile('assets/icon.png');
await (await renderIcon(540, '#00000000')).toFile('assets/adaptive-icon.png');
