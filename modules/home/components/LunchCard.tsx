import type { Child } from '@balam/contract/children';
import type { Summary } from '@balam/contract/summary';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { Text } from '@/common/components/Text';
import { ValueRow } from '@/common/components/ValueRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useFreshness } from '@/common/hooks/useFreshness';
import { SPACING } from '@/common/theme';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { PurchaseItems } from '@/modules/expenses/components/PurchaseItems';

interface LunchCardProps {
  child: Child;
  summary: Summary;
  fetchedAt: number;
}

export function LunchCard({ child, summary, fetchedAt }: LunchCardProps): ReactNode {
  const { t } = useTranslation('home');
  const { formatSignedMoney } = useFormatters();
  const today = useSchoolToday(child);
  const { level, knownDate, knownTime } = useFreshness(
    { fetchedAt, syncedThrough: summary.syncedThrough },
    child.schoolUtcOffsetMinutes,
  );
  const lunch = summary.date < today ? null : summary.lunch;

  function describeMissingLunch(): string {
    if (summary.date < today || knownDate < today) return t('lunch.unknown');
    return level === 'complete' ? t('lunch.none') : t('lunch.noneAsOf', { time: knownTime });
  }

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
        <>
          <PurchaseItems items={lunch.items} discount={lunch.discountTotal} total={lunch.total} />
          {lunch.refundedTotal > 0 && (
            <ValueRow
              isTotal
              label={t('lunch.refunded')}
              value={formatSignedMoney(lunch.refundedTotal)}
              valueColor="success"
            />
          )}
        </>
      ) : (
        <Text variant="detail" color="secondaryText">
          {describeMissingLunch()}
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
