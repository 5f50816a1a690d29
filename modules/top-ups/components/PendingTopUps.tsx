import type { TopUp } from '@balam/contract/topUps';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/common/components/Banner';
import { BottomSheet } from '@/common/components/BottomSheet';
import { Button } from '@/common/components/Button';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useWrite } from '@/common/hooks/useWrite';
import { SPACING } from '@/common/theme';
import { useCreatorDescriber } from '../hooks/useCreatorDescriber';
import { useDismissTopUpMutation } from '../services/topUpsApi';
import { PendingTopUpRow } from './PendingTopUpRow';

/** One row for all of a child's unfinished payments, with a sheet that continues or hides them. */
export function PendingTopUps({ topUps = [] }: { topUps?: TopUp[] }): ReactNode {
  const { t } = useTranslation('topUps');
  const { formatMoney } = useFormatters();
  const describeCreators = useCreatorDescriber();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [dismissTopUp] = useDismissTopUpMutation();
  const ownTopUps = topUps.filter(({ paymentUrl }) => paymentUrl);
  const { sendWrite, isSending } = useWrite({ isApplied: ownTopUps.length === 0 });

  const [newestTopUp] = topUps;
  if (!newestTopUp) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  async function hideOwnTopUps(): Promise<void> {
    await Promise.all(ownTopUps.map(({ id }) => dismissTopUp(id).unwrap()));
    setIsSheetOpen(false);
  }

  const title =
    topUps.length === 1
      ? t('unfinished.one', { amount: formatMoney(newestTopUp.amount) })
      : t('unfinished.several', { topUpCount: topUps.length });

  return (
    <>
      <Banner
        icon="time-outline"
        text={title}
        detail={
          ownTopUps.length === topUps.length ? t('unfinished.choices') : describeCreators(topUps)
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          subtitle={t('unfinished.description')}
          isSending={isSending}
          onClose={() => setIsSheetOpen(false)}
        >
          {topUps.map((topUp) => (
            <PendingTopUpRow key={topUp.id} topUp={topUp} />
          ))}
          {ownTopUps.length > 0 && (
            <View style={styles.actions}>
              <OfflineNotice text={t('offline')} />
              <Button
                variant="secondary"
                label={t('unfinished.hide')}
                isDisabled={isOffline}
                isBusy={isSending}
                onPress={() => sendWrite(hideOwnTopUps, t('unfinished.hidden'))}
              />
            </View>
          )}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
