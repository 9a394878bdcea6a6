import { LANGUAGES, type Language } from '@rokuscope/shared';
import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import { LANGUAGE_NAMES } from '../../src/llm/create-instructions.ts';

const SAMPLE_LABELS: Record<Language, string> = {
  ja: '【サンプル出力】',
  en: '[Sample output] ',
  'zh-Hans': '【示例输出】',
  'zh-Hant': '【範例輸出】',
  ko: '[샘플 출력] ',
  es: '[Texto de ejemplo] ',
};

/** Returns the entry of `texts` in the language that `request` asks for, labelled as sample output. */
export function selectSampleText(request: LlmRequest<unknown>, texts: Record<Language, string>): string {
  const language =
    LANGUAGES.find((candidate) => request.instructions.includes(`Write in ${LANGUAGE_NAMES[candidate]},`)) ??
    'en';
  return SAMPLE_LABELS[language] + texts[language];
}
