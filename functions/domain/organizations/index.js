import { updateOrganization } from './updateOrganization.js';

export * from './organization.js';
export * from './updateOrganization.js';

export const organizationCommands = [updateOrganization];
