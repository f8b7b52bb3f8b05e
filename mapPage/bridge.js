// The page's end of the message bridge. Every message is a JSON string with a `type`.
//   page to app: ready, read { requestId, packName, offset, length }, rendered, error { description }
//   app to page: scene { scene }, bytes { requestId, base64 }

const resolversByRequestId = new Map();
let lastRequestId = 0;

const decodeBase64 = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;

/** Sends `message` to the host: react-native-webview on a phone, or the iframe's parent in a browser. */
export const sendMessage = (message) => {
  const text = JSON.stringify(message);
  if (window.parent === window) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
};

/** Returns a PMTiles source that asks the app for byte ranges of a bundled pack. */
export const createPackSource = (packName) => ({
  getKey: () => packName,
  getBytes: (offset, length) =>
    new Promise((resolve) => {
      lastRequestId += 1;
      resolversByRequestId.set(lastRequestId, resolve);
      sendMessage({ type: 'read', requestId: lastRequestId, packName, offset, length });
    }),
});

/** Calls `onScene(scene)` for each scene from the app, and tells the app that the page is listening. */
export const connectToApp = (onScene) => {
  const handleMessage = ({ data }) => {
    const message = JSON.parse(data);
    if (message.type === 'scene') onScene(message.scene);
    if (message.type === 'bytes') {
      resolversByRequestId.get(message.requestId)?.({ data: decodeBase64(message.base64) });
      resolversByRequestId.delete(message.requestId);
    }
  };
  // Android dispatches a non-bubbling event on `document`, which `window` sees only in the capture phase.
  window.addEventListener('message', handleMessage, { capture: true });
  sendMessage({ type: 'ready' });
};
