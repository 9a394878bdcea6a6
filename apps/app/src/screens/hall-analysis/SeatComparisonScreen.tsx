import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeatComparison } from '@/components/hall-analysis/seats/SeatComparison';
import { ModelPicker } from '@/components/models/ModelPicker';
import { Screen, ScreenHeader } from '@/components/ui';
import { useSeatList } from '@/hooks/hall-analysis/use-seat-list';
import { useModel } from '@/hooks/models/use-models';
import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useRecords } from '@/hooks/use-records';
import { starredUnitCollection } from '@/stores/hall-analysis/starred-units';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';
import { getSessionDate } from '@/utils/play-sessions/session-times';

type SeatComparisonScreenProps = StaticScreenProps<
  { modelId?: string; hallId?: string; hallName?: string } | undefined
>;

export function SeatComparisonScreen({ route: { params } }: SeatComparisonScreenProps): ReactElement {
  const { t } = useTranslation();
  const today = useTokyoDate();
  const todaysSession = useRecentSessions()?.find((session) => getSessionDate(session) === today);
  const todaysStar = useRecords(starredUnitCollection).find(({ date }) => date === today);
  const seatList = useSeatList(
    { modelId: params?.modelId, hall: getHallReference(params ?? {}) ?? undefined },
    getHallReference(todaysSession ?? todaysStar ?? {}),
  );
  const model = useModel(seatList.list.modelId);

  if (model?.kind === 'slot') return <SeatComparison key={model.id} model={model} {...seatList} />;
  return (
    <Screen>
      <ScreenHeader title={t('seats.title')} subtitle={t('seats.chooseModel')} />
      <ModelPicker kinds={['slot']} onSelect={({ modelId }) => seatList.changeModel(modelId)} />
    </Screen>
  );
}
