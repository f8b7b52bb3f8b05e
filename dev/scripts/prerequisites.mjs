import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

const REQUIRED_PROGRAMS = [
  { command: 'java -version', advice: 'Java is missing: install a JDK (17 or later) and put `java` on your PATH.' },
  {
    command: 'firebase --version',
    advice: 'The Firebase CLI is missing: run `npm install --global firebase-tools@14`.',
  },
];

const isPortFree = (port, host) =>
  new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });

/** Resolves to one line of advice on the first prerequisite that is not met, or to null. */
export const findMissingPrerequisite = async ({ host, ports }) => {
  const missingProgram = REQUIRED_PROGRAMS.find(
    ({ command }) => spawnSync(command, { shell: true, stdio: 'ignore' }).status !== 0,
  );
  if (missingProgram) return missingProgram.advice;

  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, host)))
      return `Port ${port} (${name}) is busy: stop the program that uses it, then try again.`;
  }
  return null;
};
