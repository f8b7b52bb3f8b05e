import { readdirSync, readFileSync } from 'node:fs';

const ROUTE_DIRECTORY = 'src/navigation';

/** Returns the path pattern of every route that the navigators declare. */
export const listRoutePatterns = () => {
  const sources = readdirSync(ROUTE_DIRECTORY).map((name) => readFileSync(`${ROUTE_DIRECTORY}/${name}`, 'utf8'));
  return [...new Set([...sources.join('').matchAll(/path: '(.*?)'/g)].map((match) => match[1]))];
};

/** Returns the path of every screen by role, given the ids of rows that the role can open. */
export const listScreenPaths = ({
  ticketId,
  resolvedTicketId,
  reportId,
  machineId,
  modelId,
  hospitalId,
  contractId,
  visitId,
  memberId,
}) => {
  const sharedPaths = [
    '',
    'profile',
    'notifications',
    'sync',
    `ticket/${ticketId}`,
    `ticket/${resolvedTicketId}`,
    `visit/${visitId}`,
    `visit/${visitId}/machine/${machineId}`,
  ];
  const hospitalPaths = [
    'tickets',
    'reports',
    `machine/${machineId}`,
    `label/${machineId}`,
    `new-ticket?machineId=${machineId}`,
  ];
  return {
    staff: [...sharedPaths, ...hospitalPaths, 'machines', 'scan', `troubleshoot/${machineId}`],
    technician: [
      ...sharedPaths,
      'schedule',
      `report/${reportId}/correction`,
      ...['report', 'hold', 'decline'].map((name) => `ticket/${ticketId}/${name}`),
      ...['finish', 'reschedule'].map((name) => `visit/${visitId}/${name}`),
    ],
    manager: [
      ...sharedPaths,
      ...hospitalPaths,
      'dispatch',
      'visits',
      'more',
      'attention',
      `related-tickets?hospitalId=${hospitalId}`,
      'company',
      'labels',
      'import/machines',
      'hospitals',
      'hospital-form',
      `hospital/${hospitalId}`,
      `hospital/${hospitalId}/machines`,
      'equipment',
      'machine-form',
      `machine/${machineId}/move`,
      'models',
      'model-form',
      `model/${modelId}`,
      `model/${modelId}/machines`,
      `guide/${modelId}`,
      'contracts',
      'contract-form',
      `contract/${contractId}`,
      'team',
      'invite',
      `member/${memberId}`,
      `member/${memberId}/edit`,
    ],
  };
};

/** Opens a screen as browser history does, without reloading the app, and waits until it has loaded. */
export const openScreen = async ({ page }, path) => {
  await page.evaluate(async (url) => {
    window.history.pushState({}, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, `/${path}`);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
};
