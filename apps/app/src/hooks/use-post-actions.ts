import { selectionAsync } from 'expo-haptics';
import type { Post } from '@/api/generated/client';
import { togglePostLike } from '@/api/post-likes';
import { DEEP_LINK_PREFIX } from '@/constants/brand';
import { useAdapters } from './use-adapters';
import { useErrorToast } from './use-error-toast';
import { useRequireMember } from './use-require-member';

type PostActions = { toggleLike: () => void; sharePost: () => void };

export function usePostActions(post: Post): PostActions {
  const { sharing } = useAdapters();
  const requireMember = useRequireMember();
  const showError = useErrorToast();
  return {
    toggleLike: () =>
      requireMember(() => {
        void selectionAsync();
        togglePostLike(post).catch(showError);
      }),
    sharePost: () =>
      void sharing.shareLink(`${DEEP_LINK_PREFIX}posts/${post.id}`, post.text).catch(showError),
  };
}
