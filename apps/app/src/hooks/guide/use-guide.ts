import type { Language } from '@rokuscope/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { translateText, type TranslationRequest } from '@/api/generated/client';
import { useLanguage } from '@/hooks/use-language';
import { useStoredValue } from '@/hooks/use-records';
import { guideLanguageValue } from '@/stores/guide/guide-language';
import { addTranslation } from '@/stores/guide/translations';

/** The guide has its own language, so that a player can hand the phone to a visitor. It defaults to the app's. */
export function useGuideLanguage(): Language {
  const uiLanguage = useLanguage();
  const selection = useStoredValue(guideLanguageValue);
  return selection?.language ?? uiLanguage;
}

/** Translates free text and adds the result to the history. */
export function useGuideTranslation(): UseMutationResult<void, Error, TranslationRequest> {
  return useMutation({
    mutationFn: async (request: TranslationRequest) => {
      const { text } = await translateText(request);
      addTranslation({ sourceText: request.text, text, lang: request.lang });
    },
  });
}
