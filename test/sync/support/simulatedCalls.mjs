export const CALL_TIMEOUT_MS = 30_000;

/** What can happen to one call. The last two cut the connection when only one of its results has arrived. */
export const CALL_FAULTS = [
  'dropRequest',
  'dropReply',
  'repeatRequest',
  'delayRequest',
  'delayReply',
  'refuseAsRateLimited',
  'disconnectAfterReply',
  'disconnectAfterSnapshot',
];

const RATE_LIMITED = { refusal: { code: 'rate_limited', message: 'Try again in a minute.' } };

const createCallError = (code) => Object.assign(new Error(`The call failed: code=${code}`), { code });
const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** Returns `api.callFunction` for a device. Each call that carries commands consumes one of `device.callFaults`. */
export const createSimulatedCaller =
  ({ clock, random, server }, device, appProcess) =>
  (name, data) =>
    new Promise((resolve, reject) => {
      const { setTimeout, clearTimeout } = appProcess.globals;
      const timeoutTimer = setTimeout(() => reject(createCallError('functions/deadline-exceeded')), CALL_TIMEOUT_MS);
      const rejectAsInternal = () => reject(createCallError('functions/internal'));
      if (device.network === 'unresponsive') return;
      if (device.network !== 'online') {
        // The SDK rejects a login page that is HTML, but passes on one that is JSON with a `result`.
        setTimeout(device.network === 'loginPage' ? () => resolve('Accept the terms') : rejectAsInternal, 5);
        return;
      }

      const fault = data.commands?.length > 0 ? device.callFaults.shift() : undefined;
      if (fault === 'dropRequest') return;
      const getLatencyMs = (isDelayed) => random.nextInt(10, isDelayed ? 2 * CALL_TIMEOUT_MS : 200);
      const request = { name, data: cloneJson(data), user: device.isTokenExpired ? null : device.disk.authUser };

      const deliverReply = (reply) => {
        clearTimeout(timeoutTimer);
        if (fault === 'disconnectAfterSnapshot') device.setNetwork('offline');
        if (device.network === 'online') resolve(cloneJson(reply));
        else rejectAsInternal();
        if (fault === 'disconnectAfterReply') device.setNetwork('offline');
      };

      const deliverRequest = async () => {
        const reply = fault === 'refuseAsRateLimited' ? RATE_LIMITED : await server.handleCall(request);
        if (fault === 'dropReply') return;
        const latencyMs = { disconnectAfterReply: 0, disconnectAfterSnapshot: 1000 }[fault];
        setTimeout(() => deliverReply(reply), latencyMs ?? getLatencyMs(fault === 'delayReply'));
      };

      // A request that has left the device arrives even if the app is killed.
      clock.setTimeout(deliverRequest, getLatencyMs(fault === 'delayRequest'));
      if (fault === 'repeatRequest') clock.setTimeout(() => server.handleCall(request), getLatencyMs(true));
    });
