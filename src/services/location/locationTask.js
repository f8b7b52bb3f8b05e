import { useSessionStore } from '../../store/useSessionStore';
import { locationUpdates } from './locationUpdates';

/**
 * Routes position updates to the running session. In a headless start the first update arrives before the saved
 * session has loaded, so each handler waits for `sessionRestored`.
 */
export const defineLocationTask = (sessionRestored) => {
  const runInSession = async (callback) => {
    await sessionRestored;
    const { session } = useSessionStore.getState();
    await (session ? callback(session.location) : locationUpdates.stop());
  };

  locationUpdates.setHandlers({
    onSample: (sample) => runInSession((location) => location.handleSample(sample)),
    onError: () => runInSession((location) => location.reconcile()),
  });
};
