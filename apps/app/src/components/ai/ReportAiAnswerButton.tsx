import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { AiTask } from '@/api/generated/client';
import { Icon, Text } from '@/components/ui';
import { ReportAiAnswerSheet } from './ReportAiAnswerSheet';

type ReportAiAnswerButtonProps = { task: AiTask; text: string };

/** Accompanies every AI answer. `text` is the answer as it is shown. */
export function ReportAiAnswerButton({ task, text }: ReportAiAnswerButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Holds the reported text instead of a boolean, because a list reuses this instance for other answers.
  const [reportedText, setReportedText] = useState<string>();
  const isReported = reportedText === text;

  function confirmReport(): void {
    setReportedText(text);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isReported ? 'aiReports.sent' : 'aiReports.title')}
        disabled={isReported}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 self-end active:opacity-60"
      >
        <Icon name={isReported ? 'checkmark' : 'flag-outline'} size={14} color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {t(isReported ? 'aiReports.sent' : 'aiReports.report')}
        </Text>
      </Pressable>
      {isSheetOpen && (
        <ReportAiAnswerSheet
          task={task}
          text={text}
          onSent={confirmReport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
