import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaymentView } from './PaymentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const FALLBACK_URL = 'https://bank.example/pay?id=1&sum=300';
const FALLBACK_FIELD = `S.browser_fallback_url=${encodeURIComponent(FALLBACK_URL)}`;

const onReturn = jest.fn();
const onError = jest.fn();
const onBankAppOpen = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue();
  render(
    <PaymentView
      paymentUrl="https://pay.example/1"
      onReturn={onReturn}
      onError={onError}
      onBankAppOpen={onBankAppOpen}
    />,
  );
});

function requestLoad(url, isTopFrame = true) {
  return screen.root.props.onShouldStartLoadWithRequest({ url, isTopFrame });
}

it.each(['https://acs.issuer.example/3ds', 'about:blank', 'about:blank#3ds', 'about:srcdoc'])(
  'loads %s',
  (url) => {
    expect(requestLoad(url)).toBe(true);
  },
);

it.each([
  'http://pay.example/1',
  'javascript:alert(1)',
  'file:///data/app',
  'blob:https://pay.example/1',
])('blocks and reports the page %s', (url) => {
  expect(requestLoad(url)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(onError).toHaveBeenCalledWith('loadFailed');
});

it.each(['blob:https://acs.issuer.example/1', 'about:blank#3ds'])('loads the frame %s', (url) => {
  expect(requestLoad(url, false)).toBe(true);
});

it('blocks and reports a frame without TLS', () => {
  expect(requestLoad('http://acs.issuer.example/3ds', false)).toBe(false);
  expect(onError).toHaveBeenCalledWith('partlyLoaded');
});

it('keeps no cookies between payments', () => {
  expect(screen.root).toHaveProp('incognito', true);
});

it('opens the fallback page of an intent without a scheme', () => {
  requestLoad(`intent://qr.example/AD1#Intent;package=ru.bank;${FALLBACK_FIELD};end`);

  expect(Linking.openURL.mock.calls).toEqual([[FALLBACK_URL]]);
});

it('opens the fallback page of an intent whose app is not installed', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  requestLoad(`intent://qr.example/AD1#Intent;scheme=bank;${FALLBACK_FIELD};end`);

  await waitFor(() => expect(onBankAppOpen).toHaveBeenCalled());
  expect(Linking.openURL.mock.calls).toEqual([['bank://qr.example/AD1'], [FALLBACK_URL]]);
});

it.each([
  'intent://qr.example/AD1#Intent;package=ru.bank;end',
  'intent://x#Intent;scheme=file;end',
  'intent://x#Intent;S.browser_fallback_url=javascript%3Aalert(1);end',
  'intent://x#Intent;S.browser_fallback_url=%E0%A4%A;end',
])('opens nothing for %s and reports it', async (url) => {
  expect(requestLoad(url)).toBe(false);

  await waitFor(() => expect(onError).toHaveBeenCalledWith('bankAppMissing'));
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it.each([
  'bank100000000111://qr.example/AD1',
  'intent://qr.example/AD1#Intent;package=ru.bank;scheme=bank100000000111;end',
])('opens the bank app for %s', (url) => {
  expect(requestLoad(url)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('bank100000000111://qr.example/AD1');
});

it('reports a bank app that is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));

  requestLoad('bank100000000111://qr.example/AD1');

  await waitFor(() => expect(onError).toHaveBeenCalledWith('bankAppMissing'));
});

it('detects the return URL after a POST', () => {
  fireEvent(screen.root, 'navigationStateChange', {
    url: 'https://api.example/payment-return?order=1',
  });

  expect(onReturn).toHaveBeenCalled();
});

it('does not take a return URL in a query for the return', () => {
  requestLoad('https://pay.example/1?next=https://api.example/payment-return');

  expect(onReturn).not.toHaveBeenCalled();
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'mounts a new WebView after %s',
  (eventName) => {
    const crashedWebView = screen.root;

    fireEvent(crashedWebView, eventName);

    expect(screen.root === crashedWebView).toBe(false);
  },
);
