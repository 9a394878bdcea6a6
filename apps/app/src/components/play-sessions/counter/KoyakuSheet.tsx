import { getOwnCount, MAX_GAMES, type Counter } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, KeypadField, type NumberFormValues } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { applyCountEntry } from '@/utils/play-sessions/count-entry';
import { stopCounting } from '@/utils/play-sessions/counting';
import type { PlayCounts } from '@/utils/play-sessions/play-session';
import { createCountsSnapshot, getKoyakuStartGames } from '@/utils/play-sessions/session-snapshot';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

type KoyakuSheetProps = CountSheetProps & { counter: Counter };

export function KoyakuSheet({ counts, counter, ...props }: KoyakuSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { counters } = props.machine;
  const { key } = counter;
  const isCountedInBig = counter.trialsPerBig !== undefined;

  function applyValues(values: NumberFormValues): PlayCounts {
    const entered = applyCountEntry(counts, counters, values);
    const { startGames, unobservedBig } = parseNumberFields(values);
    if (isCountedInBig) return { ...entered, unobservedBig };
    return { ...entered, koyakuStartGames: { ...entered.koyakuStartGames, [key]: startGames } };
  }

  function disableCounter(): void {
    props.onClose();
    props.onSubmit(stopCounting(counts, counters, counter));
  }

  return (
    <CountFormSheet
      {...props}
      title={getCatalogLabel(counter, language)}
      submitLabel={t('counter.apply')}
      defaultValues={{
        [key]: String(counts.koyaku[key] ?? ''),
        startGames: String(getKoyakuStartGames(counts, key)),
        unobservedBig: String(createCountsSnapshot(counts).unobservedBig ?? 0),
      }}
      applyValues={applyValues}
      renderFields={({ control }) => (
        <>
          <KeypadField control={control} name={key} label={t('counter.koyakuCount')} max={MAX_GAMES} />
          {isCountedInBig ? (
            <KeypadField
              control={control}
              name="unobservedBig"
              label={t('counter.unobservedBig')}
              max={getOwnCount(counts, 'big')}
            />
          ) : (
            <KeypadField
              control={control}
              name="startGames"
              label={t('counter.koyakuStartGames')}
              min={counts.startCounts.games}
              max={counts.games}
            />
          )}
          {key in counts.koyaku && (
            <Button
              variant="danger"
              size="small"
              label={t('counter.stopCounting')}
              onPress={disableCounter}
            />
          )}
        </>
      )}
    />
  );
}
