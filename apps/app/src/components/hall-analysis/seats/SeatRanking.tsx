import { useNavigation } from '@react-navigation/native';
import { hasHallBonusCounts, sumValues, type SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '@/components/estimates/Disclaimer';
import { Button, IconButton, Text } from '@/components/ui';
import { useSeatFieldLabel } from '@/hooks/hall-analysis/use-seat-list';
import { useUnitDistributions } from '@/hooks/hall-analysis/use-unit-distributions';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { formatGames, formatRate } from '@/utils/format-number';
import { rankSeats } from '@/utils/hall-analysis/seats/rank-seats';
import { createSeatEntry, listSeatFields, type Seat, type SeatList } from '@/utils/hall-analysis/seats/seats';
import { joinDetails } from '@/utils/join-details';
import { MAX_COLUMN_FONT_SCALE, SEAT_COLUMN_CLASSES, SeatRow } from './SeatRow';

type SeatRankingProps = {
  model: SlotModel;
  list: SeatList;
  onEdit: (seat: Seat) => void;
  onRemove: (seat: Seat) => void;
};

export function SeatRanking({
  model,
  list: { hall, date, seats },
  onEdit,
  onRemove,
}: SeatRankingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFieldLabel = useSeatFieldLabel(model);
  const getUnitDistribution = useUnitDistributions(hall?.id ?? null, model, date);
  const [selectedUnit, setSelectedUnit] = useState<number>();
  const fields = listSeatFields(model);
  const comparesSettings = hasHallBonusCounts(model);
  const { hallTendency } = getHallDefaults({ hallId: hall?.id ?? null, machineKind: 'slot' });
  const rankedSeats = rankSeats(model, seats, (unit) => ({
    hallTendency,
    settingDistribution: getUnitDistribution(unit)?.shares,
  }));
  const savedDayCount = getUnitDistribution(null)?.dayCount;
  const selectedSeat = rankedSeats.find(({ seat }) => seat.unit === selectedUnit) ?? rankedSeats[0];
  const [games, big, reg] = (['games', 'big', 'reg'] as const).map((field) =>
    sumValues(seats.map((seat) => seat[field])),
  );

  function openSetup(seat: Seat): void {
    const counts = comparesSettings
      ? { startCounts: { games: seat.games, big: seat.big, reg: seat.reg } }
      : { seatEntry: createSeatEntry(model, seat) };
    navigation.navigate('PlaySessionSetup', {
      modelId: model.id,
      hallId: hall?.id,
      hallName: hall?.name,
      unit: seat.unit,
      ...counts,
    });
  }

  function renderActions(seat: Seat): ReactElement {
    const { unit } = seat;
    return (
      <>
        <IconButton
          icon="trash-outline"
          color="textTertiary"
          label={t('hallInput.removeRow', { unit })}
          onPress={() => onRemove(seat)}
        />
        <IconButton
          icon="create-outline"
          color="textTertiary"
          label={t('seats.edit', { unit })}
          onPress={() => onEdit(seat)}
        />
        <Button variant="tonal" size="small" label={t('seats.sitHere')} onPress={() => openSetup(seat)} />
      </>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2 px-[13px]">
        {fields.map((field) => (
          <Text
            key={field}
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            className={SEAT_COLUMN_CLASSES[field]}
          >
            {getFieldLabel(field)}
          </Text>
        ))}
        <Text
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          className="flex-1 text-right"
        >
          {t(comparesSettings ? 'estimate.highProbability' : 'seats.toCeiling')}
        </Text>
      </View>
      {rankedSeats.map((rankedSeat) => (
        <SeatRow
          key={rankedSeat.seat.unit}
          rankedSeat={rankedSeat}
          fields={fields}
          isSelected={rankedSeat === selectedSeat}
          onSelect={() => setSelectedUnit(rankedSeat.seat.unit)}
          actions={renderActions(rankedSeat.seat)}
        />
      ))}
      <Text variant="caption" color="textTertiary" className="px-3">
        {comparesSettings
          ? joinDetails(
              t('seats.total', { count: seats.length, games: formatGames(games) }),
              `REG\u00a0${formatRate(games, reg)}`,
              t('seats.combinedRate', { rate: formatRate(games, big + reg) }),
            )
          : t('seats.ceilingBasis')}
      </Text>
      {savedDayCount !== undefined && (
        <Text variant="caption" color="textTertiary" className="-mt-2 px-3">
          {t('seats.usesSavedDays', { count: savedDayCount })}
        </Text>
      )}
      {comparesSettings && <Disclaimer />}
    </View>
  );
}
