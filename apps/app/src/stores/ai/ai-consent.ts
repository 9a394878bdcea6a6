import { INSTALLATION_ID_HEADER } from '@rokuscope/shared';
import { z } from 'zod';
import { createStore } from 'zustand';
import { AiConsentError } from '@/api/api-error';
import { getAuthToken } from '@/api/current-account';
import { httpClient } from '@/api/http-client';
import { StoredValue } from '@/storage/stored-value';
import { getDevice } from '@/stores/settings/device';

/** These send none of the user's data to the provider. Every other path under /ai/ needs consent. */
const EXEMPT_PATHS = /^\/ai\/(explain|reports)/;

/**
 * For these paths AiAnswerCard asks for consent inline, because the sheet would cover the locally calculated result.
 */
const ANSWER_CARD_PATHS = ['/ai/estimate', '/ai/hall-analysis'];

/** Undefined until the user has answered. `providerName` is null when consent was declined or withdrawn. */
export const aiConsentValue = new StoredValue({
  name: 'ai-consent',
  scope: 'device',
  schema: z.object({ providerName: z.string().nullable() }),
});

/** One callback for each pending requestAiConsent call. The consent sheet is open while the array is not empty. */
export const consentCallbacksStore = createStore<(() => void)[]>(() => []);

function hasAiConsent(): boolean {
  return Boolean(aiConsentValue.get()?.providerName);
}

export function saveAiConsent(providerName: string | null): void {
  void aiConsentValue.set({ providerName });
}

/** Resolves to whether the user consents, after opening the consent sheet if necessary. */
export async function requestAiConsent(): Promise<boolean> {
  if (hasAiConsent()) return true;
  await new Promise<void>((resolve) =>
    consentCallbacksStore.setState((callbacks) => [...callbacks, resolve], true),
  );
  return hasAiConsent();
}

export function closeConsentSheet(): void {
  for (const callback of consentCallbacksStore.getState()) callback();
  consentCallbacksStore.setState([], true);
}

export function assertAiConsent(): void {
  if (!hasAiConsent()) throw new AiConsentError();
}

/** A member sends no installation id: usage events carry the same id and must not be linked to an account. */
export function getGuestInstallationId(): string | undefined {
  return getAuthToken() === null ? getDevice().id : undefined;
}

// The check is part of the HTTP client, so that no screen can omit it.
httpClient.interceptors.request.use(
  async (config) => {
    const { url = '' } = config;
    if (!EXEMPT_PATHS.test(url)) {
      if (!ANSWER_CARD_PATHS.includes(url)) await requestAiConsent();
      assertAiConsent();
    }
    config.headers.set(INSTALLATION_ID_HEADER, getGuestInstallationId());
    return config;
  },
  null,
  { runWhen: ({ url = '' }) => url.startsWith('/ai/') },
);
