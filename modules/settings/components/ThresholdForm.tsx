import type { Child } from '@balam/contract/children';
import { MAX_AMOUNT_KOPECKS } from '@balam/contract/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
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
import { formatTypedAmount } from '@/common/utils/typedAmount';
import { useUpdateChildSettingsMutation } from '@/modules/children/services/childrenApi';

export function ThresholdForm({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('settings');
  const { formatMoney } = useFormatters();
  const isOffline = useIsOffline();
  const [updateChildSettings, { error, isLoading }] = useUpdateChildSettingsMutation();
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ threshold: useAmountSchema(0, MAX_AMOUNT_KOPECKS) })),
    defaultValues: { threshold: formatTypedAmount(child.lowBalanceThreshold) },
  });

  const submitForm = handleSubmit(async ({ threshold }) => {
    const { data } = await updateChildSettings({
      childId: child.id,
      lowBalanceThreshold: threshold,
    });
    if (!data) return;
    reset({ threshold: formatTypedAmount(data.lowBalanceThreshold) });
    Keyboard.dismiss();
  });

  return (
    <Card>
      <ControlledTextField
        control={control}
        name="threshold"
        label={t('threshold.label')}
        hint={t('threshold.hint', { amount: formatMoney(child.lowBalanceThreshold) })}
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
      {isDirty && (
        <Button
          label={t('threshold.save')}
          isDisabled={isOffline}
          isBusy={isLoading}
          onPress={submitForm}
        />
      )}
      <UnsavedInputGuard hasUnsavedInput={isDirty} />
    </Card>
  );
}
