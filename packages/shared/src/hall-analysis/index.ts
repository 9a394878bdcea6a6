export * from './analyze-hall-rows.ts';
export * from './diff-quality.ts';
export * from './fit-setting-distribution.ts';
export * from './hall-rows.ts';
export * from './match-model-name.ts';
export type { ModelStatistics } from './model-statistics.ts';
export * from './play-totals.ts';
export type { LastDigitStatistics } from './unit-patterns.ts';
export type { UnitStatistics } from './unit-statistics.ts';
