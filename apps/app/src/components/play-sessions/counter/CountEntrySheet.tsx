import { MAX_GAMES } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeypadField, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { NO_VALUE } from '@/utils/format-number';
import { applyCountEntry, createCountEntry, getCountFieldName } from '@/utils/play-sessions/count-entry';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

export function CountEntrySheet({ counts, ...props }: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { counters, gamesLabel } = props.machine;
  return (
    <CountFormSheet
      {...props}
      title={t('counter.enterCounts')}
      submitLabel={t('counter.apply')}
      defaultValues={createCountEntry(counts, counters)}
      applyValues={(entry) => applyCountEntry(counts, counters, entry)}
      renderFields={({ control }) => (
        <>
          <KeypadField control={control} name="games" label={gamesLabel} max={MAX_GAMES} />
          <View className="flex-row flex-wrap justify-between gap-y-3">
            {counters.map((counter) => (
              <KeypadField
                key={counter.key}
                control={control}
                name={getCountFieldName(counter)}
                label={getCatalogLabel(counter, language)}
                max={MAX_GAMES}
                placeholder={NO_VALUE}
                isOptional
                className="w-[48.5%]"
              />
            ))}
          </View>
          {counters.some(({ role }) => role === 'koyaku') && (
            <Text variant="caption" color="textTertiary">
              {t('counter.typedCountHint')} {t('counter.enterCountsHint')}
            </Text>
          )}
        </>
      )}
    />
  );
}
