import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandGradient } from '@/common/components/BrandGradient';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { RADII } from '@/common/theme';

export function BalanceCard({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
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
      </View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20, borderRadius: RADII.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
