/** A PushService with no transport: it reaches only a user who is registered with the same instance. */
export const createInAppPush = () => {
  const callbacks = new Set();
  let registeredUserId = null;

  return {
    register: async (userId) => {
      registeredUserId = userId;
      return async () => {
        if (registeredUserId === userId) registeredUserId = null;
      };
    },
    onReceive: (callback) => {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    send: async (userId, payload) => {
      if (userId === registeredUserId) callbacks.forEach((callback) => callback(payload));
    },
  };
};
