import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Resumes syncing as soon as the network or the app comes back, instead of at the next retry. */
export const watchConnectivity = (sync) => {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => (isConnected ? sync.resume() : sync.markOffline())),
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sync.resume();
    }),
  ];
  return { stop: () => subscriptions.forEach((subscription) => subscription.remove()) };
};
