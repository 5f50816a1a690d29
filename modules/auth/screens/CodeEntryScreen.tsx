import { signInCodeSchema } from '@balam/contract/auth';
import { SIGN_IN_CODE_LENGTH } from '@balam/contract/limits';
import { formatPhone } from '@balam/contract/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Banner } from '@/common/components/Banner';
import { Button } from '@/common/components/Button';
import { Text } from '@/common/components/Text';
import { ControlledTextField } from '@/common/forms/ControlledTextField';
import { useErrorFormatter } from '@/common/hooks/useErrorFormatter';
import type { AuthScreenProps } from '@/common/services/navigationTypes';
import { getRequestError } from '@/common/services/requestError';
import { TEXT_VARIANTS } from '@/common/theme';
import { SignInLayout } from '../components/SignInLayout';
import { useCodeSignIn } from '../hooks/useCodeSignIn';
import { readTypedCode } from '../utils/readTypedCode';

const codeFormSchema = z.object({ code: signInCodeSchema });

export function CodeEntryScreen({ navigation, route }: AuthScreenProps<'CodeEntry'>): ReactNode {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation('auth');
  const formatError = useErrorFormatter();
  const { submitCode, resendCode, isResending, error, resendCountdown, lockCountdown } =
    useCodeSignIn(phone, resendAt);
  const {
    control,
    handleSubmit,
    getValues,
    resetField,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const submitForm = handleSubmit(async ({ code }) => {
    if ((await submitCode(code)) === 'refused') resetField('code');
  });
  const isLocked = lockCountdown !== '';

  function getErrorText(): string | undefined {
    if (errors.code) return t('code.incomplete', { digitCount: SIGN_IN_CODE_LENGTH });
    const remainingAttempts = getRequestError(error)?.remainingAttempts;
    if (remainingAttempts !== undefined) return t('code.wrong', { count: remainingAttempts });
    return error ? formatError(error) : undefined;
  }

  return (
    <SignInLayout
      title={t('code.title')}
      description={t('code.description', { phone: formatPhone(phone) })}
    >
      <ControlledTextField
        control={control}
        name="code"
        label={t('code.label')}
        error={getErrorText()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        editable={!isLocked}
        formatText={(text) => readTypedCode(text, getValues('code'))}
        onChangeText={(code) => {
          if (code.length === SIGN_IN_CODE_LENGTH && !isSubmitting) void submitForm();
        }}
        style={styles.input}
      />
      {isLocked && (
        <Banner
          icon="lock-closed"
          tone="error"
          text={t('code.locked', { countdown: lockCountdown })}
        />
      )}
      <Button
        label={t('code.submit')}
        isDisabled={isLocked}
        isBusy={isSubmitting}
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
