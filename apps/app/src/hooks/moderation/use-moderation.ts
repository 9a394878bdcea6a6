import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  dismissReports,
  hideReportedContent,
  listBlockedUsers,
  listReportedContent,
  unblockUser,
  type BlockedUser,
  type ReportedContent,
  type ReportTarget,
} from '@/api/generated/client';
import { BLOCKED_USERS_KEY, POSTS_KEY } from '@/api/post-cache';
import { useAccount } from '@/hooks/account/use-account';
import { useErrorToast } from '@/hooks/use-error-message';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

const REPORT_QUEUE_KEY = [...POSTS_KEY, 'reported'];
const DECISION_REQUESTS = { hide: hideReportedContent, dismiss: dismissReports };

type ReportDecision = keyof typeof DECISION_REQUESTS;

export function useReportQueue(): PagedListState<ReportedContent> {
  return usePagedList({ queryKey: REPORT_QUEUE_KEY, fetchPage: (cursor) => listReportedContent({ cursor }) });
}

export function useReportDecision({
  postId,
  replyId,
}: ReportTarget): UseMutationResult<void, Error, ReportDecision> {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (decision: ReportDecision) => DECISION_REQUESTS[decision]({ postId, replyId }),
    onError: (error: Error) => showError(error),
    // The queue is reloaded after an error too, because not_found means that another moderator has decided first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: POSTS_KEY }),
  });
}

export function useBlockedUsers(): PagedListState<BlockedUser> {
  const { user } = useAccount();
  return usePagedList({
    queryKey: BLOCKED_USERS_KEY,
    fetchPage: () => listBlockedUsers(),
    isEnabled: user !== null,
  });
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
