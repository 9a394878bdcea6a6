import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import type { TranslationOutput } from '../../src/guide/translation.prompt.ts';
import { selectSampleText } from './sample-text.ts';

export function createFakeTranslateOutput(request: LlmRequest<unknown>): TranslationOutput {
  const text = selectSampleText(request, {
    ja: 'この台は空いていますか？',
    en: 'Is this machine free?',
    'zh-Hans': '这台机器有人用吗？',
    'zh-Hant': '這個機台有人用嗎？',
    ko: '이 기계는 비어 있나요?',
    es: '¿Está libre esta máquina?',
  });
  return { text };
}
