import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';
import { ToastProvider } from '@/common/components/ToastProvider';
import { DeviceServicesContext } from '@/common/hooks/useDeviceServices';
import { PaymentView } from '@/device/PaymentView';
import { createI18n } from '@/i18n/createI18n';
import { pressButton } from '@/tests/support/app/interactions';
import { PaymentSheet } from './PaymentSheet';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAYMENT_URL = 'https://pay.example/1';
const onClose = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue();
  render(
    <I18nextProvider i18n={await createI18n('en')}>
      <DeviceServicesContext value={{ PaymentView }}>
        <ToastProvider>
          <PaymentSheet paymentUrl={PAYMENT_URL} onClose={onClose} />
        </ToastProvider>
      </DeviceServicesContext>
    </I18nextProvider>,
  );
});

function emitWebViewEvent(name, event) {
  return fireEventAsync(screen.UNSAFE_getByType('WebView'), name, event);
}

it.each([
  ['error', /The payment page did not load/],
  ['loadSubResourceError', /Part of the page did not load/],
])('offers the browser after a TLS failure reported as %s', async (eventName, expectedText) => {
  await emitWebViewEvent(eventName, {
    nativeEvent: { code: 3, description: 'SSL error: The certificate authority is not trusted' },
  });

  await pressButton(expectedText);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL);
});

it('clears the warning about a missing bank app when another one opens', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await emitWebViewEvent('shouldStartLoadWithRequest', { url: 'missingbank://qr.example/AD1' });
  await screen.findByText(/Choose another way to pay/);

  await emitWebViewEvent('shouldStartLoadWithRequest', { url: 'installedbank://qr.example/AD1' });

  expect(screen.queryByText(/Choose another way to pay/)).not.toBeOnTheScreen();
});
