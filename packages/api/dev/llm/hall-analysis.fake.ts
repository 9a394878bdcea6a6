import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import type { HallSummaryInput, HallSummaryOutput } from '../../src/hall-analysis/hall-ranking.prompt.ts';
import { selectSampleText } from './sample-text.ts';

export function createFakeHallAnalysisOutput(request: LlmRequest<unknown>): HallSummaryOutput {
  const { totals, likelyHighModels } = request.input as HallSummaryInput;
  const { unitCount } = totals;
  const modelCount = likelyHighModels.length;
  const summary = selectSampleText(request, {
    ja: `稼働${unitCount}台のうち、出率が目立つ機種は${modelCount}つです。1日の結果だけでは翌日の設定は分かりません。`,
    en: `${unitCount} machines were played. Models with a notable payout: ${modelCount}. One day does not predict the next.`,
    'zh-Hans': `${unitCount}台有人游玩，出币率突出的机种有${modelCount}个。单日结果无法预测次日设定。`,
    'zh-Hant': `${unitCount}台有人遊玩，出幣率突出的機種有${modelCount}個。單日結果無法預測隔天設定。`,
    ko: `가동 ${unitCount}대 중 출률이 돋보이는 기종은 ${modelCount}개입니다. 하루 결과로 다음 날 설정을 알 수는 없습니다.`,
    es: `Se jugaron ${unitCount} máquinas. Modelos con retorno destacado: ${modelCount}. Un día no predice el siguiente.`,
  });
  return { summary };
}
