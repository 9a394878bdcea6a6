import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAiProvider, type AiProvider } from '@/api/generated/client';
import { useStoredValue } from '@/hooks/use-records';
import { aiConsentValue } from '@/stores/ai/ai-consent';

const PROVIDER_QUERY = { queryKey: ['ai-provider'], queryFn: () => getAiProvider() };

export function useAiProvider(): UseQueryResult<AiProvider> {
  return useQuery(PROVIDER_QUERY);
}

/** Clears the stored consent when its providerName differs from the server's, so that the user is asked again. */
export function useConsentExpiry(): void {
  const consentedName = useStoredValue(aiConsentValue)?.providerName;
  const currentName = useQuery({ ...PROVIDER_QUERY, enabled: Boolean(consentedName) }).data?.name;

  useEffect(() => {
    if (consentedName && currentName && consentedName !== currentName) void aiConsentValue.set(undefined);
  }, [consentedName, currentName]);
}
