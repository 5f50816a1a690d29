import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PaymentViewProps } from '@/common/services/deviceServices';
import { decidePaymentNavigation, isReturnUrl, type LoadRequest } from './paymentNavigation';

/** Opens the first of `urls` that an installed app handles, or rejects. */
async function openFirstUrl([url, ...otherUrls]: string[]): Promise<void> {
  if (!url) throw new Error('No installed app handles any of the URLs');
  await Linking.openURL(url).catch(() => openFirstUrl(otherUrls));
}

export function PaymentView({
  paymentUrl,
  onReturn,
  onError,
  onBankAppOpen,
}: PaymentViewProps): ReactNode {
  const [crashCount, setCrashCount] = useState(0);

  function remountWebView(): void {
    setCrashCount(crashCount + 1);
  }

  function shouldStartLoad(request: LoadRequest): boolean {
    if (isReturnUrl(request.url)) onReturn();
    const navigation = decidePaymentNavigation(request, paymentUrl);
    if (navigation.action === 'openApp') {
      openFirstUrl(navigation.appUrls).then(onBankAppOpen, () => onError('bankAppMissing'));
    }
    if (navigation.action === 'block') onError(request.isTopFrame ? 'loadFailed' : 'partlyLoaded');
    return navigation.action === 'load';
  }

  return (
    <WebView
      key={crashCount}
      source={{ uri: paymentUrl }}
      startInLoadingState
      // A bank's cookies must not reach the next parent who signs in on this phone.
      incognito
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
      // Android reports a TLS failure in a frame or after a redirect only here.
      onLoadSubResourceError={() => onError('partlyLoaded')}
      renderError={() => <></>}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
    />
  );
}
