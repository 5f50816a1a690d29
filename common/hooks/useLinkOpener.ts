import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToasts } from './useToasts';

/** Returns a function that opens `url` in another app, and says so when the phone has none for it. */
export function useLinkOpener(): (url: string) => void {
  const { t } = useTranslation('help');
  const { showToast } = useToasts();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast({ id: url, icon: 'alert', tone: 'error', text: t('linkFailed') }),
    );
  };
}
