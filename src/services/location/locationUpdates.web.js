// Polled, because watchPosition is silent while the device stands still. A browser locates only a visible page.
const POLL_INTERVAL_MS = 5000;
const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };

let handlers = null;
let pollTimer = null;

const getSample = async () => {
  const { coords } = await new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
  return { lat: coords.latitude, lng: coords.longitude, at: Date.now() };
};

const pollPosition = () => getSample().then(handlers.onSample, handlers.onError);

export const locationUpdates = {
  setHandlers: (nextHandlers) => {
    handlers = nextHandlers;
  },
  start: async () => {
    if (pollTimer !== null) return;
    pollTimer = setInterval(pollPosition, POLL_INTERVAL_MS);
    pollPosition();
  },
  stop: async () => {
    clearInterval(pollTimer);
    pollTimer = null;
  },
  getSample,
};
