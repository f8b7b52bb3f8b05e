// Exports the production app into dist/, with source maps in dist/source-maps/, and checks the result.
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'dist/app';
const SOURCE_MAP_DIRECTORY = 'dist/source-maps';
const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;

// The emulators' project id, the demo people's mail domain, the stand-ins' names and the emulators' ports.
const DEV_MARKER =
  /demo-mendward|demo\.mendward|create(Browser|Phone)MediaStore|createInAppPush|createInboxMailer|(127\.0\.0\.1|localhost):1?(9099|8080|5001|9400)/;

const listFiles = (directory) =>
  readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((file) => statSync(file).isFile());

const failBuild = (message) => {
  console.error(`Build check failed: ${message}`);
  process.exit(1);
};

const moveSourceMaps = () => {
  for (const file of listFiles(APP_DIRECTORY).filter((name) => name.endsWith('.map'))) {
    const destination = path.join(SOURCE_MAP_DIRECTORY, path.relative(APP_DIRECTORY, file));
    mkdirSync(path.dirname(destination), { recursive: true });
    renameSync(file, destination);
  }
};

const checkForDevCode = () => {
  for (const mapFile of listFiles(SOURCE_MAP_DIRECTORY)) {
    const devSource = JSON.parse(readFileSync(mapFile, 'utf8')).sources.find((source) =>
      /^\/?(dev|test|bench)\//.test(source),
    );
    if (devSource) failBuild(`${mapFile} includes the module ${devSource}`);
  }
  const functionFiles = listFiles('functions').filter((file) => !file.includes('node_modules'));
  for (const file of [...listFiles(APP_DIRECTORY), ...functionFiles]) {
    const match = DEV_MARKER.exec(readFileSync(file, 'latin1'));
    if (match) failBuild(`${file} contains "${match[0]}"`);
  }
};

const checkAndroidBundleSize = () => {
  const { size } = statSync(listFiles(`${APP_DIRECTORY}/_expo/static/js/android`)[0]);
  if (size >= MAX_ANDROID_BUNDLE_BYTES)
    failBuild(`the Android bundle is ${size} bytes; the limit is ${MAX_ANDROID_BUNDLE_BYTES}`);
  console.log(`Android bundle: ${(size / 1e6).toFixed(2)} MB. No development code in dist/ or functions/.`);
};

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

rmSync('dist', { recursive: true, force: true });
// --clear: Metro's cache holds modules with the previous build's EXPO_PUBLIC_ values inlined.
execSync(`expo export --platform all --source-maps ${bytecodeFlag} --clear --output-dir ${APP_DIRECTORY}`, {
  stdio: 'inherit',
});
moveSourceMaps();
checkForDevCode();
checkAndroidBundleSize();
