import type { Spending } from '@balam/contract/spending';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/common/components/Icon';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { SPACING } from '@/common/theme';
import { SpendingChart } from './SpendingChart';
import { TopItems } from './TopItems';

export function SpendingSummary({ spending }: { spending: Spending }): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  const { cafeteriaTotal, transportTotal, days, topItems } = spending;
  const legend = [
    { kind: 'cafeteria', total: cafeteriaTotal, color: 'primary' },
    { kind: 'transport', total: transportTotal, color: 'transport' },
  ] as const;

  return (
    <>
      <View accessible>
        <Text variant="detail" color="secondaryText">
          {t('spent')}
        </Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(cafeteriaTotal + transportTotal)}
        </Text>
      </View>
      <View style={styles.legend}>
        {legend.map(({ kind, total, color }) => (
          <View key={kind} style={styles.legendItem}>
            <Icon name="ellipse" color={color} size="xs" />
            <Text
              variant="detail"
              color="secondaryText"
            >{`${t(`kinds.${kind}`)} ${formatMoney(total)}`}</Text>
          </View>
        ))}
      </View>
      {days.some((day) => day.cafeteria > 0 || day.transport > 0) && <SpendingChart days={days} />}
      {topItems.length > 0 && <TopItems items={topItems} />}
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
