import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { translateText, type TranslationRequest } from '@/api/generated/client';
import { addTranslation } from '@/stores/guide/translations';

/** Translates free text and adds the result to the history. */
export function useGuideTranslation(): UseMutationResult<void, Error, TranslationRequest> {
  return useMutation({
    mutationFn: async (request: TranslationRequest) => {
      const { text } = await translateText(request);
      addTranslation({ sourceText: request.text, text, lang: request.lang });
    },
  });
}
