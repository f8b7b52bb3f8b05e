import { contractEffects } from './contractEffects.js';
import { copyEffects } from './copyEffects.js';
import { coverageEffects } from './coverageEffects.js';
import { figureEffects } from './figureEffects.js';
import { hospitalEffects } from './hospitalEffects.js';
import { machineEffects } from './machineEffects.js';
import { repairVisitEffects } from './repairVisitEffects.js';
import { teamEffects } from './teamEffects.js';
import { ticketNotificationEffects } from './ticketNotificationEffects.js';
import { visitNotificationEffects } from './visitNotificationEffects.js';

/**
 * What the server derives from a changed row, in the same transaction. `before` is null for a new row. The
 * second argument is the command's context plus `store`, its unit of work. An effect that rewrites the changed
 * row must reread it from `store`, because an earlier effect may have rewritten it too.
 * @type {{ collection: string, run: (change: { before: object|null, after: object }, context: object) => * }[]}
 */
export const EFFECTS = [
  ...contractEffects,
  ...copyEffects,
  ...coverageEffects,
  ...figureEffects,
  ...hospitalEffects,
  ...machineEffects,
  ...repairVisitEffects,
  ...teamEffects,
  ...ticketNotificationEffects,
  ...visitNotificationEffects,
];
