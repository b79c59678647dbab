import { WebView } from 'react-native-webview';

/** Android's WebView cannot show a PDF, so the preview is the HTML that becomes one. */
export function PageView({ html }: { html: string }) {
  return (
    <WebView
      aria-label="Preview"
      source={{ html }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      setDisplayZoomControls={false}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
