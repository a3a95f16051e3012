import { WebView } from 'react-native-webview';

import type { WebPageProps } from '../../shared/services/PlatformComponents';

export const WebPage = ({ url, onLoad, onError }: WebPageProps) => (
  <WebView
    incognito
    source={{ uri: url }}
    // The library hands a URL outside this list to other apps. With "*" the check below decides.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={request =>
      request.url === url || request.url.startsWith('https://')
    }
    setSupportMultipleWindows={false}
    onLoad={onLoad}
    onError={onError}
    onHttpError={onError}
  />
);
