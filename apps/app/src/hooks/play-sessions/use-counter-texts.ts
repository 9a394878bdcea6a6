import { getTrials, type Counter } from '@rokuscope/shared';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { getCounterCaption } from '@/i18n/catalog-labels';
import { getCounterComment } from '@/utils/estimates/describe-evidence';
import { formatGames, formatRate, NO_VALUE } from '@/utils/format-number';
import { getCounterLabel } from '@/utils/play-sessions/count-labels';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { getCountKey, isCustomKey } from '@/utils/play-sessions/entries/session-entry';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import {
  createSessionSnapshot,
  estimateIfValid,
  getKoyakuGames,
} from '@/utils/play-sessions/session-snapshot';
import type { SessionMachine } from './use-machine';

type CounterTexts = {
  label: string;
  countText: string;
  rateText: string;
  comment: string | undefined;
  caption: string | undefined;
  rangeText: string | undefined;
  pendingText: string | undefined;
};

/** Returns a function that gives the texts of a counter's tile. */
export function useCounterTexts(
  session: PlaySession,
  { slotModel }: SessionMachine,
): (counter: Counter) => CounterTexts {
  const { t } = useTranslation();
  const language = useLanguage();
  const state = replayEntries(session);
  const snapshot = createSessionSnapshot(session);
  const estimate = slotModel && estimateIfValid(slotModel, snapshot);

  function getComment({ key }: Counter): string | undefined {
    if (!slotModel) return undefined;
    if (isCustomKey(key)) return t('estimate.forReference');
    return getCounterComment(
      t,
      slotModel,
      estimate?.evidence.find(({ counterKey }) => counterKey === key),
    );
  }

  /** Returns undefined for the default range, which starts at sitting down. */
  function describeRange({ key, trialsPerBig }: Counter): string | undefined {
    if (!(key in state.counts)) return undefined;
    if (trialsPerBig)
      return state.unobservedBig ? t('counter.rangeFromBig', { number: state.unobservedBig + 1 }) : undefined;
    return key in state.startGames
      ? t('counter.rangeFrom', { games: formatGames(state.startGames[key]) })
      : undefined;
  }

  return (counter) => {
    const key = getCountKey(counter);
    const isCounted = key in state.counts;
    const tapCount = state.pendingCounts[key] ?? 0;
    const trials = isCustomKey(key)
      ? getKoyakuGames(session.startCounts, state, key)
      : getTrials(snapshot, counter);
    return {
      label: getCounterLabel(counter, language),
      countText: isCounted ? String(state.counts[key]) : NO_VALUE,
      rateText: isCounted ? formatRate(trials, state.counts[key] - tapCount) : t('counter.notCounted'),
      comment: getComment(counter),
      caption: slotModel && getCounterCaption(slotModel, counter, language),
      rangeText: describeRange(counter),
      pendingText: tapCount > 0 ? t('counter.pendingTaps', { tapCount }) : undefined,
    };
  };
}
