import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import type { PhotoOutput } from '../../src/estimates/photo/photo.prompt.ts';
import { selectSampleText } from './sample-text.ts';

export function createFakePhotoOutput(request: LlmRequest<unknown>): PhotoOutput {
  const reason = selectSampleText(request, {
    ja: '写真からは押し順がわからないため、リーチ目とは断定できません。',
    en: 'A photo does not show the stop order, so this pattern cannot be confirmed.',
    'zh-Hans': '照片看不出停轮顺序，因此无法确定。',
    'zh-Hant': '照片看不出停輪順序，因此無法確定。',
    ko: '사진으로는 정지 순서를 알 수 없어 단정할 수 없습니다.',
    es: 'La foto no muestra el orden de parada, así que no se puede confirmar.',
  });
  return { areReelsLegible: true, judgement: 'unsure', reason };
}
