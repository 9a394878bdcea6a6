import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { translateText, type TranslationResponse } from '@/api/generated/client';
import { useLanguage } from '@/hooks/use-language';

/** Translates `text` into the app's language once. Each attempt uses the AI allowance, so none is automatic. */
export function useTranslatedText(text: string): UseQueryResult<TranslationResponse> {
  const lang = useLanguage();
  return useQuery({
    queryKey: ['translated-text', lang, text],
    queryFn: () => translateText({ text, lang }),
    staleTime: 'static',
    networkMode: 'always',
    retry: false,
  });
}
