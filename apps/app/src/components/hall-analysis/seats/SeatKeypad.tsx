import type { SlotModel } from '@rokuscope/shared';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, NumberKeypad, NumberTile } from '@/components/ui';
import { useSeatFieldLabel } from '@/hooks/hall-analysis/use-seat-list';
import {
  applySeatKey,
  selectSeatField,
  type SeatDraft,
  type SeatKey,
} from '@/utils/hall-analysis/seats/seat-draft';
import { listSeatFields, type Seat, type SeatField } from '@/utils/hall-analysis/seats/seats';

/** These widths fit "327", "3,420" and two bonus counts of two digits on a 360-point screen at a font scale of 1.3. */
const TILE_CLASSES: Record<SeatField, string> = {
  unit: 'flex-[18]',
  games: 'flex-[26]',
  big: 'flex-[14]',
  reg: 'flex-[14]',
  ceilingCount: 'flex-[26]',
  misses: 'flex-[20]',
};

type SeatKeypadProps = {
  model: SlotModel;
  draft: SeatDraft;
  previousUnit: number | undefined;
  onChange: (draft: SeatDraft) => void;
  onSubmit: (seat: Seat) => void;
};

export function SeatKeypad({
  model,
  draft,
  previousUnit,
  onChange,
  onSubmit,
}: SeatKeypadProps): ReactElement {
  const { t } = useTranslation();
  const getFieldLabel = useSeatFieldLabel(model);
  const fields = listSeatFields(model);

  function pressKey(key: SeatKey): void {
    const result = applySeatKey(draft, key, model, previousUnit);
    if ('draft' in result) {
      onChange(result.draft);
      return;
    }
    void Haptics.impactAsync();
    onSubmit(result.seat);
  }

  return (
    <View className="gap-2 rounded-t-3xl border-t border-border bg-surface px-4 pb-2 pt-3">
      <View className="flex-row gap-1">
        {fields.map((field) => (
          <NumberTile
            key={field}
            label={getFieldLabel(field)}
            text={draft.texts[field] ?? ''}
            isIdentifier={field === 'unit'}
            isSelected={field === draft.field}
            onPress={() => onChange(selectSeatField(draft, field))}
            className={TILE_CLASSES[field]}
          />
        ))}
      </View>
      {draft.isInvalid && <FieldError message={t('hallInput.bonusesExceedGames')} />}
      <NumberKeypad
        onPressKey={pressKey}
        action={
          <Button
            size="small"
            label={t(draft.field === fields.at(-1) ? 'common.confirmNumber' : 'seats.next')}
            onPress={() => pressKey('next')}
            isRepeatable
            className="grow"
          />
        }
      />
    </View>
  );
}
