import type { LlmRequest } from '../../src/adapters/llm-client.ts';
import type { CalmOutput } from '../../src/calm-chat/calm.prompt.ts';
import { selectSampleText } from './sample-text.ts';

export function createFakeCalmOutput(request: LlmRequest<unknown>): CalmOutput {
  const text = selectSampleText(request, {
    ja: 'そう感じるのは自然なことです。いったん席を立って、外の空気を吸いませんか。',
    en: 'It is natural to feel that way. How about leaving your seat for some fresh air?',
    'zh-Hans': '有这种感觉很正常。先离开座位，出去透透气好吗？',
    'zh-Hant': '有這種感覺很正常。先離開座位，出去透透氣好嗎？',
    ko: '그렇게 느끼는 건 자연스러운 일이에요. 잠시 자리에서 일어나 바람을 쐬면 어떨까요?',
    es: 'Es natural sentirse así. ¿Y si te levantas y sales un momento a tomar el aire?',
  });
  return { text, needsSupport: false };
}
