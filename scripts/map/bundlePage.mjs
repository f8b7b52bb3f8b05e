import { build } from 'esbuild';

// The page gets everything over the message bridge, so it may load nothing.
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

/** Resolves to one self-contained HTML document that runs `entryFile`. */
export const bundlePage = async (entryFile) => {
  const { outputFiles } = await build({
    entryPoints: [entryFile],
    bundle: true,
    minify: true,
    target: ['chrome90', 'safari16'],
    // Leaflet's stylesheet refers to icons that the page does not use.
    loader: { '.png': 'empty' },
    outdir: 'page',
    write: false,
  });
  const getOutput = (extension) => outputFiles.find((file) => file.path.endsWith(extension)).text;

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Map</title>
<style>${getOutput('.css')}</style>
</head>
<body><div id="map"></div><script>${getOutput('.js')}</script></body>
</html>
`;
};
