import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0, pointerEvents: 'none' };

export const MapFrame = ({ ref, html, onMessage }) => {
  const iframeRef = useRef(null);

  // A sandboxed frame has an opaque origin, which only "*" can address.
  useImperativeHandle(ref, () => ({ postMessage: (text) => iframeRef.current.contentWindow.postMessage(text, '*') }));

  useLayoutEffect(() => {
    const handleMessage = ({ source, data }) => {
      if (source === iframeRef.current.contentWindow && typeof data === 'string') onMessage(data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={iframeRef} title="Map" srcDoc={html} sandbox="allow-scripts" tabIndex={-1} style={FRAME_STYLE} />;
};
