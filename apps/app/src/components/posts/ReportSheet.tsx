import { REPORT_REASONS } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason } from '@/api/generated/client';
import { BottomSheet, Button, OptionRow, Text } from '@/components/ui';

type ReportSheetProps = { onSubmit: (reason: ReportReason) => void; isSending: boolean; onClose: () => void };

export function ReportSheet({ onSubmit, isSending, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const footer = (
    <Button
      label={t('moderation.sendReport')}
      onPress={() => selectedReason && onSubmit(selectedReason)}
      isDisabled={!selectedReason}
      isLoading={isSending}
    />
  );
  return (
    <BottomSheet title={t('moderation.reportTitle')} onClose={onClose} footer={footer}>
      <Text variant="bodySmall" color="textTertiary">
        {t('moderation.reportBody')}
      </Text>
      <View role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={t(`moderation.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
