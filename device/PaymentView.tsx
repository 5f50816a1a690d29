import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PaymentViewProps } from '@/common/services/deviceServices';
import { decidePaymentNavigation, isReturnUrl } from './paymentNavigation';

export function PaymentView({ paymentUrl, onReturn, onError }: PaymentViewProps): ReactNode {
  const [crashCount, setCrashCount] = useState(0);

  function remountWebView(): void {
    setCrashCount(crashCount + 1);
  }

  function shouldStartLoad({ url }: { url: string }): boolean {
    if (isReturnUrl(url)) onReturn();
    const navigation = decidePaymentNavigation(url, paymentUrl);
    if (navigation.action === 'openApp') {
      Linking.openURL(navigation.appUrl).catch(() => onError('bankAppMissing'));
    }
    return navigation.action === 'load';
  }

  return (
    <WebView
      key={crashCount}
      source={{ uri: paymentUrl }}
      startInLoadingState
      // A URL outside the whitelist would skip onShouldStartLoadWithRequest.
      originWhitelist={['*']}
      // Android would load a popup invisibly.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Android skips onShouldStartLoadWithRequest after a POST.
      onNavigationStateChange={({ url }) => {
        if (isReturnUrl(url)) onReturn();
      }}
      onError={() => onError('loadFailed')}
      renderError={() => <></>}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
    />
  );
}
