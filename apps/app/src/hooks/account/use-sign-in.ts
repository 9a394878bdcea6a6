import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestSignInCode, verifySignInCode, type SignInResponse } from '@/api/generated/client';
import { switchToAccount } from '@/stores/account/account-lifecycle';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';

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
