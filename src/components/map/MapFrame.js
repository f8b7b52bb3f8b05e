import { useReducer } from 'react';
import { WebView } from 'react-native-webview';

/** Runs `html` in isolation. `ref.postMessage(text)` and `onMessage(text)` carry strings each way. */
export const MapFrame = ({ ref, html, onMessage }) => {
  // The OS may kill the page's process while the maps app is in front, and Android cannot reuse that WebView.
  const [mountCount, remount] = useReducer((count) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      ref={ref}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
    />
  );
};
