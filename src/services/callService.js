import { UnreachableError, UserError } from '../utils/errors';

/** Calls a function that the user waits for. Throws a `UserError` if it is refused or cannot be reached. */
export const callServer = async (api, name, data, options) => {
  const reply = await api.callFunction(name, data, options).catch((error) => {
    throw new UnreachableError(error);
  });
  if (reply.refusal) throw new UserError(reply.refusal.message);
  return reply;
};
