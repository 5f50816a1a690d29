import type { Child } from '@balam/contract/children';
import { MAX_AMOUNT_KOPECKS } from '@balam/contract/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import { UnsavedInputGuard } from '@/common/forms/UnsavedInputGuard';
import { useAmountSchema } from '@/common/forms/useAmountSchema';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useWrite } from '@/common/hooks/useWrite';
import { formatTypedAmount } from '@/common/utils/typedAmount';
import { useUpdateChildSettingsMutation } from '@/modules/children/services/childrenApi';

export function ThresholdForm({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('settings');
  const { formatMoney } = useFormatters();
  const isOffline = useIsOffline();
  const [updateChildSettings] = useUpdateChildSettingsMutation();
  const amountSchema = useAmountSchema(0, MAX_AMOUNT_KOPECKS);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ threshold: amountSchema })),
    defaultValues: { threshold: formatTypedAmount(child.lowBalanceThreshold) },
  });

  const typedThreshold = useWatch({ control, name: 'threshold' });
  const isSaved = amountSchema.safeParse(typedThreshold).data === child.lowBalanceThreshold;
  const { sendWrite, isSending, error } = useWrite({
    input: typedThreshold,
    isApplied: isSaved,
    isErrorInline: true,
  });

  async function saveThreshold(lowBalanceThreshold: number): Promise<void> {
    await updateChildSettings({ childId: child.id, lowBalanceThreshold }).unwrap();
    reset({ threshold: formatTypedAmount(lowBalanceThreshold) });
    Keyboard.dismiss();
  }

  const submitForm = handleSubmit(({ threshold }) =>
    sendWrite(() => saveThreshold(threshold), t('threshold.saved')),
  );

  return (
    <Card>
      <ControlledTextField
        control={control}
        name="threshold"
        label={t('threshold.label')}
        hint={t('threshold.hint', { amount: formatMoney(child.lowBalanceThreshold) })}
        inputMode="decimal"
        editable={!isSending}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('threshold.save')}
        isDisabled={isOffline || isSaved}
        isBusy={isSending}
        onPress={submitForm}
      />
      <UnsavedInputGuard hasUnsavedInput={!isSaved} />
    </Card>
  );
}
