import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveDaysFooter } from '@/components/hall-analysis/input/SaveDaysFooter';
import { TableEditor } from '@/components/hall-analysis/input/TableEditor';
import { DiscardInputGuard, Screen, ScreenHeader } from '@/components/ui';
import { useLatestAnalyses } from '@/hooks/hall-analysis/use-hall-analyses';
import { useHallTableInput } from '@/hooks/hall-analysis/use-hall-table-input';
import { useInputDestination } from '@/hooks/hall-analysis/use-input-destination';
import { useHallDirectory } from '@/hooks/halls/use-hall-directory';
import { useRecentHalls } from '@/hooks/halls/use-recent-halls';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';

type HallAnalysisInputScreenProps = StaticScreenProps<{ hallId?: string; hallName?: string } | undefined>;

export function HallAnalysisInputScreen({ route }: HallAnalysisInputScreenProps): ReactElement {
  const { t } = useTranslation();
  const input = useHallTableInput();
  const analyzedHalls = (useLatestAnalyses() ?? []).flatMap((analysis) => getHallReference(analysis) ?? []);
  const knownHalls = [...analyzedHalls, ...useRecentHalls()];
  const { halls: listedHalls } = useHallDirectory();
  const destination = useInputDestination(
    input.tables,
    getHallReference(route.params ?? {}),
    knownHalls,
    listedHalls,
  );
  return (
    <Screen>
      <ScreenHeader title={t('hallInput.title')} />
      <TableEditor input={input} destination={destination} />
      <SaveDaysFooter days={destination.days} isParsing={input.isParsing} />
      <DiscardInputGuard hasInput={!input.isEmpty} />
    </Screen>
  );
}
