import type { Child } from '@balam/contract/children';
import { MAX_TOP_UP_KOPECKS, MIN_TOP_UP_KOPECKS, TOP_UP_FEE_KOPECKS } from '@balam/contract/limits';
import type { AccountKind } from '@balam/contract/primitives';
import type { TopUp } from '@balam/contract/topUps';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { ChipGroup } from '@/common/components/ChipGroup';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FormScreen } from '@/common/components/FormScreen';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { ValueRow } from '@/common/components/ValueRow';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import { useAmountSchema } from '@/common/forms/useAmountSchema';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useWrite } from '@/common/hooks/useWrite';
import { SPACING, TEXT_VARIANTS } from '@/common/theme';
import { joinDetails, MISSING_VALUE } from '@/common/utils/text';
import { formatTypedAmount } from '@/common/utils/typedAmount';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useCreateTopUpMutation } from '../services/topUpsApi';
import { AccountPicker } from './AccountPicker';

const PRESET_AMOUNTS = [30_000, 50_000, 100_000] as const;

interface TopUpFormProps {
  child: Child;
  initialAccountKind: AccountKind;
  initialAmount: number | null;
  onCreated: (topUp: TopUp) => void;
}

export function TopUpForm({
  child,
  initialAccountKind,
  initialAmount,
  onCreated,
}: TopUpFormProps): ReactNode {
  const { t } = useTranslation(['topUps', 'common', 'navigation']);
  const { formatMoney } = useFormatters();
  const { getChildName } = useChildSelection();
  const navigation = useMainNavigation();
  const isOffline = useIsOffline();
  const [formId] = useState(useDeviceServices().createUuid);
  const [accountKind, setAccountKind] = useState(initialAccountKind);
  const [createTopUp] = useCreateTopUpMutation();

  const amountSchema = useAmountSchema(MIN_TOP_UP_KOPECKS, MAX_TOP_UP_KOPECKS);
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ amount: amountSchema })),
    defaultValues: { amount: formatTypedAmount(initialAmount ?? PRESET_AMOUNTS[0]) },
  });
  const validAmount = amountSchema.safeParse(useWatch({ control, name: 'amount' })).data;
  const { sendWrite, isSending, error } = useWrite({
    input: { accountKind, validAmount },
    isErrorInline: true,
  });
  const totalText =
    validAmount === undefined ? undefined : formatMoney(validAmount + TOP_UP_FEE_KOPECKS);

  const title = joinDetails(t('navigation:screens.TopUp'), getChildName(child));
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function submitTopUp({ amount }: { amount: number }): Promise<void> {
    // A retry reuses the key, so it returns the same top-up.
    const idempotencyKey = `${formId}:${accountKind}:${amount}`;
    onCreated(
      await createTopUp({ childId: child.id, accountKind, amount, idempotencyKey }).unwrap(),
    );
  }

  return (
    <FormScreen
      isSending={isSending}
      footer={
        <>
          {isOffline ? <OfflineNotice text={t('offline')} /> : <ErrorBanner error={error} />}
          <Button
            label={t('pay', { amount: totalText ?? '' }).trim()}
            isDisabled={isOffline || validAmount === undefined}
            isBusy={isSending}
            onPress={() => sendWrite(handleSubmit(submitTopUp))}
          />
        </>
      }
    >
      <AccountPicker
        balances={child.balances}
        selectedKind={accountKind}
        onSelect={setAccountKind}
      />
      <Card style={styles.amountCard}>
        <ControlledTextField
          control={control}
          name="amount"
          label={t('amount')}
          hint={t('amountRange', {
            min: formatMoney(MIN_TOP_UP_KOPECKS),
            max: formatMoney(MAX_TOP_UP_KOPECKS),
          })}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.amountInput}
        />
        <ChipGroup<number>
          label={t('presets')}
          options={PRESET_AMOUNTS.map((value) => ({ value, label: formatMoney(value) }))}
          selectedValue={validAmount ?? null}
          onSelect={(amount) =>
            setValue('amount', formatTypedAmount(amount), { shouldValidate: true })
          }
        />
      </Card>
      <Card>
        <ValueRow label={t('common:fee')} value={formatMoney(TOP_UP_FEE_KOPECKS)} />
        <ValueRow isTotal label={t('total')} value={totalText ?? MISSING_VALUE} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amountCard: { gap: SPACING.md },
  amountInput: {
    ...TEXT_VARIANTS.amount.font,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
    borderBottomWidth: 2,
    borderRadius: 0,
    outlineWidth: 0,
  },
});
