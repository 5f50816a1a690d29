import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { Button } from '@/common/components/Button';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FieldNote } from '@/common/components/FieldNote';
import { LanguagePicker } from '@/common/components/LanguagePicker';
import { Text } from '@/common/components/Text';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import { useWrite } from '@/common/hooks/useWrite';
import type { AuthScreenProps } from '@/common/services/navigationTypes';
import { getRequestError } from '@/common/services/requestError';
import { SPACING } from '@/common/theme';
import { LimitBanner } from '../components/LimitBanner';
import { PrivacyPolicyLink } from '../components/PrivacyPolicyLink';
import { SignInLayout } from '../components/SignInLayout';
import { SignInReasonBanner } from '../components/SignInReasonBanner';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { selectSession } from '../services/sessionSlice';
import { parseTypedPhone, splitPhone } from '../utils/phoneFields';

const phoneFormSchema = z
  .object({ countryCode: z.string(), number: z.string() })
  .transform(({ countryCode, number }) => ({ number: parseTypedPhone(countryCode, number) }))
  .pipe(z.object({ number: z.string() }));

export function PhoneSignInScreen({ navigation }: AuthScreenProps<'PhoneSignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const { signInReason, phone: lockedSessionPhone } = useSelector(selectSession);
  const { requestCode } = useCodeRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: splitPhone(lockedSessionPhone),
  });
  const { sendWrite, isSending, error } = useWrite({
    input: useWatch({ control }),
    isErrorInline: true,
  });
  const requestError = getRequestError(error);

  const submitPhone = handleSubmit(({ number: phone }) =>
    sendWrite(async () => {
      navigation.navigate('CodeEntry', { phone, resendAt: await requestCode(phone) });
    }),
  );

  return (
    <SignInLayout
      title={t('phone.title')}
      description={t('phone.description')}
      isSending={isSending}
      footer={
        <>
          <LanguagePicker layout="center" />
          <PrivacyPolicyLink />
        </>
      }
    >
      {signInReason && <SignInReasonBanner reason={signInReason} />}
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
              onSubmitEditing={submitPhone}
            />
          </View>
        </View>
        <FieldNote error={formState.errors.number && t('phone.invalid')} />
      </View>
      <Button label={t('phone.submit')} isBusy={isSending} onPress={submitPhone} />
      {requestError?.retryAt ? <LimitBanner error={requestError} /> : <ErrorBanner error={error} />}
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
