import { MAX_AMOUNT } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, KeypadField, KeypadSheet, Text, type NumberFormValues } from '@/components/ui';
import { formatNumber } from '@/utils/format-number';
import { parseNumberFields } from '@/utils/parse-number-fields';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import {
  countUsedBalls,
  createSpinReading,
  getSpinReadings,
  getStartReading,
  type SpinReading,
} from '@/utils/play-sessions/spin-rate';

const MAX_DISPLAYED_SPINS = 9999;

type SpinReadingSheetProps = {
  session: PlaySession;
  type: SpinReading['type'];
  /** The index in `spinReadings`. It equals their length for a new reading. */
  index: number;
  onSave: (reading: SpinReading) => void;
  onDelete: () => void;
  onClose: () => void;
};

export function SpinReadingSheet({
  session,
  type,
  index,
  onSave,
  onDelete,
  onClose,
}: SpinReadingSheetProps): ReactElement {
  const { t } = useTranslation();
  const readings = getSpinReadings(session);
  const storedReading = readings.at(index);
  const reading = storedReading ?? createSpinReading(session, type, 0);
  const previousReading = readings[index - 1] ?? getStartReading(session);
  // Held balls are never prefilled in a new reading, because a stale count would inflate the spin rate.
  const form = useForm<NumberFormValues>({
    defaultValues: {
      displayedSpins: String(storedReading?.displayedSpins ?? ''),
      heldBalls: String(storedReading?.heldBalls ?? ''),
      investment: String(reading.investment),
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const isResume = type === 'resume';
  const needsHeldBalls = isResume || session.payout > 0;

  function findSpinsError(displayedSpins: number): string | undefined {
    if (isResume || displayedSpins >= previousReading.displayedSpins) return undefined;
    return t('pachinko.spinsBelowPrevious', { spins: formatNumber(previousReading.displayedSpins) });
  }

  function saveReading(values: NumberFormValues): void {
    const typedReading = { ...reading, ...parseNumberFields(values) };
    const investment = Math.max(session.investment, typedReading.investment);
    if (!isResume && countUsedBalls({ ...session, investment }, previousReading, typedReading) < 0) {
      form.setError('heldBalls', { message: t('pachinko.ballsIncreased') });
      return;
    }
    onSave(typedReading);
    onClose();
  }

  function deleteReading(): void {
    onClose();
    onDelete();
  }

  const footer = (
    <View className="flex-row gap-2">
      {storedReading && <Button variant="danger" label={t('common.delete')} onPress={deleteReading} />}
      <Button label={t('common.save')} onPress={form.handleSubmit(saveReading)} className="flex-1" />
    </View>
  );

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'displayedSpins' }}
      title={t(`pachinko.${type}Title`)}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={footer}
    >
      <KeypadField
        control={control}
        name="displayedSpins"
        label={t('pachinko.displayedSpins')}
        max={MAX_DISPLAYED_SPINS}
        findError={findSpinsError}
      />
      <View className="flex-row gap-2">
        <KeypadField
          control={control}
          name="investment"
          label={t('money.cashField')}
          max={MAX_AMOUNT}
          className="flex-1"
        />
        <KeypadField
          control={control}
          name="heldBalls"
          label={t('money.pachinkoHeld')}
          max={MAX_AMOUNT}
          placeholder={needsHeldBalls ? undefined : '0'}
          isOptional={!needsHeldBalls}
          className="flex-1"
        />
      </View>
      {isResume && (
        <Text variant="caption" color="textTertiary">
          {t('pachinko.resumeHint')}
        </Text>
      )}
    </KeypadSheet>
  );
}
