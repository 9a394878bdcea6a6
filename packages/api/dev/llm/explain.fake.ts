import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import type { ExplainInput } from '../../src/models/explanations/explain.prompt.ts';
import type { Explanation } from '../../src/models/explanations/explanations.schemas.ts';
import { selectSampleText } from './sample-text.ts';

export function createFakeExplainOutput(request: LlmRequest<unknown>): Explanation {
  const input = request.input as ExplainInput;
  const { name, nameEn } = input;
  const rate = `1/${'slot' in input ? input.slot.counters[0].denominators[0] : input.pachinko.jackpotDenominator}`;
  const summary = selectSampleText(request, {
    ja: `${name}のメインの当たりは、いちばん低いときで${rate}です。`,
    en: `On ${nameEn}, the base odds of the main hit are ${rate}.`,
    'zh-Hans': `${nameEn}的主要中奖概率最低为${rate}。`,
    'zh-Hant': `${nameEn}的主要中獎機率最低為${rate}。`,
    ko: `${nameEn}의 기본 당첨 확률은 ${rate}입니다.`,
    es: `En ${nameEn}, la probabilidad base del premio principal es ${rate}.`,
  });
  const keyPoint = selectSampleText(request, {
    ja: '短時間では引きの差が大きく出ます。予算を決めてから座りましょう。',
    en: 'Luck dominates a short session. Set a budget before you sit down.',
    'zh-Hans': '短时间内运气的影响很大，请先定好预算再入座。',
    'zh-Hant': '短時間內運氣的影響很大，請先訂好預算再入座。',
    ko: '짧은 시간에는 운의 영향이 큽니다. 예산을 정한 뒤 앉으세요.',
    es: 'En una sesión corta manda la suerte. Fija un presupuesto antes de sentarte.',
  });
  return { summary, keyPoints: [keyPoint] };
}
