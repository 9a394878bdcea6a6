import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '@/components/ui';
import { deleteHallAnalyses } from '@/stores/hall-analysis/hall-analyses';
import { pruneHistoryCache } from '@/stores/hall-analysis/history-cache';
import type { HallDay } from '@/utils/hall-analysis/hall-analysis';

type DeleteAnalysisButtonProps = { hallDay: HallDay };

export function DeleteAnalysisButton({ hallDay }: DeleteAnalysisButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAnalysis(): void {
    navigation.goBack();
    void deleteHallAnalyses(hallDay).then(pruneHistoryCache);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('hallAnalysis.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('hallAnalysis.deleteTitle')}
          message={t('hallAnalysis.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAnalysis}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
