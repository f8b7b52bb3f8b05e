import { useCallback, useEffect, useRef, useState } from 'react';
import { HAS_STREET_PACK, readMapPage, readTilePack } from '../services/map/mapAssets';
import { UserError } from '../utils/errors';
import { useServices } from './useServices';

/**
 * The app's end of the protocol in mapPage/bridge.js: loads the page, sends it `scene`, and serves its tile reads.
 * Returns the props of `MapFrame`, and a `status` of "loading", "rendered" or "failed".
 */
export const useMapBridge = (scene) => {
  const { reportError } = useServices();
  const frameRef = useRef(null);
  const [html, setHtml] = useState(null);
  const [status, setStatus] = useState('loading');
  const [pageLoadCount, setPageLoadCount] = useState(0);
  const sceneMessage = JSON.stringify({ type: 'scene', scene: { ...scene, hasStreetPack: HAS_STREET_PACK } });

  const handleError = useCallback(
    (error) => {
      if (!(error instanceof UserError)) reportError(error, 'map');
      setStatus('failed');
    },
    [reportError],
  );

  useEffect(() => {
    readMapPage().then(setHtml, handleError);
  }, [handleError]);

  useEffect(() => {
    if (pageLoadCount > 0) frameRef.current?.postMessage(sceneMessage);
  }, [pageLoadCount, sceneMessage]);

  const sendBytes = async (request) => {
    const base64 = await readTilePack(request);
    frameRef.current?.postMessage(JSON.stringify({ type: 'bytes', requestId: request.requestId, base64 }));
  };

  const handleMessage = (data) => {
    const message = JSON.parse(data);
    if (message.type === 'ready') setPageLoadCount((count) => count + 1);
    if (message.type === 'read') sendBytes(message).catch(handleError);
    if (message.type === 'rendered') setStatus('rendered');
    if (message.type === 'error') handleError(new Error(`The map page failed: ${message.description}`));
  };

  return { status, html, frameRef, handleMessage };
};
