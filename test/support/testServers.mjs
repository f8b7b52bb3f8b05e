import { createServer } from 'node:http';
import sirv from 'sirv';
import { startBackend } from '../../dev/scripts/backend.mjs';
import { environment, WEB_BUILD_DIRECTORY } from './environment.mjs';

/** Starts the emulators, the stand-ins and a server for the last web build. Resolves to a function that stops them. */
export const startTestServers = async () => {
  const stopBackend = await startBackend(environment, { dataDirectory: `.cache/${environment.projectId}` });
  const webServer = createServer(sirv(WEB_BUILD_DIRECTORY, { dev: true, single: true }));
  webServer.listen(environment.ports.app, environment.host);

  return () => {
    webServer.close();
    return stopBackend();
  };
};
