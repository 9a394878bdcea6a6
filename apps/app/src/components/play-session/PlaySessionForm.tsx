import { MAX_GAMES, parseNumber } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallTendencyField } from '@/components/estimate/HallTendencyField';
import {
  Button,
  Card,
  Notice,
  NumberField,
  ScreenFooter,
  ScreenScrollView,
  Text,
  type NumberFormValues,
} from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useMachine } from '@/hooks/use-machine';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { saveHallTerms } from '@/stores/hall-terms';
import { formatNumber } from '@/utils/format-number';
import { parseNumberFields } from '@/utils/parse-number-fields';
import type { PlaySessionSetup } from '@/utils/play-session/play-session';
import { findSnapshotError } from '@/utils/play-session/session-snapshot';
import { RateFields } from './RateFields';

const MAX_UNIT = 99_999;

function createFormValues({
  unit,
  lendingRate,
  exchangeRate,
  startCounts,
}: PlaySessionSetup): NumberFormValues {
  const numbers = { unit, lendingRate, exchangeRate, ...startCounts };
  return Object.fromEntries(
    Object.entries(numbers).map(([name, value]) => [name, value ? String(value) : '']),
  );
}

type PlaySessionFormProps = {
  initialSetup: PlaySessionSetup;
  submitLabel: string;
  onSubmit: (setup: PlaySessionSetup) => void;
  onChangeMachine?: () => void;
};

export function PlaySessionForm({
  initialSetup,
  submitLabel,
  onSubmit,
  onChangeMachine,
}: PlaySessionFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, slotModel, counters, gamesLabel } = useMachine(initialSetup);
  const [hallTendency, setHallTendency] = useState(initialSetup.hallTendency);
  const form = useForm<NumberFormValues>({ defaultValues: createFormValues(initialSetup) });
  const startCountFields = [
    { name: 'games', label: gamesLabel },
    ...counters
      .filter(({ role }) => role !== 'koyaku')
      .map((counter) => ({ name: counter.role, label: getCatalogLabel(counter, language) })),
  ];

  function submitSetup(values: NumberFormValues): void {
    const { games, big, reg, lendingRate, exchangeRate } = parseNumberFields(values);
    const startCounts = { games, big, reg };
    const error = findSnapshotError(slotModel, { ...startCounts, koyaku: {} });
    if (error) {
      form.setError(error.field, {
        message: t('counter.exceedsLimit', { label: gamesLabel, limit: formatNumber(games) }),
      });
      return;
    }
    const setup = {
      ...initialSetup,
      unit: parseNumber(values.unit),
      hallTendency,
      lendingRate,
      exchangeRate,
      startCounts,
    };
    saveHallTerms(setup);
    onSubmit(setup);
  }

  return (
    <>
      <ScreenScrollView>
        <Card tone="primary" className="min-h-16 flex-row items-center gap-3 px-4 py-2">
          <Text variant="heading" className="flex-1">
            {name}
          </Text>
          {onChangeMachine && (
            <Button variant="secondary" size="small" label={t('common.change')} onPress={onChangeMachine} />
          )}
        </Card>
        {!slotModel && <Notice message={t('playSessions.noEstimate')} />}
        {slotModel?.gameBasis === 'normalGames' && <Notice message={t('counter.normalGamesNotice')} />}
        <Card className="gap-1 p-4">
          {slotModel && <HallTendencyField value={hallTendency} onChange={setHallTendency} />}
          <NumberField
            control={form.control}
            name="unit"
            label={t('playSessions.unit')}
            max={MAX_UNIT}
            isOptional
          />
        </Card>
        <Card className="gap-2 p-4">
          <Text variant="label">{t('playSessions.startCounts')}</Text>
          <View className="flex-row items-end gap-2">
            {startCountFields.map((field) => (
              <NumberField
                key={field.name}
                control={form.control}
                {...field}
                max={MAX_GAMES}
                placeholder="0"
                isOptional
                className={field.name === 'games' ? 'flex-[1.7]' : 'flex-1'}
              />
            ))}
          </View>
          {slotModel && (
            <Text variant="caption" color="textTertiary">
              {t('playSessions.startCountsHint')}
            </Text>
          )}
        </Card>
        <Card className="gap-2 p-4">
          <Text variant="label">{t('playSessions.rates')}</Text>
          <RateFields form={form} machineKind={initialSetup.machineKind} />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={submitLabel} onPress={form.handleSubmit(submitSetup)} className="flex-1" />
      </ScreenFooter>
    </>
  );
}
