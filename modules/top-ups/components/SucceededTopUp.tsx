import { hasLeftSchool, type Child } from '@balam/contract/children';
import type { TopUp } from '@balam/contract/topUps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { FormScreen } from '@/common/components/FormScreen';
import { IconBadge } from '@/common/components/IconBadge';
import { Text } from '@/common/components/Text';
import { ValueRow } from '@/common/components/ValueRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { SPACING } from '@/common/theme';
import { joinDetails } from '@/common/utils/text';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';

/** Returns the next child in the family's order who can be topped up, wrapping around. */
function findNextSibling(children: Child[], childId: string): Child | undefined {
  const index = children.findIndex(({ id }) => id === childId);
  return [...children.slice(index + 1), ...children.slice(0, index)].find(
    (child) => !hasLeftSchool(child, child.today.date),
  );
}

export function SucceededTopUp({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const { formatMoney, formatSignedMoney, formatDateTime } = useFormatters();
  const { linkedChildren, getChildName } = useChildSelection();
  const navigation = useMainNavigation();
  const { childId, accountKind, amount, creditedAmount, creditedAt, accountBalance, fee } = topUp;
  const child = linkedChildren.find(({ id }) => id === childId);
  const sibling = findNextSibling(linkedChildren, childId);

  return (
    <FormScreen footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}>
      <View style={styles.content}>
        <View style={styles.summary}>
          <IconBadge icon="checkmark" tone="success" isLarge />
          <Text variant="amount">{formatSignedMoney(creditedAmount ?? amount)}</Text>
          <Text role="heading" color="secondaryText" isCentered>
            {joinDetails(child && getChildName(child), t(`succeeded.title.${accountKind}`))}
          </Text>
        </View>
        <Card>
          {accountBalance !== null && (
            <ValueRow
              isTotal
              label={t(`succeeded.balance.${accountKind}`)}
              value={formatMoney(accountBalance)}
            />
          )}
          <ValueRow label={t('common:fee')} value={formatMoney(fee)} />
          {creditedAt && (
            <ValueRow label={t('succeeded.time')} value={formatDateTime(creditedAt, 'dayMonth')} />
          )}
        </Card>
        {/* In the footer, the toast of this top-up's push would cover it. */}
        {sibling && (
          <Button
            variant="secondary"
            label={t('succeeded.sibling', { name: getChildName(sibling) })}
            onPress={() =>
              navigation.replace('TopUp', { childId: sibling.id, accountKind, amount })
            }
          />
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0.5, justifyContent: 'center', gap: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.sm },
});
