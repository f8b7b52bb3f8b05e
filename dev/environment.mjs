const BASE_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  standIns: 9400,
};
const PROJECT_ID_PREFIX = 'demo-mendward-';

export const LOOPBACK_HOST = '127.0.0.1';

/** Describes one set of local servers. Sets with different `portOffset` values can run side by side. */
export const createEnvironment = (portOffset, host = LOOPBACK_HOST) => {
  const ports = Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]));
  return { host, ports, projectId: PROJECT_ID_PREFIX + portOffset, getUrl: (name) => `http://${host}:${ports[name]}` };
};

/** Returns the environment that serves the app from `address`, given as "host:port". */
export const getEnvironmentOfApp = (address) => {
  const [host, port] = address.split(':');
  return createEnvironment(Number(port) - BASE_PORTS.app, host);
};

/** Returns the environment whose emulators run `projectId`. */
export const getEnvironmentOfProject = (projectId) =>
  createEnvironment(Number(projectId.slice(PROJECT_ID_PREFIX.length)));
