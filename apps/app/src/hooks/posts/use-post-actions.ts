import { selectionAsync } from 'expo-haptics';
import type { Post } from '@/api/generated/client';
import { httpClient } from '@/api/http-client';
import { togglePostLike } from '@/api/post-likes';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useLanguage } from '@/hooks/use-language';
import { useRequireMember } from '@/hooks/account/use-require-member';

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
