import { getStandingQueries } from '@mendward/domain';
import { LOOPBACK_HOST } from '../../dev/environment.mjs';
import { fetchLatestCode } from '../../dev/standIns/inbox.mjs';
import { emulatorServices } from './emulatorServices.mjs';
import { environment } from './environment.mjs';
import { startNetworkProxy } from './networkProxy.mjs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESK_VIEWPORT = { width: 1280, height: 860 };

// Chromium and the Firestore SDK log each request that fails while a test has cut the network.
const OUTAGE_MESSAGE =
  /Failed to load resource|Could not reach Cloud Firestore backend|blocked by CORS policy|cleardot\.gif.*Content Security Policy/;

const createLocators = (page) => {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  return {
    getButton: (name) => getByRole('button', name),
    getRadio: (name) => getByRole('radio', name),
    getText: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    getField: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    tap: (name) => getByRole('button', name).click(),
    choose: (name) => getByRole('radio', name).click(),
    toggle: (name) => getByRole('checkbox', name).click(),
    openTab: (name) => getByRole('tab', name).click(),
  };
};

/** Opens the app in a new browser profile with a network of its own. `problems` collects what must not happen. */
export const openDevice = async (browser, contextOptions = {}) => {
  const proxy = await startNetworkProxy(environment.ports.app);
  const context = await browser.newContext({
    baseURL: environment.getUrl('app'),
    proxy: { server: proxy.url },
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    ...contextOptions,
  });
  const page = await context.newPage();
  const locators = createLocators(page);
  const problems = [];
  const signedInEmails = new Set();
  let hasHadOutage = false;

  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
  page.on('console', (message) => {
    const isExpected = hasHadOutage && OUTAGE_MESSAGE.test(message.text());
    if (message.type() === 'error' && !isExpected)
      problems.push(`Console: ${message.text()} ${message.location().url}`);
  });
  // The proxy fails every request beyond loopback. One that the page's own policy blocked was never made.
  context.on('requestfailed', (request) => {
    if (request.failure().errorText === 'csp') return;
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== LOOPBACK_HOST)
      problems.push(`Request beyond loopback: ${request.url()}`);
  });

  const setNetworkMode = (mode) => {
    hasHadOutage = true;
    proxy.setMode(mode);
  };

  const fill = async (valuesByLabel) => {
    for (const [label, value] of Object.entries(valuesByLabel)) await locators.getField(label).fill(value);
  };

  await page.goto('/');
  return {
    ...locators,
    page,
    context,
    proxy,
    problems,
    signedInEmails,
    fill,
    /** Changes what the network does, without telling the browser. */
    setNetworkMode,
    /** Keeps commands from the server while listeners stay connected. `page.unrouteAll()` undoes it. */
    blockCommands: async () => {
      hasHadOutage = true;
      await page.route(/applyCommands/, (route) => route.abort());
    },
    goOffline: async () => {
      setNetworkMode('offline');
      await context.setOffline(true);
    },
    goOnline: async () => {
      await context.setOffline(true);
      setNetworkMode('online');
      await context.setOffline(false);
    },
    /** Kills and reopens the app. The proxy keeps the servers out of reach if the device is offline. */
    restart: async () => {
      await context.setOffline(false);
      await page.reload();
    },
    pickFiles: async (buttonName, files) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), locators.tap(buttonName)]);
      await chooser.setFiles(files);
    },
    signIn: async (email) => {
      const address = email.trim().toLowerCase();
      signedInEmails.add(address);
      await fill({ 'Work e-mail': email });
      await locators.tap('E-mail me a code');
      await locators.getField('6-digit code').waitFor();
      await fill({ '6-digit code': await fetchLatestCode(environment.getUrl('standIns'), address) });
      await locators.tap('Sign in');
      await page.getByRole('tablist').or(locators.getButton('Set up your company')).waitFor();
    },
    close: async () => {
      await context.close();
      proxy.stop();
    },
  };
};

// The Firestore emulator reruns a closed page's query after every write to its collection, until the rules deny it.
const dropEmulatorListeners = async (email) => {
  const { findRows, runTransaction } = emulatorServices.database;
  const [member] = await findRows({ collection: 'memberships', where: [['email', '==', email]] });
  if (!member) return;

  const collections = new Set([...getStandingQueries(member).map((query) => query.collection), 'figures', 'reports']);
  const id = `${member.id}-probe`;
  await runTransaction(async ({ setRow }) => setRow('memberships', { ...member, active: false }));
  await runTransaction(async ({ setRow }) => collections.forEach((collection) => setRow(collection, { id })));
  await runTransaction(async ({ setRow, deleteRow }) => {
    collections.forEach((collection) => deleteRow(collection, id));
    setRow('memberships', member);
  });
};

/** Closes `devices` and ends their listeners, which would otherwise slow whatever runs next. */
export const closeDevices = async (devices) => {
  await Promise.all(devices.map((device) => device.close()));
  for (const email of new Set(devices.flatMap((device) => [...device.signedInEmails])))
    await dropEmulatorListeners(email);
};
