import type { SlotModel } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { refineEstimate } from '@/api/generated/client';
import { useLanguage } from '@/hooks/use-language';
import { useGroupRecords } from '@/hooks/use-records';
import {
  estimateCollection,
  getEstimateGroup,
  updateEstimate,
  type Estimate,
} from '@/stores/estimates/estimates';
import type { DisplayedEstimate } from '@/utils/estimates/displayed-estimate';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionEstimate } from '@/utils/play-sessions/session-estimate';
import { sortNewestFirst } from '@/utils/sort-newest-first';

/** Returns a session's estimates, newest first, or undefined while they are loading. */
export function useStoredEstimates(sessionId: string): Estimate[] | undefined {
  const estimates = useGroupRecords(estimateCollection, [getEstimateGroup(sessionId)])?.filter(
    (estimate) => estimate.sessionId === sessionId,
  );
  return estimates && sortNewestFirst(estimates, ({ createdAt }) => createdAt);
}

/** Returns the session's current estimate; undefined without `model` or while its counts or hints are inconsistent. */
export function useSessionEstimate(
  session: PlaySession,
  model: SlotModel | undefined,
): DisplayedEstimate | undefined {
  const storedEstimates = useStoredEstimates(session.id);
  return model && getSessionEstimate(session, model, storedEstimates ?? []);
}

type AiEstimateInput = { estimate: Estimate; session: PlaySession; modelId: string; localPrior: number[] };

type AiEstimate = { askAi: () => void; isPending: boolean; error: Error | null };

function combineNotes({ machineNotes, hallNotes }: PlaySession): string {
  return Object.entries({ Machine: machineNotes.trim(), Hall: hallNotes.trim() })
    .filter(([, notes]) => notes !== '')
    .map(([label, notes]) => `${label}: ${notes}`)
    .join('\n');
}

/** Asks the AI about a stored estimate. The answer is stored even when the screen has closed by then. */
export function useAiEstimate({ estimate, session, modelId, localPrior }: AiEstimateInput): AiEstimate {
  const lang = useLanguage();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const request = {
        modelId,
        snapshot: estimate.snapshot,
        localPrior,
        notes: combineNotes(session),
        lang,
      };
      const { probs, verdict, reasons, isAdjusted } = await refineEstimate(request);
      updateEstimate(estimate.id, { probs, verdict, reasons, isAdjusted });
    },
  });
  return { askAi: mutate, isPending, error };
}
