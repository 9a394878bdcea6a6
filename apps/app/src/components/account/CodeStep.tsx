import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@rokuscope/shared';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorResponse } from '@/api/api-error';
import type { SignInResponse } from '@/api/generated/client';
import { Button, IconBadge, ScreenFooter, ScreenScrollView, Text } from '@/components/ui';
import { useCodeRequest, useCodeVerification, useResendCountdown } from '@/hooks/account/use-sign-in';
import { useErrorMessage, useErrorToast } from '@/hooks/use-error-message';
import { showToast } from '@/utils/toast';
import { CodeInput } from './CodeInput';
import { SignInHeading } from './SignInHeading';

type CodeStepProps = {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (response: SignInResponse) => void;
};

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification(email);
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const [code, setCode] = useState('');
  const [inputKey, setInputKey] = useState(0);

  function clearCode(): void {
    setCode('');
    setInputKey((key) => key + 1);
  }

  function submitCode(completeCode: string): void {
    if (verification.isPending) return;
    verification.mutate(completeCode, {
      onSuccess: onSignedIn,
      onError: (error) => {
        void notificationAsync(NotificationFeedbackType.Error);
        // Only a code_* error means that the code is unusable. After any other error it is kept for a retry.
        if (getErrorResponse(error)?.code.startsWith('code_')) clearCode();
      },
    });
  }

  function changeCode(text: string): void {
    setCode(text);
    if (text !== code && text.length === SIGN_IN_CODE_LENGTH) submitCode(text);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        verification.reset();
        clearCode();
        restartCountdown();
        showToast('success', t('account.codeResent'));
      },
      onError: (error) => showError(error),
    });
  }

  return (
    <>
      <ScreenScrollView>
        <SignInHeading
          illustration={<IconBadge icon="mail-unread" size={64} />}
          title={t('account.codeTitle')}
          message={t('account.codeBody', { email })}
        />
        <CodeInput key={inputKey} hasError={verification.isError && code === ''} onChange={changeCode} />
        {verification.isError && (
          <Text role="alert" variant="bodySmall" color="error" className="text-center">
            {getErrorMessage(verification.error)}
          </Text>
        )}
        <Text variant="caption" color="textTertiary" className="text-center">
          {t('account.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        </Text>
        <View>
          <Button
            variant="plain"
            size="small"
            label={
              remainingSeconds > 0
                ? t('account.resendIn', { seconds: remainingSeconds })
                : t('account.resend')
            }
            onPress={resendCode}
            isDisabled={remainingSeconds > 0 || verification.isPending}
            isLoading={codeRequest.isPending}
          />
          <Button
            variant="plain"
            size="small"
            label={t('account.changeEmail')}
            onPress={onChangeEmail}
            isDisabled={verification.isPending}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('account.signIn')}
          onPress={() => submitCode(code)}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
