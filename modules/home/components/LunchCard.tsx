import type { Summary } from '@balam/contract/summary';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { Text } from '@/common/components/Text';
import { SPACING } from '@/common/theme';
import { PurchaseItems } from '@/modules/expenses/components/PurchaseItems';

export function LunchCard({ summary, today }: { summary: Summary; today: string }): ReactNode {
  const { t } = useTranslation('home');
  const isOfEarlierDay = summary.date < today;
  const lunch = isOfEarlierDay ? null : summary.lunch;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('lunch.title')}
        </Text>
        {lunch && (
          <Text variant="detail" color="secondaryText" isTabular>
            {getTimePart(lunch.paidAt)}
          </Text>
        )}
      </View>
      {lunch ? (
        <PurchaseItems items={lunch.items} total={lunch.total} />
      ) : (
        <Text variant="detail" color="secondaryText">
          {isOfEarlierDay ? t('lunch.unknown') : t('lunch.none')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
