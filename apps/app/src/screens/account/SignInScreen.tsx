import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInResponse } from '@/api/generated/client';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { ProfileStep } from '@/components/account/ProfileStep';
import { Screen, ScreenHeader } from '@/components/ui';
import { resumeInterruptedAction } from '@/stores/account/interrupted-action';
import { showToast } from '@/utils/toast';

type SignInStep = { name: 'email' | 'code'; email: string } | { name: 'profile'; generatedName: string };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: '' });

  // Runs on unmount, so that it covers every way to leave: the buttons, the back gesture and Android's back button.
  useEffect(() => resumeInterruptedAction, []);

  function finishSignIn({ user, isNewUser }: SignInResponse): void {
    if (isNewUser) return setStep({ name: 'profile', generatedName: user.displayName });
    showToast('success', t('account.signedIn', { name: user.displayName }));
    navigation.goBack();
  }

  return (
    <Screen hasGlow>
      <ScreenHeader title={t('account.signIn')} />
      {step.name === 'email' && (
        <EmailStep initialEmail={step.email} onCodeSent={(email) => setStep({ name: 'code', email })} />
      )}
      {step.name === 'code' && (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ ...step, name: 'email' })}
          onSignedIn={finishSignIn}
        />
      )}
      {step.name === 'profile' && <ProfileStep generatedName={step.generatedName} />}
    </Screen>
  );
}
