import { hasPosition, isLocationOff, isTravellingTo, reportLocationOff } from '@mendward/domain';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { locationUpdates } from './locationUpdates';
import { createPingSender } from './pingSender';

const canLocate = async () => (await getForegroundPermissionsAsync()).granted && hasServicesEnabledAsync();

/**
 * Samples the position while one of the member's tickets is `en_route`. It follows the rows rather than a tap, so it
 * resumes after a restart and stops at arrival, decline or handover.
 */
export const startLocationSharing = (member, sync, { api, reportError }) => {
  const store = createStore(() => ({ status: 'off', sample: null }));
  const runExclusive = pLimit(1);
  let trips = [];
  let hasPrompted = false;
  let isPrompting = false;

  const promptForPermission = async () => {
    hasPrompted = true;
    isPrompting = true;
    await requestForegroundPermissionsAsync().catch((error) => reportError(error, 'requestLocationPermission'));
    isPrompting = false;
    await reconcile();
  };

  const stopSampling = async (status) => {
    await locationUpdates.stop();
    store.setState({ status });
  };

  const updateSampling = async () => {
    // In the background no prompt can show and Android refuses to start updates, but registered ones keep arriving.
    const isInForeground = AppState.currentState !== 'background';
    if (trips.length === 0) {
      hasPrompted = false;
      await stopSampling('off');
    } else if (await canLocate()) {
      if (!isInForeground) return;
      await locationUpdates.start();
      store.setState({ status: 'on' });
    } else if (isInForeground && !hasPrompted) {
      // Not awaited: an unanswered prompt must not block arrival or sign-out.
      promptForPermission();
    } else if (!isPrompting) {
      await stopSampling('unavailable');
    }
  };

  const publishTrip = async (trip) => {
    const { ticket } = trip;
    const { status, sample } = store.getState();
    // The rules accept a ping only once the server has the ticket as en_route.
    if (ticket.isPending) return;

    if (status !== 'unavailable') {
      trip.hasReportedOff = false;
      if (sample) await trip.sender.sendSample(ticket, sample);
    } else if (!trip.hasReportedOff) {
      // Reported once, so that a second device without location does not keep clearing the first one's ETA.
      trip.hasReportedOff = true;
      trip.sender.reset();
      if (!isLocationOff(ticket)) await sync.send(reportLocationOff, { ticketId: ticket.id });
    }
  };

  const publishTrips = () => Promise.all(trips.map(publishTrip)).catch((error) => reportError(error, 'publishTrip'));

  const reconcile = async () => {
    await runExclusive(updateSampling).catch((error) => {
      store.setState({ status: 'unavailable' });
      reportError(error, 'updateSampling');
    });
    publishTrips();
  };

  const updateTrips = () => {
    const wasTravelling = trips.length > 0;
    trips = sync
      .getRows('tickets')
      .filter((ticket) => isTravellingTo(ticket, member) && !ticket.decline && hasPosition(ticket.hospital))
      .map((ticket) => {
        const trip = trips.find((candidate) => candidate.ticket.id === ticket.id);
        return trip ? { ...trip, ticket } : { ticket, sender: createPingSender({ api, clock: sync.clock }) };
      });
    const isTravelling = trips.length > 0;
    if (isTravelling === wasTravelling) publishTrips();
    else reconcile();
  };

  const storeSample = (sample) => store.setState({ sample: { ...sample, at: sync.clock.toServerTime(sample.at) } });

  const unsubscribeFromRows = sync.viewStore.subscribe(updateTrips);
  // The user may have changed the permission in Settings.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') reconcile();
  });
  updateTrips();

  return {
    /** `status` is "off", "on" or "unavailable". `sample` is the latest position, with `at` in server time. */
    store,
    reconcile,
    promptForPermission,
    /** Resolves once the sample is sent or dropped, so that the OS keeps a background task alive until then. */
    handleSample: async (sample) => {
      storeSample(sample);
      // Updates can outlive their trip when the app is killed, since the OS keeps the task registered.
      await (trips.length > 0 ? publishTrips() : reconcile());
    },
    /** Updates `sample` for the map, without a prompt. Having no fix is normal indoors, and is not an error. */
    refreshSample: async () => {
      if (await canLocate()) await locationUpdates.getSample().then(storeSample, () => {});
    },
    stop: () => {
      unsubscribeFromRows();
      appStateSubscription.remove();
      trips = [];
      return reconcile();
    },
  };
};
