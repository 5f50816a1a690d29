import type { MenuItem } from '@balam/contract/foodBans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { ColorRole } from '@/common/theme';
import { joinDetails } from '@/common/utils/text';

const STATUS_COLORS = {
  synced: 'primary',
  notSynced: 'warning',
  notAtSchool: 'warning',
  unbanNotSynced: 'warning',
} satisfies Record<string, ColorRole>;

function getStatus({ ban, isUnbanPending }: MenuItem): keyof typeof STATUS_COLORS | null {
  if (!ban) return isUnbanPending ? 'unbanNotSynced' : null;
  if (!ban.appliesAtSchool) return 'notAtSchool';
  return ban.isSynced ? 'synced' : 'notSynced';
}

/** Says what the till does with a dish whose ban is set or was just removed. */
export function BanStatus({ item }: { item: MenuItem }): ReactNode {
  const { t } = useTranslation('foodBans');
  const { formatDateTime } = useFormatters();
  const { ban } = item;
  const status = getStatus(item);
  if (!status) return null;

  return (
    <>
      <Text variant="label" color={STATUS_COLORS[status]}>
        {joinDetails(t(status), ban && !ban.isCreatedByCurrentParent && t('byAnotherParent'))}
      </Text>
      {ban?.lastRefusedAt && (
        <Text variant="caption" color="secondaryText">
          {t('lastRefused', { time: formatDateTime(ban.lastRefusedAt, 'dayMonth') })}
        </Text>
      )}
    </>
  );
}
