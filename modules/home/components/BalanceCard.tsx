import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandGradient } from '@/common/components/BrandGradient';
import { Button } from '@/common/components/Button';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { RADII, SPACING } from '@/common/theme';

interface BalanceCardProps {
  child: Child;
  remainingDayCount: number | null;
  hasLeft: boolean;
  onTopUp: () => void;
}

export function BalanceCard({
  child,
  remainingDayCount,
  hasLeft,
  onTopUp,
}: BalanceCardProps): ReactNode {
  const { t } = useTranslation(['home', 'common', 'topUps']);
  const isOffline = useIsOffline();
  const { formatMoney } = useFormatters();
  const { balances, cardLastDigits } = child;

  return (
    <BrandGradient style={styles.card}>
      <View>
        <View style={styles.row}>
          <Text variant="detail" color="textOnBrand">
            {t('common:accounts.wallet')}
          </Text>
          <Text
            aria-label={t('cardEnding', { digits: cardLastDigits })}
            variant="detail"
            color="textOnBrand"
            isTabular
          >
            •• {cardLastDigits}
          </Text>
        </View>
        <Text variant="amount" color="textOnBrand" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(balances.wallet)}
        </Text>
        {remainingDayCount !== null && (
          <Text variant="detail" color="textOnBrand">
            {remainingDayCount === 0
              ? t('estimate.none')
              : t('estimate.days', { count: remainingDayCount })}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <View accessible>
          <Text variant="detail" color="textOnBrand">
            {t('common:accounts.transport')}
          </Text>
          <Text variant="heading" color="textOnBrand">
            {formatMoney(balances.transport)}
          </Text>
        </View>
        <Button
          variant="onBrand"
          label={t('topUp')}
          isDisabled={isOffline || hasLeft}
          onPress={onTopUp}
        />
      </View>
      {(isOffline || hasLeft) && (
        <Text variant="detail" color="textOnBrand">
          {hasLeft ? t('childLeft') : t('topUps:offline')}
        </Text>
      )}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
