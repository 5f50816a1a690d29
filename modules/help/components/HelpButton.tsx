import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common/components/IconButton';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';

/** Opens Help from a screen's header. */
export function HelpButton(): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useMainNavigation();
  return (
    <IconButton
      icon="help-circle-outline"
      color="primary"
      label={t('screens.Help')}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
