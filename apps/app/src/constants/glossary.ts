export const GLOSSARY_TERMS = [
  'setting',
  'payoutRate',
  'bonus',
  'combinedRate',
  'koyaku',
  'at',
  'firstHit',
  'ceiling',
  'misses',
  'reset',
  'hint',
  'diff',
  'border',
  'dataCounter',
] as const;

export type GlossaryTermId = (typeof GLOSSARY_TERMS)[number];
