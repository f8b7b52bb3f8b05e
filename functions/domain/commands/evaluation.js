import { z } from 'zod';
import { NOT_FOUND, refuse } from './definition.js';
import { getCommandDefinition } from './registry.js';

export const MAX_BATCH_SIZE = 100;

/** The envelope only. Payloads are validated per command, so a bad one cannot fail its batch. */
export const commandSchema = z.object({
  id: z.uuid(),
  orgId: z.string().max(128),
  type: z.string().max(64),
  payload: z.unknown(),
  at: z.number(),
});

/** Returns the id of a command's receipt, which is also the prefix of the row ids that derive from it. */
export const getCommandKey = (userId, commandId) => `${userId}_${commandId}`;

/** Parses `input` and returns `{ data }`, or a refusal that carries the first validation message. */
export const parseInput = (schema, input) => {
  const result = schema.safeParse(input);
  return result.success ? { data: result.data } : refuse('invalid', result.error.issues[0].message);
};

function* resolveRead({ collection, getId, isRequired }, context) {
  const selection = getId(context);
  if (selection === null) return { value: null };

  const storedRows = yield [selection].flat().map((id) => ({ collection, id }));
  const rows = storedRows.map((row) => (row?.orgId === context.actor.orgId ? row : null));
  if (isRequired && rows.includes(null)) return NOT_FOUND;
  return { value: Array.isArray(selection) ? rows : rows[0] };
}

/**
 * Authorizes, validates and decides one command. It is a generator so that the phone can supply rows
 * synchronously and the server asynchronously: it yields `{ collection, id }[]` and is resumed with those rows.
 * @returns {Generator<object[], { changes: object[], context: object }|import('./definition.js').Refusal>}
 */
export function* evaluateCommand(command, actor, now) {
  const definition = getCommandDefinition(command.type);
  if (!definition) return refuse('unknown_command', 'The server does not know this kind of change yet.');
  if (command.orgId !== actor.orgId) return refuse('wrong_organization', 'This was made for another company.');
  if (!actor.active || !definition.roles.includes(actor.role))
    return refuse('forbidden', 'Your role does not allow this.');

  const parsed = parseInput(definition.schema, command.payload);
  if (parsed.refusal) return parsed;

  const context = {
    payload: parsed.data,
    actor,
    commandId: command.id,
    commandKey: getCommandKey(actor.id, command.id),
    at: Math.max(0, Math.min(Math.round(command.at), now)),
    now,
  };
  for (const [name, read] of Object.entries(definition.reads ?? {})) {
    const resolved = yield* resolveRead(read, context);
    if (resolved.refusal) return resolved;
    context[name] = resolved.value;
  }

  const decision = definition.decide(context);
  if (decision.refusal) return decision;

  const inserts = decision.filter((change) => change.isInsert);
  const existingRows = yield inserts.map(({ collection, row }) => ({ collection, id: row.id }));
  if (existingRows.some(Boolean)) return refuse('already_exists', 'This has already been saved.');

  const changes = decision.map((change) => ({ ...change, row: { ...change.row, orgId: actor.orgId, updatedAt: now } }));
  return { changes, context };
}
