import { MAX_GAMES, MAX_UNIT_NUMBER, parseNumber } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallTendencyField } from '@/components/estimates/HallTendencyField';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { HallField } from '@/components/halls/HallField';
import {
  Button,
  Card,
  DiscardInputGuard,
  KeypadField,
  KeypadFieldGroup,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  Text,
  type NumberFormValues,
} from '@/components/ui';
import { useHallSetup } from '@/hooks/play-sessions/use-hall-setup';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useSetupRates } from '@/hooks/play-sessions/use-setup-rates';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { saveHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { formatNumber } from '@/utils/format-number';
import type { HallReference } from '@/utils/halls/hall-reference';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';
import type { PlaySession, PlaySessionSetup } from '@/utils/play-sessions/play-session';
import { findSnapshotError } from '@/utils/play-sessions/session-snapshot';
import { CarryNotice } from './CarryNotice';
import { RateFields } from './RateFields';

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
  /** A new session defaults to the hall's fitted distribution. */
  isNew?: boolean;
  /** Hides the form without unmounting it, so its input and its DiscardInputGuard stay. */
  isHidden?: boolean;
  warning?: string;
  /** The ended session whose medals the player is carrying. */
  carrySource?: PlaySession;
  onChangeMachine: () => void;
  /** Notices, shown under the machine's name. */
  children?: ReactNode;
};

export function PlaySessionForm({
  initialSetup,
  submitLabel,
  onSubmit,
  isNew = false,
  isHidden = false,
  warning,
  carrySource,
  onChangeMachine,
  children,
}: PlaySessionFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, slotModel, counters, gamesLabel } = useMachine(initialSetup);
  const { machineKind } = initialSetup;
  const form = useForm<NumberFormValues>({ defaultValues: createFormValues(initialSetup) });
  const { isDirty } = useFormState({ control: form.control });
  const unit = parseNumber(useWatch({ control: form.control, name: 'unit' }));
  const hallSetup = useHallSetup(initialSetup, slotModel, isNew, unit);
  const hall = getHallReference(hallSetup.values);
  const applyHallRates = useSetupRates(form, { hallId: hallSetup.values.hallId, machineKind }, carrySource);
  const startCountFields = [
    { name: 'games', label: gamesLabel },
    ...counters
      .filter(({ role }) => role !== 'koyaku')
      .map((counter) => ({ name: counter.role, label: getCatalogLabel(counter, language) })),
  ];

  function changeHall(nextHall: HallReference | null): void {
    if (nextHall?.id === hall?.id) return;
    hallSetup.changeHall(nextHall);
    // If nextHall has no stored rates, the fields keep their values, except when a new session had another hall:
    // the values are then that hall's rates.
    applyHallRates(nextHall?.id ?? null, isNew && hall ? 'default' : 'current');
  }

  function submitSetup(values: NumberFormValues): void {
    const { games, big, reg, lendingRate, exchangeRate } = parseNumberFields(values);
    const startCounts = { games, big, reg: counters.some(({ role }) => role === 'reg') ? reg : 0 };
    const error = findSnapshotError(slotModel, { ...startCounts, koyaku: {} });
    if (error) {
      form.setError(error.field, {
        message: t('counter.exceedsLimit', { label: gamesLabel, limit: formatNumber(games) }),
      });
      return;
    }
    const setup = {
      ...initialSetup,
      ...hallSetup.values,
      unit: parseNumber(values.unit),
      lendingRate,
      exchangeRate,
      startCounts,
    };
    saveHallDefaults(setup);
    onSubmit(setup);
  }

  return (
    <>
      <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
        <ScreenScrollView>
          <Card tone="primary" className="min-h-16 flex-row items-center gap-3 px-4 py-2">
            <Text variant="heading" className="flex-1">
              {name}
            </Text>
            <Button variant="secondary" size="small" label={t('common.change')} onPress={onChangeMachine} />
          </Card>
          {warning !== undefined && <Notice tone="warning" icon="warning" message={warning} />}
          {children}
          {carrySource && (
            <CarryNotice
              source={carrySource}
              hallId={hallSetup.values.hallId}
              machineKind={machineKind}
              control={form.control}
            />
          )}
          {!slotModel && machineKind === 'slot' && <Notice message={t('playSessions.noEstimate')} />}
          {slotModel?.gameBasis === 'normalGames' && <Notice message={t('counter.normalGamesNotice')} />}
          <Card className="gap-1 p-4">
            <HallField value={hall} onChange={changeHall} allowsPrivateHall isOptional />
            {slotModel && (
              <HallTendencyField
                model={slotModel}
                value={hallSetup.values}
                offeredDistribution={hallSetup.offeredDistribution}
                onChange={hallSetup.changeTendency}
              />
            )}
            <KeypadFieldGroup form={form} title={t('playSessions.unit')}>
              <KeypadField
                control={form.control}
                name="unit"
                label={t('playSessions.unit')}
                max={MAX_UNIT_NUMBER}
                isIdentifier
                isOptional
              />
            </KeypadFieldGroup>
          </Card>
          <Card className="gap-2 px-4 pb-4 pt-1">
            <GlossaryTerm
              term="dataCounter"
              label={t('playSessions.startCounts')}
              variant="label"
              color="textPrimary"
            />
            <KeypadFieldGroup form={form} title={t('playSessions.startCounts')}>
              <View className="flex-row gap-2">
                {startCountFields.map((field) => (
                  <KeypadField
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
            </KeypadFieldGroup>
            {slotModel && (
              <Text variant="caption" color="textTertiary">
                {t('playSessions.startCountsHint')}
              </Text>
            )}
          </Card>
          <Card className="gap-2 p-4">
            <Text variant="label">{t('money.rates')}</Text>
            <KeypadFieldGroup form={form} title={t('money.rates')}>
              <RateFields form={form} machineKind={machineKind} />
            </KeypadFieldGroup>
          </Card>
        </ScreenScrollView>
        <ScreenFooter>
          <Button label={submitLabel} onPress={form.handleSubmit(submitSetup)} className="flex-1" />
        </ScreenFooter>
      </View>
      <DiscardInputGuard hasInput={isDirty || hallSetup.isDirty} />
    </>
  );
}
