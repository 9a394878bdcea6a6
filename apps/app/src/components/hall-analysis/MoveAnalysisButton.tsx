import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallField } from '@/components/halls/HallField';
import { BottomSheet, Button, DateField, IconButton } from '@/components/ui';
import { listHallDays } from '@/stores/hall-analysis/hall-analyses';
import { moveHallDay } from '@/stores/hall-analysis/move-hall-analyses';
import type { HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import type { OverlapResolution } from '@/utils/hall-analysis/saved-days';
import { SavedDaysSheet } from './SavedDaysSheet';

type MoveAnalysisSheetProps = { analysis: HallAnalysis; onClose: () => void };

function MoveAnalysisSheet({ analysis, onClose }: MoveAnalysisSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hall, setHall] = useState({ id: analysis.hallId, name: analysis.hallName });
  const [date, setDate] = useState(analysis.date);
  const [isOverlapSheetOpen, setIsOverlapSheetOpen] = useState(false);
  const isChanged = hall.id !== analysis.hallId || date !== analysis.date;

  async function moveAnalysis(resolution: OverlapResolution): Promise<void> {
    onClose();
    const analysisId = await moveHallDay(analysis, { hall, date }, resolution);
    if (analysisId) navigation.dispatch(CommonActions.setParams({ analysisId, shouldAskAi: false }));
  }

  function submitChange(): void {
    if (listHallDays(hall.id).some((day) => day.date === date)) setIsOverlapSheetOpen(true);
    else void moveAnalysis('merge');
  }

  if (isOverlapSheetOpen)
    return (
      <SavedDaysSheet dates={[date]} onSelect={moveAnalysis} onClose={() => setIsOverlapSheetOpen(false)} />
    );
  return (
    <BottomSheet
      title={t('hallAnalysis.changeDestination')}
      onClose={onClose}
      hasUnsavedInput={isChanged}
      footer={<Button label={t('common.save')} onPress={submitChange} isDisabled={!isChanged} />}
    >
      <View>
        <HallField value={hall} onChange={(nextHall) => setHall(nextHall ?? hall)} allowsPrivateHall />
        <DateField value={date} onChange={setDate} />
      </View>
    </BottomSheet>
  );
}

type MoveAnalysisButtonProps = { analysis: HallAnalysis };

/** Changes the hall and date of a saved analysis. */
export function MoveAnalysisButton({ analysis }: MoveAnalysisButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('hallAnalysis.changeDestination')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MoveAnalysisSheet analysis={analysis} onClose={() => setIsOpen(false)} />}
    </>
  );
}
