// Starts the emulators, the stand-ins and Expo. With --lan, phones on the same network can reach them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE_MS } from '@mendward/domain';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';
import { hasDemoCompany, seedDemoCompany } from '../demo/seed.mjs';
import { createEnvironment } from '../environment.mjs';
import { createEmulatorServices } from '../functions/emulatorServices.mjs';
import { createBrowserMediaStore } from '../standIns/browserMediaStore.mjs';
import { startBackend, waitForInterrupt } from './backend.mjs';

const isLan = process.argv.includes('--lan');
const environment = createEnvironment(0);
const interrupted = waitForInterrupt();

const stopBackend = await startBackend(environment, {
  dataDirectory: 'dev/.data',
  keepsData: true,
  bindHost: isLan ? '0.0.0.0' : environment.host,
  onMessage: ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}. ${text.split('\n')[0]}`),
});

const services = createEmulatorServices(environment);
if (!(await hasDemoCompany(services))) {
  console.log('Creating the demo company…');
  await seedDemoCompany(services, createBrowserMediaStore(environment.getUrl('standIns')));
}

// The Functions emulator never fires schedules.
const runScheduledJobs = async () => {
  for (const job of Object.values(SCHEDULED_JOBS)) await job.run(services).catch(console.error);
};
const scheduleTimer = setInterval(runScheduledJobs, MINUTE_MS);

const expo = spawn('expo', ['start', 'dev', isLan ? '--lan' : '--localhost', '--port', environment.ports.app], {
  stdio: 'inherit',
});
console.log(`\nMendward is at http://localhost:${environment.ports.app}. Press Ctrl-C to stop.\n`);

await Promise.race([interrupted, once(expo, 'exit')]);
console.log('Saving data and stopping…');
clearInterval(scheduleTimer);
expo.kill('SIGINT');
await stopBackend();
process.exit(0);
