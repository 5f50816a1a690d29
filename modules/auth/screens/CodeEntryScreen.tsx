import { signInCodeSchema } from '@balam/contract/auth';
import { SIGN_IN_CODE_LENGTH } from '@balam/contract/limits';
import { formatPhone } from '@balam/contract/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/common/components/Button';
import { Text } from '@/common/components/Text';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import { useErrorFormatter } from '@/common/hooks/useErrorFormatter';
import type { AuthScreenProps } from '@/common/services/navigationTypes';
import { getRequestError } from '@/common/services/requestError';
import { TEXT_VARIANTS } from '@/common/theme';
import { LimitBanner } from '../components/LimitBanner';
import { SignInLayout } from '../components/SignInLayout';
import { useCodeSignIn } from '../hooks/useCodeSignIn';
import { readTypedCode } from '../utils/readTypedCode';

const codeFormSchema = z.object({ code: signInCodeSchema });

export function CodeEntryScreen({ navigation, route }: AuthScreenProps<'CodeEntry'>): ReactNode {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation('auth');
  const formatError = useErrorFormatter();
  const { control, handleSubmit, getValues, resetField, clearErrors, setFocus, formState } =
    useForm({
      resolver: zodResolver(codeFormSchema),
      defaultValues: { code: '' },
      reValidateMode: 'onSubmit',
    });
  const {
    submitCode,
    resendCode,
    reportEdit,
    isSending,
    isResending,
    isLocked,
    error,
    resendCountdown,
  } = useCodeSignIn({
    phone,
    initialResendAt: resendAt,
    onCodeInvalidated: () => resetField('code'),
  });
  const submitForm = handleSubmit(({ code }) => submitCode(code));
  const requestError = getRequestError(error);
  const isEditable = !isSending && !isLocked;

  // A disabled field loses the keyboard, which the next attempt needs.
  useEffect(() => {
    if (isEditable) setFocus('code');
  }, [isEditable, setFocus]);

  function handleCodeChange(code: string): void {
    clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH) void submitForm();
    else reportEdit();
  }

  function getErrorText(): string | undefined {
    if (formState.errors.code) return t('code.incomplete', { digitCount: SIGN_IN_CODE_LENGTH });
    return error && !requestError?.retryAt ? formatError(error) : undefined;
  }

  return (
    <SignInLayout
      title={t('code.title')}
      description={t('code.description', { phone: formatPhone(phone).replaceAll(' ', '\u00a0') })}
      isSending={isSending}
    >
      <ControlledTextField
        control={control}
        name="code"
        label={t('code.label')}
        error={getErrorText()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        editable={isEditable}
        formatText={(text) => readTypedCode(text, getValues('code'))}
        onChangeText={handleCodeChange}
        style={styles.input}
      />
      {requestError?.retryAt ? <LimitBanner error={requestError} /> : null}
      <Button
        label={t('code.submit')}
        isDisabled={isLocked}
        isBusy={isSending && !isResending}
        onPress={submitForm}
      />
      <View>
        {resendCountdown && !isLocked ? (
          <Text variant="detail" color="secondaryText" isCentered isTabular>
            {t('code.resendIn', { countdown: resendCountdown })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('code.resend')}
            isDisabled={isLocked}
            isBusy={isResending}
            onPress={resendCode}
          />
        )}
        <Button variant="text" label={t('code.changePhone')} onPress={() => navigation.goBack()} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_VARIANTS.title.font, letterSpacing: 8, textAlign: 'center' },
});
