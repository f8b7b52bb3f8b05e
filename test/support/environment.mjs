import { createEnvironment } from '../../dev/environment.mjs';

/** The tests' own ports and project, so that they run beside `npm run dev`. */
export const environment = createEnvironment(Number(process.env.TEST_PORT_OFFSET ?? 10_000));

export const WEB_BUILD_DIRECTORY = 'dev/.cache/web';
