import type { MenuItem } from '@balam/contract/foodBans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { SwitchRow } from '@/common/components/SwitchRow';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { joinDetails } from '@/common/utils/text';
import { useSetBanMutation } from '../services/foodBansApi';

export function MenuItemRow({ childId, item }: { childId: string; item: MenuItem }): ReactNode {
  const { t } = useTranslation('foodBans');
  const { formatMoney, formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const [setBan, { error, isLoading }] = useSetBanMutation();
  const { id, name, price, active, ban } = item;

  return (
    <SwitchRow
      title={name}
      subtitle={joinDetails(formatMoney(price), !active && t('inactive'))}
      isOn={ban !== null}
      isDisabled={isOffline}
      isBusy={isLoading}
      onChange={(isBanned) => setBan({ childId, menuItemId: id, isBanned })}
    >
      {ban && (
        <Text variant="label" color={ban.isSynced ? 'error' : 'warning'}>
          {joinDetails(
            ban.isSynced ? t('synced') : t('notSynced'),
            !ban.isCreatedByCurrentParent && t('byAnotherParent'),
          )}
        </Text>
      )}
      {ban?.lastRefusedAt && (
        <Text variant="label" color="secondaryText">
          {t('lastRefused', { time: formatDateTime(ban.lastRefusedAt, 'dayMonth') })}
        </Text>
      )}
      <ErrorBanner error={error} />
    </SwitchRow>
  );
}
