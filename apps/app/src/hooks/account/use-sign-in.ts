import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { requestSignInCode, verifySignInCode, type SignInResponse } from '@/api/generated/client';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { switchToAccount } from '@/stores/account/account-lifecycle';

/** The mutation takes the email address. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const lang = useLanguage();
  return useMutation({ mutationFn: (email) => requestSignInCode({ email, lang }) });
}

/** The mutation takes the code, and resolves when the app has switched to the account. */
export function useCodeVerification(email: string): UseMutationResult<SignInResponse, Error, string> {
  const { secureStorage } = useAdapters();
  return useMutation({
    mutationFn: async (code) => {
      const response = await verifySignInCode({ email, code });
      await switchToAccount(secureStorage, { user: response.user, token: response.token });
      return response;
    },
  });
}

const RESEND_DELAY_SECONDS = 30;

function getDeadline(): number {
  return Date.now() + RESEND_DELAY_SECONDS * 1000;
}

/**
 * Computes remainingSeconds from a deadline instead of counting ticks, because timers are suspended while the user is
 * in the mail app.
 */
export function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const [deadline, setDeadline] = useState(getDeadline);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(interval);
  }, [deadline]);

  function restartCountdown(): void {
    setDeadline(getDeadline());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return { remainingSeconds, restartCountdown };
}
