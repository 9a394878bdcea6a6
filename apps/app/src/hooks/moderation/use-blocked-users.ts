import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { listBlockedUsers, unblockUser, type BlockedUser } from '@/api/generated/client';
import { POSTS_KEY } from '@/api/post-cache';
import { useErrorToast } from '@/hooks/use-error-toast';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

export function useBlockedUsers(): PagedListState<BlockedUser> {
  return usePagedList({ queryKey: [...POSTS_KEY, 'blocked-users'], fetchPage: () => listBlockedUsers() });
}

export function useUnblockUser(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (userId: string) => unblockUser(userId),
    onError: (error: Error) => showError(error),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: POSTS_KEY }),
  });
}
