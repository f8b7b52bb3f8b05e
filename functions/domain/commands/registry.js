import { attachmentCommands } from '../attachments/index.js';
import { contractCommands } from '../contracts/index.js';
import { dispatchCommands } from '../dispatch/index.js';
import { equipmentCommands } from '../equipment/index.js';
import { etaCommands } from '../eta/index.js';
import { guideCommands } from '../guides/index.js';
import { hospitalCommands } from '../hospitals/index.js';
import { jobCommands } from '../jobs/index.js';
import { notificationCommands } from '../notifications/index.js';
import { organizationCommands } from '../organizations/index.js';
import { teamCommands } from '../team/index.js';
import { ticketCommands } from '../tickets/index.js';
import { visitCommands } from '../visits/index.js';

/** @type {import('./definition.js').CommandDefinition[]} */
export const COMMAND_DEFINITIONS = [
  ...attachmentCommands,
  ...contractCommands,
  ...dispatchCommands,
  ...equipmentCommands,
  ...etaCommands,
  ...guideCommands,
  ...hospitalCommands,
  ...jobCommands,
  ...notificationCommands,
  ...organizationCommands,
  ...teamCommands,
  ...ticketCommands,
  ...visitCommands,
];

const definitionsByType = new Map(COMMAND_DEFINITIONS.map((definition) => [definition.type, definition]));

/** Returns the definition of a command type, or undefined for an unknown type. */
export const getCommandDefinition = (type) => definitionsByType.get(type);
