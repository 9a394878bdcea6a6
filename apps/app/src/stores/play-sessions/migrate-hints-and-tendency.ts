import { convertSettingHintIds, type HallTendency, type HintCounts } from '@rokuscope/shared';
import { getCatalog } from '@/api/model-catalog';

type ReleasedTendency = { hallTendency: HallTendency };

type ReleasedSession = ReleasedTendency & {
  modelId: string | null;
  status: string;
  settingHintIds: string[];
};

/** 'uniform' was the default of app version 1.0, so it becomes absent, which selects the model's default. */
export function removeUniformTendency({ hallTendency, ...record }: ReleasedTendency): unknown {
  return hallTendency === 'uniform' ? record : { ...record, hallTendency };
}

function convertHints(modelId: string | null, settingHintIds: string[]): HintCounts {
  if (modelId === null || settingHintIds.length === 0) return {};
  // The bundled catalogue, so that the result does not depend on a download.
  const model = getCatalog().modelsById.get(modelId);
  return model?.kind === 'slot' ? convertSettingHintIds(model, settingHintIds) : {};
}

/** Replaces settingHintIds with hintCounts. An ended session keeps its tendency, and therefore its values. */
export function migrateHintsAndTendency({ settingHintIds, ...fields }: ReleasedSession): unknown {
  const session = { ...fields, hintCounts: convertHints(fields.modelId, settingHintIds), confirmations: [] };
  return session.status === 'active' ? removeUniformTendency(session) : session;
}
