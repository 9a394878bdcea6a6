import { MAX_REPORTED_ANSWER_LENGTH } from '@rokuscope/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  closeAiReport,
  listAiReports,
  reportAiAnswer,
  type AiReport,
  type AiReportRequest,
} from '@/api/generated/client';
import { useErrorToast } from '@/hooks/use-error-message';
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

type AiAnswerReport = { sendReport: (report: AiReportRequest) => void; isPending: boolean };

export function useReportAiAnswer(onSent: () => void): AiAnswerReport {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (report: AiReportRequest) =>
      reportAiAnswer({ ...report, text: [...report.text].slice(0, MAX_REPORTED_ANSWER_LENGTH).join('') }),
    onSuccess: () => {
      onSent();
      AccessibilityInfo.announceForAccessibility(t('aiReports.sent'));
    },
    onError: (error) => showError(error),
  });
  return { sendReport: mutate, isPending };
}
