export const ESTIMATE_REQUEST = {
  modelId: 'my-juggler-v',
  snapshot: { games: 3000, big: 12, reg: 10, koyaku: {} },
  localPrior: [1, 0, 0, 0, 0, 0],
  lang: 'en',
};

export const NEUTRAL_ESTIMATE_OUTPUT = { reasons: ['REG is near setting 4.'], weights: [1, 1, 1, 1, 1, 1] };
