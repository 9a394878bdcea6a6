import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { translateText, type Post, type TranslationResponse } from '@/api/generated/client';
import { httpClient } from '@/api/http-client';
import { togglePostLike } from '@/api/post-likes';
import { useRequireMember } from '@/hooks/account/use-account';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorToast } from '@/hooks/use-error-message';
import { useLanguage } from '@/hooks/use-language';

type PostActions = { toggleLike: () => void; sharePost: () => void };

export function usePostActions(post: Post): PostActions {
  const { sharing } = useAdapters();
  const requireMember = useRequireMember();
  const showError = useErrorToast();
  const lang = useLanguage();

  function sharePost(): void {
    const url = httpClient.getUri({ url: `/posts/${post.id}/page`, params: { lang } });
    sharing.shareLink(url, post.text).catch(showError);
  }

  return {
    toggleLike: () =>
      requireMember(() => {
        void selectionAsync();
        togglePostLike(post).catch(showError);
      }),
    sharePost,
  };
}

/**
 * Translates `text` into the UI language. Each request counts against the AI limit, so it is never retried or
 * refetched automatically.
 */
export function useTranslatedText(text: string): UseQueryResult<TranslationResponse> {
  const lang = useLanguage();
  return useQuery({
    queryKey: ['translated-text', lang, text],
    queryFn: () => translateText({ text, lang }),
    staleTime: 'static',
    networkMode: 'always',
    retry: false,
    // Not persisted, because the translation would stay on the device after its post is removed.
    meta: { isMemoryOnly: true },
  });
}
