import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAiProvider, type AiProvider } from '@/api/generated/client';
import { useStoredValue } from '@/hooks/use-records';
import { aiConsentValue } from '@/stores/ai/ai-consent';

const PROVIDER_QUERY = { queryKey: ['ai-provider'], queryFn: () => getAiProvider() };

export function useAiProvider(): UseQueryResult<AiProvider> {
  return useQuery(PROVIDER_QUERY);
}

/** Consent names one provider, so the user is asked again once the server names another. */
export function useConsentExpiry(): void {
  const consentedName = useStoredValue(aiConsentValue)?.providerName;
  const currentName = useQuery({ ...PROVIDER_QUERY, enabled: Boolean(consentedName) }).data?.name;

  useEffect(() => {
    if (consentedName && currentName && consentedName !== currentName) void aiConsentValue.set(undefined);
  }, [consentedName, currentName]);
}
