export * from './apply-setting-weights.ts';
export * from './estimate-settings.ts';
export {
  EVIDENCE_STRENGTHS,
  hasInformativeCounter,
  type Evidence,
  type EvidenceStrength,
} from './evidence.ts';
export * from './hall-tendency.ts';
export * from './probability.ts';
export * from './setting-hints.ts';
export * from './snapshot.ts';
export * from './validate-snapshot.ts';
export * from './verdict.ts';
