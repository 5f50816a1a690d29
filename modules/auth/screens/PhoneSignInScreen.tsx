import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { Banner } from '@/common/components/Banner';
import { Button } from '@/common/components/Button';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FieldNote } from '@/common/components/FieldNote';
import { LanguagePicker } from '@/common/components/LanguagePicker';
import { Text } from '@/common/components/Text';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import type { AuthScreenProps } from '@/common/services/navigationTypes';
import { getRequestError } from '@/common/services/requestError';
import { SPACING } from '@/common/theme';
import { SignInLayout } from '../components/SignInLayout';
import { useRequestCodeMutation } from '../services/authApi';
import { selectSession } from '../services/sessionSlice';
import { getDeadline } from '../utils/countdown';
import { DEFAULT_COUNTRY_CODE, parseTypedPhone } from '../utils/parseTypedPhone';

const phoneFormSchema = z
  .object({ countryCode: z.string(), number: z.string() })
  .transform(({ countryCode, number }) => ({ number: parseTypedPhone(countryCode, number) }))
  .pipe(z.object({ number: z.string() }));

export function PhoneSignInScreen({ navigation }: AuthScreenProps<'PhoneSignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const { wasRefused } = useSelector(selectSession);
  const [requestCode, { error, isLoading, reset }] = useRequestCodeMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { countryCode: DEFAULT_COUNTRY_CODE, number: '' },
  });

  const submitPhone = handleSubmit(async ({ number: phone }) => {
    const result = await requestCode(phone);
    const requestError = getRequestError(result.error);
    // After RESEND_TOO_SOON the code that was just sent is still valid.
    if (result.data || requestError?.code === 'RESEND_TOO_SOON') {
      const resendAt = getDeadline(
        result.data?.resendAfterSeconds ?? requestError?.retryAfterSeconds,
      );
      navigation.navigate('CodeEntry', { phone, resendAt });
    }
  });

  return (
    <SignInLayout
      title={t('phone.title')}
      description={t('phone.description')}
      footer={<LanguagePicker layout="center" />}
    >
      {wasRefused && <Banner icon="time-outline" text={t('sessionEnded')} />}
      <View style={styles.field}>
        <Text aria-hidden variant="label" color="secondaryText">
          {t('phone.label')}
        </Text>
        <View style={styles.inputs}>
          <View style={styles.countryCode}>
            <ControlledTextField
              control={control}
              name="countryCode"
              label={t('phone.countryCode')}
              isLabelHidden
              inputMode="tel"
              maxLength={4}
              style={styles.countryCodeInput}
            />
          </View>
          <View style={styles.number}>
            <ControlledTextField
              control={control}
              name="number"
              label={t('phone.label')}
              isLabelHidden
              error={formState.errors.number && ''}
              placeholder="000 000-00-00"
              inputMode="tel"
              autoComplete="tel"
              onChangeText={reset}
              onSubmitEditing={submitPhone}
            />
          </View>
        </View>
        <FieldNote error={formState.errors.number && t('phone.invalid')} />
      </View>
      <ErrorBanner error={error} />
      <Button label={t('phone.submit')} isBusy={isLoading} onPress={submitPhone} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  inputs: { flexDirection: 'row', gap: SPACING.sm },
  countryCode: { width: 56 },
  countryCodeInput: { paddingHorizontal: 0, textAlign: 'center' },
  number: { flex: 1 },
});
