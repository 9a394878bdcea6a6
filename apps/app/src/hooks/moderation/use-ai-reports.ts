import { useMutation, useQueryClient } from '@tanstack/react-query';
import { closeAiReport, listAiReports, type AiReport } from '@/api/generated/client';
import { useErrorToast } from '@/hooks/use-error-toast';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

const QUERY_KEY = ['ai-reports'];

export function useAiReports(): PagedListState<AiReport> {
  return usePagedList({ queryKey: QUERY_KEY, fetchPage: (cursor) => listAiReports({ cursor }) });
}

export function useCloseAiReport(): { closeReport: (reportId: string) => void; closingReportId?: string } {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (reportId: string) => closeAiReport(reportId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: (error) => showError(error),
  });
  return { closeReport: mutate, closingReportId: isPending ? variables : undefined };
}
