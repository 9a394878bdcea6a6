import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { formatNumber } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import {
  formatHitGames,
  getCounterLabel,
  getCurrentGamesLabel,
  getHitLabel,
  getProgressLabel,
} from '@/utils/play-sessions/count-labels';
import { getEntryValues, type NumericEntry } from '@/utils/play-sessions/entries/entry-values';
import { getCountKey, type SessionEntry } from '@/utils/play-sessions/entries/session-entry';
import type { SessionMachine } from './use-machine';

type EntryLabels = {
  /** `name` is a key of getEntryValues(entry). */
  getFieldLabel: (entry: NumericEntry, name: string) => string;
  describeEntry: (entry: SessionEntry) => string;
};

export function useEntryLabels({ counters, slotModel, gamesLabel }: SessionMachine): EntryLabels {
  const { t } = useTranslation();
  const language = useLanguage();

  function getCountLabel(key: string): string {
    const counter = counters.find((candidate) => getCountKey(candidate) === key);
    return counter ? getCounterLabel(counter, language) : t('counter.koyakuCount');
  }

  function getFieldLabel(entry: NumericEntry, name: string): string {
    if (entry.type === 'range')
      return t(entry.unit === 'big' ? 'counter.unobservedBig' : 'counter.koyakuStartGames');
    if (entry.type !== 'seat' && entry.type !== 'current')
      return name === 'games' ? gamesLabel : getCountLabel(name);
    const ceiling = slotModel?.ceilings.find(({ id }) => id === name);
    if (ceiling) return getProgressLabel(ceiling, language);
    return entry.type === 'seat' ? t('hits.seatGames') : getCurrentGamesLabel(t, slotModel);
  }

  function describeEntry(entry: SessionEntry): string {
    if (entry.type === 'hit') return `${getHitLabel(slotModel, entry, language)} ${formatHitGames(entry)}`;
    const subject = entry.type === 'range' && getCountLabel(entry.key);
    if (entry.type === 'range' && entry.start === undefined)
      return joinDetails(subject, t('entries.fromHere'));

    const sign = entry.type === 'taps' || entry.type === 'step' ? '+' : '';
    const fieldTexts = Object.entries(getEntryValues(entry)).map(([name, value]) => {
      const valueText = value === null ? t('counter.notCounted') : sign + formatNumber(value);
      return `${getFieldLabel(entry, name)} ${valueText}`;
    });
    return joinDetails(subject, ...fieldTexts);
  }

  return { getFieldLabel, describeEntry };
}
