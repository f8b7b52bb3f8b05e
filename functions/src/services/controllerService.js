import { parseInput, refuse } from '@mendward/domain';

export const NOT_SIGNED_IN = refuse('not_signed_in', 'Sign in again to continue.');
export const NO_ACCESS = refuse('no_access', 'Your account does not have access to this.');

/**
 * A callable function.
 * @typedef {object} Controller
 * @property {import('zod').ZodType} schema Validates the request data, which `handle` receives as `input`.
 * @property {boolean} [isPublic] Allows callers who are not signed in.
 * @property {string[]} [roles] Requires an active membership with one of these roles, received as `member`.
 * @property {object} [runtimeOptions] Cloud Functions options, such as `timeoutSeconds`.
 * @property {(request: object, services: import('../createFunctions.js').Services) => Promise<object>} handle
 */

/**
 * Authenticates, validates and handles one call. Refusals are returned rather than thrown, because the client
 * SDK reports a lost connection and a server error with the same code.
 */
export const runController = async (controller, { data, user, ipAddress }, services) => {
  // Invitations are matched by address, so an account whose address is unverified must not get in.
  if (!controller.isPublic && !user?.isEmailVerified) return NOT_SIGNED_IN;

  const parsed = parseInput(controller.schema, data);
  if (parsed.refusal) return parsed;

  const request = { input: parsed.data, user, ipAddress };
  if (!controller.roles) return controller.handle(request, services);

  const member = await services.database.getRow('memberships', user.id);
  if (!member?.active || !controller.roles.includes(member.role)) return NO_ACCESS;
  return controller.handle({ ...request, member }, services);
};
