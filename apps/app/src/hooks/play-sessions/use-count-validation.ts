import { getCounter, type BonusCounts } from '@rokuscope/shared';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatNumber } from '@/utils/format-number';
import type { PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import { createCountsSnapshot, findSnapshotError } from '@/utils/play-sessions/session-snapshot';
import type { SessionMachine } from './use-machine';

type CountError = { fieldName: string; message: string };

/** Returns a function that describes the first inconsistency in typed counts, in the user's language. */
export function useCountValidation({
  slotModel,
  counters,
  gamesLabel,
}: SessionMachine): (counts: PlayCounts) => CountError | undefined {
  const { t } = useTranslation();
  const language = useLanguage();

  function describeKoyakuError(key: string): string {
    const counter = getCounter(counters, key);
    if (counter.subsetOf)
      return t('counter.exceedsParent', {
        label: getCatalogLabel(getCounter(counters, counter.subsetOf), language),
      });
    return `${getCatalogLabel(counter, language)}: ${t('counter.exceedsTrials')}`;
  }

  return (counts) => {
    const error = findSnapshotError(slotModel, createCountsSnapshot(counts));
    if (!error) return undefined;

    // error.field is "big", "startCounts.big", "koyaku.grape" or "koyaku.soloReg + koyaku.cherryReg".
    const [group, key] = error.field.split(/[. ]/);
    if (group === 'koyaku') return { fieldName: key, message: describeKoyakuError(key) };
    if (group === 'startCounts') {
      return {
        fieldName: key,
        message: t('counter.belowStart', {
          limit: formatNumber(counts.startCounts[key as keyof BonusCounts]),
        }),
      };
    }
    return {
      fieldName: group,
      message: t('counter.exceedsLimit', { label: gamesLabel, limit: formatNumber(counts.games) }),
    };
  };
}
