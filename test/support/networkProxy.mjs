import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { LOOPBACK_HOST } from '../../dev/environment.mjs';

const PORTAL_HEADERS = {
  'Content-Type': 'text/html',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*, authorization',
  'Access-Control-Allow-Methods': '*',
};

/**
 * Starts an HTTP proxy that stands for one device's network, and forwards to loopback only. The app's own files
 * always load, as an installed app's would. The mode decides what happens to every other request: "online"
 * forwards it, "offline" resets it, and "portal" answers it with a login page.
 */
export const startNetworkProxy = async (appPort) => {
  const openResponses = new Set();
  let mode = 'online';
  let roundTripDelayMs = 0;
  let responseListener = null;

  const runAfterDelay = (callback) => (roundTripDelayMs > 0 ? setTimeout(callback, roundTripDelayMs / 2) : callback());

  const forwardRequest = (request, response, schedule, onData) => {
    const upstream = sendRequest(
      request.url,
      { method: request.method, headers: request.headers, agent: false },
      (reply) => {
        schedule(() => response.writeHead(reply.statusCode, reply.headers));
        reply.on('data', (chunk) => schedule(() => response.write(chunk)));
        if (onData) reply.on('data', onData);
        reply.on('end', () => schedule(() => response.end()));
      },
    );
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  };

  const server = createServer((request, response) => {
    const { hostname, port } = new URL(request.url);
    if (hostname !== LOOPBACK_HOST) return response.destroy();
    if (Number(port) === appPort) return forwardRequest(request, response, (callback) => callback());
    if (mode === 'offline') return response.destroy();
    if (mode === 'portal') return response.writeHead(200, PORTAL_HEADERS).end('<h1>Guest Wi-Fi login</h1>');

    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    return runAfterDelay(() => forwardRequest(request, response, runAfterDelay, (chunk) => responseListener?.(chunk)));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    setMode: (nextMode) => {
      mode = nextMode;
      if (mode !== 'online') openResponses.forEach((response) => response.destroy());
    },
    setRoundTripDelay: (delayMs) => {
      roundTripDelayMs = delayMs;
    },
    /** `listener(chunk)` receives what the servers send. */
    setResponseListener: (listener) => {
      responseListener = listener;
    },
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
