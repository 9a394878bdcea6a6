import { MAX_REPORTED_ANSWER_LENGTH } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reportAiAnswer, type AiReportRequest } from '@/api/generated/client';
import { useErrorToast } from '@/hooks/use-error-toast';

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
