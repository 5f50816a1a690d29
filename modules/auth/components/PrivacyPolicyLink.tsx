import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useLinkOpener } from '@/common/hooks/useLinkOpener';

export function PrivacyPolicyLink(): ReactNode {
  const { t } = useTranslation('help');
  const { privacyPolicyUrl } = useDeviceServices().buildInfo;
  const openLink = useLinkOpener();
  if (!privacyPolicyUrl) return null;

  return (
    <Touchable role="link" onPress={() => openLink(privacyPolicyUrl)} style={styles.link}>
      <Text variant="detailStrong" color="primary" isCentered>
        {t('privacyPolicy')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
});
