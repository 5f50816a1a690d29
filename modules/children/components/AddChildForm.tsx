import type { LinkResult } from '@balam/contract/children';
import { MAX_CARD_DIGIT_COUNT, MIN_CARD_DIGIT_COUNT } from '@balam/contract/limits';
import { cardNumberSchema } from '@balam/contract/primitives';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FormScreen } from '@/common/components/FormScreen';
import { Text } from '@/common/components/Text';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import { createParsedTextSchema } from '@/common/forms/createParsedTextSchema';
import { UnsavedInputGuard } from '@/common/forms/UnsavedInputGuard';
import { useWrite } from '@/common/hooks/useWrite';
import { SPACING } from '@/common/theme';
import { useChildLinking } from '../hooks/useChildLinking';
import { formatTypedBirthDate, parseBirthDate } from '../utils/birthDate';
import { formatTypedCardNumber } from '../utils/cardNumber';

export function AddChildForm({ onLinked }: { onLinked: (result: LinkResult) => void }): ReactNode {
  const { t } = useTranslation('children');
  const linkChild = useChildLinking(onLinked);
  const formSchema = z.object({
    cardNumber: createParsedTextSchema(
      (text) => cardNumberSchema.safeParse(text).data ?? null,
      t('form.invalidCardNumber', { min: MIN_CARD_DIGIT_COUNT, max: MAX_CARD_DIGIT_COUNT }),
    ),
    birthDate: createParsedTextSchema(parseBirthDate, t('form.invalidBirthDate')),
  });
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cardNumber: '', birthDate: '' },
  });
  const { sendWrite, isSending, error } = useWrite({
    input: useWatch({ control }),
    isErrorInline: true,
  });
  const submitForm = handleSubmit((credentials) => sendWrite(() => linkChild(credentials)));

  return (
    <FormScreen
      isSending={isSending}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('form.submit')} isBusy={isSending} onPress={submitForm} />
        </>
      }
    >
      <Card style={styles.card}>
        <ControlledTextField
          control={control}
          name="cardNumber"
          label={t('form.cardNumber')}
          hint={t('form.cardNumberHint')}
          placeholder="0000 0000 0000 0000"
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          formatText={formatTypedCardNumber}
          enterKeyHint="next"
          inputAccessoryViewButtonLabel={t('form.next')}
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('birthDate')}
        />
        <ControlledTextField
          control={control}
          name="birthDate"
          label={t('form.birthDate')}
          placeholder={t('form.birthDatePlaceholder')}
          inputMode="decimal"
          autoComplete="off"
          formatText={formatTypedBirthDate}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Text variant="detail" color="secondaryText">
        {t('form.description')}
      </Text>
      <UnsavedInputGuard hasUnsavedInput={formState.isDirty} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
