import { hasHallBonusCounts, type SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HallField } from '@/components/halls/HallField';
import { ModelField } from '@/components/models/ModelField';
import {
  Card,
  ConfirmSheet,
  DiscardInputGuard,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import type { SeatListState } from '@/hooks/hall-analysis/use-seat-list';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import { createSeatDraft, EMPTY_SEAT_DRAFT } from '@/utils/hall-analysis/seats/seat-draft';
import { listSeatFields, type Seat } from '@/utils/hall-analysis/seats/seats';
import { joinDetails } from '@/utils/join-details';
import { SeatKeypad } from './SeatKeypad';
import { SeatRanking } from './SeatRanking';

type SeatComparisonProps = SeatListState & { model: SlotModel };

export function SeatComparison({
  model,
  list,
  changeSeats,
  changeHall,
  changeModel,
}: SeatComparisonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draft, setDraft] = useState(EMPTY_SEAT_DRAFT);
  const [isKeypadOpen, setIsKeypadOpen] = useState(true);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { seats, hall } = list;
  const isComparable = listSeatFields(model).length > 1;
  const instructionsKey = hasHallBonusCounts(model) ? 'seats.bonusInstructions' : 'seats.ceilingInstructions';

  /** Replaces the seat that is being edited, and any listed seat with the same unit number. */
  function saveSeat(seat: Seat): void {
    changeSeats([...seats.filter(({ unit }) => unit !== seat.unit && unit !== draft.editedUnit), seat]);
    setDraft(EMPTY_SEAT_DRAFT);
  }

  function editSeat(seat: Seat): void {
    setDraft(createSeatDraft(seat, model));
    setIsKeypadOpen(true);
  }

  function clearSeats(): void {
    setIsConfirmingClear(false);
    changeSeats([]);
  }

  const clearButton = seats.length > 0 && (
    <IconButton icon="trash-outline" label={t('seats.clear')} onPress={() => setIsConfirmingClear(true)} />
  );
  const keypadButton = isComparable && (
    <IconButton
      icon={isKeypadOpen ? 'keypad' : 'keypad-outline'}
      color={isKeypadOpen ? 'onPrimaryContainer' : undefined}
      label={t(isKeypadOpen ? 'seats.hideKeypad' : 'seats.showKeypad')}
      onPress={() => setIsKeypadOpen(!isKeypadOpen)}
    />
  );
  return (
    <Screen hasGlow>
      <ScreenHeader
        title={t('seats.title')}
        subtitle={joinDetails(getShortModelName(model, language), hall?.name)}
        actions={
          <>
            {clearButton}
            {keypadButton}
          </>
        }
      />
      <ScreenScrollView>
        {seats.length > 0 && (
          <SeatRanking
            model={model}
            list={list}
            onEdit={editSeat}
            onRemove={(seat) => changeSeats(seats.filter(({ unit }) => unit !== seat.unit))}
          />
        )}
        <Card className="px-4 py-1">
          <ModelField modelId={model.id} kinds={['slot']} onSelect={({ modelId }) => changeModel(modelId)} />
          <HallField value={hall} onChange={changeHall} allowsPrivateHall isOptional />
        </Card>
        {seats.length === 0 && (
          <Notice
            tone={isComparable ? 'neutral' : 'warning'}
            message={t(isComparable ? instructionsKey : 'seats.notComparable')}
          />
        )}
      </ScreenScrollView>
      {isComparable && isKeypadOpen && (
        <SeatKeypad
          model={model}
          draft={draft}
          previousUnit={seats.at(-1)?.unit}
          onChange={setDraft}
          onSubmit={saveSeat}
        />
      )}
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('seats.clear')}
          message={t('seats.clearBody')}
          confirmLabel={t('common.delete')}
          onConfirm={clearSeats}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
      <DiscardInputGuard hasInput={Object.values(draft.texts).some((text) => text !== '')} />
    </Screen>
  );
}
