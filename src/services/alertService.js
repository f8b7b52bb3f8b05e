import { createStore } from 'zustand';

/**
 * Chooses the notification that the in-app banner shows. One notification can arrive both as a push and as a row,
 * and is shown once.
 */
export const startAlerts = (member, sync, { pushService, reportError }) => {
  const store = createStore(() => ({ notification: null }));
  const shownIds = new Set();
  const startedAt = Date.now();

  const showNotification = (notification) => {
    if (shownIds.has(notification.id)) return;
    shownIds.add(notification.id);
    store.setState({ notification });
  };

  const unsubscribeFromRows = sync.viewStore.subscribe(() => {
    const serverStartTime = sync.clock.toServerTime(startedAt);
    sync
      .getRows('notifications')
      .filter(({ read, at }) => !read && at > serverStartTime)
      .forEach(showNotification);
  });
  const unsubscribeFromPush = pushService?.onReceive(showNotification);
  const registration = pushService?.register(member.id).catch((error) => reportError(error, 'registerPush'));

  return {
    store,
    dismiss: () => store.setState({ notification: null }),
    stop: () => {
      unsubscribeFromRows();
      unsubscribeFromPush?.();
      // Not awaited: signing out must not wait for the network or for a permission prompt.
      registration?.then((unregister) => unregister?.()).catch((error) => reportError(error, 'unregisterPush'));
    },
  };
};
