import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiReportReason, type AiTask } from '@/api/generated/client';
import { BottomSheet, Button, OptionRow, Text } from '@/components/ui';
import { useReportAiAnswer } from '@/hooks/moderation/use-ai-reports';

type ReportAiAnswerSheetProps = { task: AiTask; text: string; onSent: () => void; onClose: () => void };

export function ReportAiAnswerSheet({ task, text, onSent, onClose }: ReportAiAnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<AiReportReason>('incorrect');
  const { sendReport, isPending } = useReportAiAnswer(onSent);
  const footer = (
    <Button
      label={t('aiReports.send')}
      onPress={() => sendReport({ task, reason, text })}
      isLoading={isPending}
    />
  );
  return (
    <BottomSheet title={t('aiReports.title')} onClose={onClose} footer={footer}>
      <Text variant="bodySmall" color="textSecondary">
        {t('aiReports.disclosure')}
      </Text>
      <View role="radiogroup">
        {Object.values(AiReportReason).map((option) => (
          <OptionRow
            key={option}
            title={t(`aiReports.reason.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
