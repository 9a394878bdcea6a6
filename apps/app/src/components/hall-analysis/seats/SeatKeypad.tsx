import type { SlotModel } from '@rokuscope/shared';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, NumberKeypad, NumberTile, Text } from '@/components/ui';
import { useSeatFieldLabel } from '@/hooks/hall-analysis/use-seat-list';
import {
  applySeatKey,
  selectSeatField,
  type SeatDraft,
  type SeatKey,
} from '@/utils/hall-analysis/seats/seat-draft';
import { listSeatFields, type Seat, type SeatField } from '@/utils/hall-analysis/seats/seats';

const TILE_CLASSES: Record<SeatField, string> = {
  unit: 'flex-[16]',
  games: 'flex-[21]',
  big: 'flex-[12]',
  reg: 'flex-[12]',
  ceilingCount: 'flex-[21]',
  misses: 'flex-[16]',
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
      <View className="flex-row gap-1.5">
        {fields.map((field) => (
          <NumberTile
            key={field}
            label={getFieldLabel(field)}
            text={draft.texts[field] ?? ''}
            isSelected={field === draft.field}
            onPress={() => onChange(selectSeatField(draft, field))}
            className={TILE_CLASSES[field]}
          />
        ))}
      </View>
      {draft.isInvalid && (
        <Text role="alert" variant="caption" color="error">
          {t('hallInput.bonusesExceedGames')}
        </Text>
      )}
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
