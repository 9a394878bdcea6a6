import {
  convertSettingHintIds,
  type HallTendency,
  type HintCounts,
  type MachineModel,
} from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json';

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
  if (settingHintIds.length === 0) return {};
  const model = (bundledModels as MachineModel[]).find(({ id }) => id === modelId);
  return model?.kind === 'slot' ? convertSettingHintIds(model, settingHintIds) : {};
}

/** Replaces settingHintIds with hintCounts. An ended session keeps its tendency, and therefore its figures. */
export function migrateHintsAndTendency({ settingHintIds, ...fields }: ReleasedSession): unknown {
  const session = { ...fields, hintCounts: convertHints(fields.modelId, settingHintIds), confirmations: [] };
  return session.status === 'active' ? removeUniformTendency(session) : session;
}
