import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { closeAiReport, listAiReports, type AiReport } from '@/api/generated/client';
import { showToast } from '@/utils/toast';
import { useErrorMessage } from './use-error-message';

const QUERY_KEY = ['ai-reports'];

export function useAiReports(): UseInfiniteQueryResult<AiReport[]> {
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) => listAiReports({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

export function useCloseAiReport(): { closeReport: (reportId: string) => void; closingReportId?: string } {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (reportId: string) => closeAiReport(reportId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: (error) => showToast('error', getErrorMessage(error)),
  });
  return { closeReport: mutate, closingReportId: isPending ? variables : undefined };
}
