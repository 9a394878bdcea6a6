import { AiConsentError } from '@/api/api-error';
import { httpClient } from '@/api/http-client';
import openApi from '../../../../../packages/api/openapi.json';
import { aiConsentValue, closeConsentSheet, consentCallbacksStore, saveAiConsent } from './ai-consent';

const USER_DATA_PATHS = Object.keys(openApi.paths).filter((path) => /^\/ai\/(?!explain|reports)/.test(path));

let sentRequests;

consentCallbacksStore.subscribe((callbacks) => {
  if (callbacks.length > 0) closeConsentSheet();
});

beforeEach(async () => {
  sentRequests = [];
  httpClient.defaults.adapter = async (config) => {
    sentRequests.push(config);
    return { status: 200, config };
  };
  await aiConsentValue.open(null, []);
});

it.each(USER_DATA_PATHS)('does not send %s without consent', async (path) => {
  await expect(httpClient.post(path)).rejects.toThrow(AiConsentError);
  expect(sentRequests).toEqual([]);
});

it('sends /ai/explain without consent', async () => {
  await httpClient.post('/ai/explain');
  expect(sentRequests).toHaveLength(1);
});

it("sends a guest's installation id with AI requests only", async () => {
  saveAiConsent('Sample AI');
  await httpClient.post('/ai/translate');
  await httpClient.get('/posts');
  expect(sentRequests.map(({ headers }) => headers.has('X-Installation-Id'))).toEqual([true, false]);
});
