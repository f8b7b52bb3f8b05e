import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { startStandInServer } from '../standIns/server.mjs';
import { findMissingPrerequisite } from './prerequisites.mjs';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

// The file must be at the root, because the CLI refuses rules outside the configuration's directory.
const writeFirebaseConfig = ({ ports, projectId }, host) => {
  const emulators = Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host, port: ports[name] }]));
  emulators.firestore.websocketPort = ports.firestoreWebsocket;

  const configFile = `.firebase.${projectId}.json`;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  writeFileSync(configFile, JSON.stringify(config));
  return configFile;
};

const waitUntilReady = (emulators) =>
  new Promise((resolve, reject) => {
    const lines = [];
    createInterface({ input: emulators.stdout }).on('line', (line) => {
      lines.push(line);
      if (line.includes('Failed to load function definition')) emulators.kill('SIGINT');
      if (line.includes('All emulators ready') && !emulators.killed) resolve();
      if (line.includes('"severity":"ERROR"')) console.error(line);
    });
    emulators.once('exit', () => reject(new Error(`The Firebase emulators did not start:\n${lines.join('\n')}`)));
  });

/**
 * Starts the emulators and the stand-in server, or exits with one line of advice if it cannot.
 * @param {string} options.dataDirectory Holds media, and with `keepsData` the emulators' data between runs.
 * @returns {Promise<() => Promise<void>>} A function that stops them.
 */
export const startBackend = async (
  environment,
  { dataDirectory, keepsData, bindHost = environment.host, onMessage },
) => {
  const advice = await findMissingPrerequisite(environment);
  if (advice) {
    console.error(advice);
    process.exit(1);
  }

  const configFile = writeFirebaseConfig(environment, bindHost);
  const exportDirectory = path.join(dataDirectory, 'emulators');
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    environment.projectId,
    '--config',
    configFile,
  ];
  if (keepsData) args.push('--export-on-exit', exportDirectory);
  if (keepsData && existsSync(exportDirectory)) args.push('--import', exportDirectory);
  mkdirSync(dataDirectory, { recursive: true });

  // Detached, so that Ctrl-C reaches the CLI once, from here. A second SIGINT makes it skip the export.
  const emulators = spawn('firebase', args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '60', ...process.env },
  });
  const exited = once(emulators, 'exit');
  const interruptEmulators = () => emulators.killed || emulators.kill('SIGINT');
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(eventName, interruptEmulators);
  await waitUntilReady(emulators);

  const mediaDirectory = path.join(dataDirectory, 'media');
  const stopStandIns = await startStandInServer({
    host: bindHost,
    port: environment.ports.standIns,
    mediaDirectory,
    onMessage,
  });

  return async () => {
    stopStandIns();
    interruptEmulators();
    await exited;
    rmSync(configFile);
    if (!keepsData) rmSync(dataDirectory, { recursive: true });
  };
};

/** Resolves when the process is asked to stop. */
export const waitForInterrupt = () =>
  Promise.race(['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal)));
