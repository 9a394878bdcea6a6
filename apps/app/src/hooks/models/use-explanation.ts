import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { explainModel, type Explanation } from '@/api/generated/client';
import { useLanguage } from '@/hooks/use-language';

export function useExplanation(modelId: string): UseQueryResult<Explanation> {
  const lang = useLanguage();
  return useQuery({
    queryKey: ['explanation', modelId, lang],
    queryFn: () => explainModel({ modelId, lang }),
    // An automatic retry would double the timeout and count against the AI limits.
    retry: false,
  });
}
