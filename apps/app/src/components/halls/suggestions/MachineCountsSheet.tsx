import { MAX_MACHINE_COUNT, parseNumber } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HallChange } from '@/api/generated/client';
import { NumberField, Text, type NumberFormValues } from '@/components/ui';
import { SuggestionSheet, type HallSheetProps } from './SuggestionSheet';

const MACHINE_KINDS = ['slot', 'pachinko'] as const;

/**
 * Omits an unedited count, so that it does not overwrite the member's pending suggestion for that count. When neither
 * count is edited, it sends both to confirm them.
 */
export function MachineCountsSheet({ hall, onClose }: HallSheetProps): ReactElement {
  const { t } = useTranslation();
  const [baseCounts] = useState({ slot: hall.slotCount, pachinko: hall.pachinkoCount });
  const { control, handleSubmit, setError } = useForm<NumberFormValues>({
    defaultValues: { slot: String(hall.slotCount ?? ''), pachinko: String(hall.pachinkoCount ?? '') },
  });
  const { isDirty } = useFormState({ control });

  function submitCounts(sendChange: (change: HallChange) => void): void {
    void handleSubmit((values) => {
      const editedKinds = MACHINE_KINDS.filter(
        (kind) => ![null, baseCounts[kind]].includes(parseNumber(values[kind])),
      );
      const sentKinds = editedKinds.length > 0 ? editedKinds : MACHINE_KINDS;
      const [slotCount, pachinkoCount] = MACHINE_KINDS.map((kind) =>
        sentKinds.includes(kind) ? (parseNumber(values[kind]) ?? undefined) : undefined,
      );
      if (slotCount === undefined && pachinkoCount === undefined)
        setError('slot', { message: t('common.numberRequired') });
      else sendChange({ kind: 'machineCounts', hallId: hall.id, slotCount, pachinkoCount });
    })();
  }

  return (
    <SuggestionSheet
      title={t('hallSuggestions.machineCounts')}
      hasUnsavedInput={isDirty}
      onSubmit={submitCounts}
      onClose={onClose}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('hallSuggestions.countsHint')}
      </Text>
      <View className="flex-row gap-2">
        {MACHINE_KINDS.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`playSessions.${name}`)}
            max={MAX_MACHINE_COUNT}
            isOptional
            className="flex-1"
          />
        ))}
      </View>
    </SuggestionSheet>
  );
}
