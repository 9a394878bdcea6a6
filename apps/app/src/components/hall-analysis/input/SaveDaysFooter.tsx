import { StackActions, useNavigation } from '@react-navigation/native';
import { MIN_PLAYED_ROWS } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BACK_AFTER_SAVE_ACTION, Button, ScreenFooter, Text } from '@/components/ui';
import { useSavedDays } from '@/hooks/hall-analysis/use-hall-analyses';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useIsOnline } from '@/hooks/use-is-online';
import { saveHallDays } from '@/stores/hall-analysis/hall-analyses';
import { hasEnoughRows, type InputDay } from '@/utils/hall-analysis/input-days';
import type { OverlapResolution } from '@/utils/hall-analysis/saved-days';
import { findExceededLimit } from '@/utils/hall-analysis/table/warnings';
import { showToast } from '@/utils/toast';
import { SavedDaysSheet } from '../SavedDaysSheet';

type SaveDaysFooterProps = { days: InputDay[]; isParsing: boolean };

/** Saves all of `days` and opens the result. A day with too few rows can only be merged into a saved one. */
export function SaveDaysFooter({ days, isParsing }: SaveDaysFooterProps): ReactElement {
  const { t } = useTranslation();
  const { describeWarning } = useHallAnalysisLabels();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [showsInputError, setShowsInputError] = useState(false);
  const [isOverlapSheetOpen, setIsOverlapSheetOpen] = useState(false);
  const savedKeys = new Set(useSavedDays().map(({ date, hallId }) => `${date}/${hallId}`));
  const isSaved = ({ date, hall }: InputDay): boolean => savedKeys.has(`${date}/${hall?.id}`);
  const overlappingDays = days.filter(isSaved);
  const validDays = days.filter((day) => hasEnoughRows(day) || isSaved(day));
  const savableDays = validDays.flatMap(({ hall, ...day }) => (hall ? { ...day, hall } : []));

  /**
   * Replaces this screen with the route `name`, or goes back when the previous route is already `name` for that
   * hall.
   */
  function openScreen(
    name: 'HallAnalyses' | 'HallHistory',
    params?: { hallId: string; hallName: string },
  ): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const previousParams: { hallId?: string } | undefined = previousRoute?.params;
    const isPrevious = previousRoute?.name === name && previousParams?.hallId === params?.hallId;
    navigation.dispatch(isPrevious ? BACK_AFTER_SAVE_ACTION : StackActions.replace(name, params));
  }

  function openResult(analysisIds: string[]): void {
    if (days.length === 1 && analysisIds.length === 1) {
      navigation.dispatch(
        StackActions.replace('HallAnalysis', { analysisId: analysisIds[0], shouldAskAi: isOnline }),
      );
      return;
    }
    if (analysisIds.length > 0) showToast('success', t('hallInput.daysSaved', { count: analysisIds.length }));
    const { id: hallId, name: hallName } = savableDays[0].hall;
    if (savableDays.every(({ hall }) => hall.id === hallId)) openScreen('HallHistory', { hallId, hallName });
    else openScreen('HallAnalyses');
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: (resolution: OverlapResolution) => saveHallDays(savableDays, resolution),
    networkMode: 'always',
  });

  function saveDays(resolution: OverlapResolution): void {
    setIsOverlapSheetOpen(false);
    mutate(resolution, { onSuccess: openResult });
  }

  function findInputError(): string | undefined {
    const exceededLimit = days.map(({ rows }) => findExceededLimit(rows)).find(Boolean);
    if (exceededLimit) return describeWarning({ code: exceededLimit });
    if (validDays.length === 0) return t('hallInput.tooFewRows', { minRows: MIN_PLAYED_ROWS });
    return days.every(({ hall }) => hall) ? undefined : t('hallInput.hallRequired');
  }

  function submitDays(): void {
    const hasError = findInputError() !== undefined;
    setShowsInputError(hasError);
    if (hasError) return;
    if (overlappingDays.length > 0) setIsOverlapSheetOpen(true);
    else saveDays('merge');
  }

  const inputError = showsInputError ? findInputError() : undefined;
  const error = isError ? t('common.writeFailedTitle') : inputError;
  const isBatch = days.length > 1;
  return (
    <>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error" className="px-4 pt-2 text-center">
          {error}
        </Text>
      )}
      <ScreenFooter>
        <Button
          icon={isBatch ? 'checkmark' : 'sparkles'}
          label={isBatch ? t('hallInput.saveDays', { count: validDays.length }) : t('hallAnalysis.analyze')}
          onPress={submitDays}
          isLoading={isPending || isParsing}
          className="flex-1"
        />
      </ScreenFooter>
      {isOverlapSheetOpen && (
        <SavedDaysSheet
          dates={overlappingDays.map(({ date }) => date)}
          canReplace={overlappingDays.every(hasEnoughRows)}
          onSelect={saveDays}
          onClose={() => setIsOverlapSheetOpen(false)}
        />
      )}
    </>
  );
}
