import { useIsFocused } from '@react-navigation/native';
import type { Language } from '@rokuscope/shared';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '@/hooks/use-adapters';

export type Utterance = { id: string; text: string };

export type SpeechFailure = 'noVoice' | 'speechFailed';

export type Speech = {
  /** The id of the utterance that is being spoken. */
  activeId?: string;
  failure?: SpeechFailure;
  startSpeaking: (utterances: Utterance[], language: Language) => Promise<void>;
  stopSpeaking: () => void;
};

/** Reads utterances aloud in order, until the screen loses focus. */
export function useSpeech(): Speech {
  const { speech } = useAdapters();
  const isFocused = useIsFocused();
  const controllerRef = useRef<AbortController>(undefined);
  const [state, setState] = useState<Pick<Speech, 'activeId' | 'failure'>>({});

  useEffect(() => (isFocused ? () => controllerRef.current?.abort() : undefined), [isFocused]);

  function stopSpeaking(): void {
    controllerRef.current?.abort();
  }

  async function startSpeaking(utterances: Utterance[], language: Language): Promise<void> {
    stopSpeaking();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    signal.addEventListener('abort', () => setState({}));

    for (const { id, text } of utterances) {
      setState({ activeId: id });
      const outcome = await speech.speakText(text, language, signal).catch(() => 'speechFailed' as const);
      if (signal.aborted) return;
      if (outcome === 'stopped') break;
      if (outcome !== 'done') return setState({ failure: outcome });
    }
    setState({});
  }

  return { ...state, startSpeaking, stopSpeaking };
}
