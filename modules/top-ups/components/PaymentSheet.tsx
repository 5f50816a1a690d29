import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Linking, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/common/components/Banner';
import { IconButton } from '@/common/components/IconButton';
import { Text } from '@/common/components/Text';
import { ToastHost } from '@/common/components/ToastHost';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import type { PaymentErrorCode } from '@/common/services/deviceServices';
import { createStylesHook, SPACING } from '@/common/theme';

interface PaymentSheetProps {
  paymentUrl: string;
  /** The page has reached its end, which says nothing about the result. */
  onReturn: () => void;
  onClose: () => void;
}

export function PaymentSheet({ paymentUrl, onReturn, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { PaymentView } = useDeviceServices();
  const [errorCode, setErrorCode] = useState<PaymentErrorCode>();

  // Some banks use a root certificate that a browser can have and the WebView does not.
  function openInBrowser(): void {
    Linking.openURL(paymentUrl).then(onClose, () => setErrorCode('loadFailed'));
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.sheet, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
          <Text role="heading" variant="heading" isCentered style={styles.fill}>
            {t('sheet.title')}
          </Text>
          <IconButton
            icon="open-outline"
            label={t('sheet.openInBrowser')}
            onPress={openInBrowser}
          />
        </View>
        {errorCode && (
          <View style={styles.error}>
            <Banner
              icon="alert-circle"
              tone="warning"
              text={t(`sheet.${errorCode}`)}
              onPress={errorCode === 'bankAppMissing' ? undefined : openInBrowser}
            />
          </View>
        )}
        {/* The iOS WebView avoids the keyboard by itself. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.fill}
        >
          <PaymentView
            paymentUrl={paymentUrl}
            onReturn={onReturn}
            onError={setErrorCode}
            onBankAppOpen={() => setErrorCode(undefined)}
          />
        </KeyboardAvoidingView>
        <ToastHost edge="bottom" onOpen={onClose} />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  error: { padding: SPACING.sm },
  fill: { flex: 1 },
}));
