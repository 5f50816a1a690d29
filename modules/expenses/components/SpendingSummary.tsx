import type { Spending } from '@balam/contract/spending';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/common/components/Icon';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { SPACING } from '@/common/theme';
import { SpendingChart } from './SpendingChart';

export function SpendingSummary({ spending }: { spending: Spending }): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  const { cafeteriaTotal, transportTotal, topUpTotal, days } = spending;
  const totalText = formatMoney(cafeteriaTotal + transportTotal);
  const legend = [
    { kind: 'cafeteria', total: cafeteriaTotal, icon: 'ellipse', color: 'primary' },
    { kind: 'transport', total: transportTotal, icon: 'ellipse', color: 'transport' },
    { kind: 'topup', total: topUpTotal, icon: 'add', color: 'success' },
  ] as const;

  return (
    <>
      <Text aria-label={t('spent', { amount: totalText })} variant="amount">
        {totalText}
      </Text>
      <View style={styles.legend}>
        {legend.map(({ kind, total, icon, color }) => (
          <View key={kind} style={styles.legendItem}>
            <Icon name={icon} color={color} size="xs" />
            <Text
              variant="detail"
              color="secondaryText"
            >{`${t(`kinds.${kind}`)} ${formatMoney(total)}`}</Text>
          </View>
        ))}
      </View>
      {days.some((day) => day.cafeteria > 0 || day.transport > 0) && <SpendingChart days={days} />}
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginBottom: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
