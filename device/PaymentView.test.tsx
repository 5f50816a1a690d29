import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaymentView } from './PaymentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const onReturn = jest.fn();
const onError = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue();
  render(<PaymentView paymentUrl="https://pay.example/1" onReturn={onReturn} onError={onError} />);
});

function requestLoad(url) {
  return screen.root.props.onShouldStartLoadWithRequest({ url });
}

it.each(['https://acs.issuer.example/3ds', 'about:blank', 'about:srcdoc'])('loads %s', (url) => {
  expect(requestLoad(url)).toBe(true);
});

it.each([
  'http://pay.example/1',
  'javascript:alert(1)',
  'file:///data/app',
  'intent://x#Intent;scheme=file;end',
])('blocks %s', (url) => {
  expect(requestLoad(url)).toBe(false);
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
