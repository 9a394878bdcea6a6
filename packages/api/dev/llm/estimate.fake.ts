import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import type { EstimateInput, EstimateOutput } from '../../src/estimates/estimate.prompt.ts';
import { selectSampleText } from './sample-text.ts';

export function createFakeEstimateOutput(request: LlmRequest<unknown>): EstimateOutput {
  const { probs } = (request.input as EstimateInput).estimate;
  const setting = probs.indexOf(Math.max(...probs)) + 1;
  const reason = selectSampleText(request, {
    ja: `いちばん近いのは設定${setting}です。ゲーム数が増えるほど精度が上がります。`,
    en: `Setting ${setting} fits best. The estimate sharpens as the game count grows.`,
    'zh-Hans': `最接近设定${setting}。游戏数越多，推测越准确。`,
    'zh-Hant': `最接近設定${setting}。遊戲數越多，推測越準確。`,
    ko: `설정 ${setting}에 가장 가깝습니다. 게임 수가 늘수록 정확해집니다.`,
    es: `El ajuste ${setting} es el que mejor encaja. La estimación mejora con más juegos.`,
  });
  return { reasons: [reason], weights: [1, 1, 1, 1, 1, 1] };
}
