import { markNotificationsRead } from './markNotificationsRead.js';

export * from './markNotificationsRead.js';

export const notificationCommands = [markNotificationsRead];
