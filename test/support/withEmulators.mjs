// Runs a shell command against the test emulators, and starts them first unless they are already running.
// With no command it keeps them running, which saves their start-up time on repeated test runs.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitForInterrupt } from '../../dev/scripts/backend.mjs';
import { environment } from './environment.mjs';
import { startTestServers } from './testServers.mjs';

const command = process.argv[2];

const runCommand = async () => {
  const [exitCode] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  return exitCode ?? 1;
};

const areRunning = await fetch(`${environment.getUrl('standIns')}/inbox`).then(
  (response) => response.ok,
  () => false,
);
if (areRunning && command) process.exit(await runCommand());

const stopServers = await startTestServers();
console.log(`The test emulators are ready, and the last web build is at ${environment.getUrl('app')}.`);

const exitCode = command ? await runCommand() : await waitForInterrupt().then(() => 0);
await stopServers();
process.exit(exitCode);
