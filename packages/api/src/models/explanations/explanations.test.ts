import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestApp } from '../../../test/support/test-app.ts';
import { ModelsRepository } from '../models.repository.ts';

const app = useTestApp({ AI_CALLER_MINUTE_LIMIT: '3' });
const MODEL = bundledModels.find(({ id }) => id === 'my-juggler-v');
const FIRST_OUTPUT = { summary: 'An A-type machine.', keyPoints: ['Watch REG.'] };
const SECOND_OUTPUT = { summary: 'Another summary.', keyPoints: ['Count grapes.'] };

function postExplain(overrides) {
  return app.http.post('/ai/explain').send({ modelId: MODEL.id, lang: 'en', ...overrides });
}

function importModel(model) {
  return app.nest.get(ModelsRepository).upsertModels(app.database, [model]);
}

beforeEach(async () => {
  await app.database.query('DELETE FROM model_explanations');
  await importModel(MODEL);
  app.llm.setOutput(FIRST_OUTPUT);
});

describe('POST /ai/explain', () => {
  it("returns the LLM's explanation to a guest", async () => {
    expect(await postExplain()).toMatchObject({ status: 200, body: FIRST_OUTPUT });
  });

  it('regenerates the explanation after LLM_MODEL changes', async () => {
    await postExplain();
    app.dependencies.llmClient.modelName = 'another-model';
    app.llm.setOutput(SECOND_OUTPUT);
    expect((await postExplain()).body).toEqual(SECOND_OUTPUT);
  });

  it('sends the catalogue entry and its analysis', async () => {
    await postExplain();
    const { name, slot } = app.llm.getLastPrompt().input;
    expect(name).toBe(MODEL.name);
    expect(slot.counters[1]).toMatchObject({ labelJa: 'REG', requiredGames: 2500 });
  });

  it('names the requested language in the instructions', async () => {
    await postExplain({ lang: 'ko' });
    expect(app.llm.getLastPrompt().instructions).toContain('Write in Korean');
  });

  it.each([
    [{ modelId: 'unknown' }, 404],
    [{ modelId: 'a\0b' }, 400],
    [{ lang: 'fr' }, 400],
  ])('rejects %j with status %i before calling the LLM', async (overrides, expectedStatus) => {
    expect((await postExplain(overrides)).status).toBe(expectedStatus);
    expect(app.llm.requests).toEqual([]);
  });

  it.each(['', 'a\0b'])('returns ai_unavailable when the summary is %j', async (summary) => {
    app.llm.setOutput({ ...FIRST_OUTPUT, summary });
    expect((await postExplain()).body.code).toBe('ai_unavailable');
  });

  it('does not cache a refusal', async () => {
    app.llm.setChoice({ content: null, refusal: 'No.' });
    expect((await postExplain()).body.code).toBe('ai_refused');
    app.llm.setOutput(SECOND_OUTPUT);
    expect((await postExplain()).body).toEqual(SECOND_OUTPUT);
  });
});

describe('a cached explanation', () => {
  beforeEach(async () => {
    await postExplain();
    app.llm.setOutput(SECOND_OUTPUT);
  });

  it('is returned without another LLM request', async () => {
    expect((await postExplain()).body).toEqual(FIRST_OUTPUT);
    expect(app.llm.requests).toHaveLength(1);
  });

  it.each([{ lang: 'es' }, { modelId: 'king-hanahana' }])('is not used for %j', async (overrides) => {
    expect((await postExplain(overrides)).body).toEqual(SECOND_OUTPUT);
  });

  it('is returned after the address has reached its AI limit', async () => {
    await Promise.all([postExplain({ lang: 'es' }), postExplain({ lang: 'ko' })]);
    expect((await postExplain({ lang: 'ja' })).status).toBe(429);
    expect((await postExplain()).body).toEqual(FIRST_OUTPUT);
  });

  it('is still returned after an import of the same entry', async () => {
    await importModel(MODEL);
    expect((await postExplain()).body).toEqual(FIRST_OUTPUT);
  });

  it('is replaced once when the entry changes', async () => {
    await importModel({ ...MODEL, payoutRates: [96, 97, 98, 99, 100, 101] });
    await postExplain();
    expect((await postExplain()).body).toEqual(SECOND_OUTPUT);
    expect(app.llm.requests).toHaveLength(2);
  });
});

it('answers 40 simultaneous requests with one LLM call', async () => {
  const responses = await Promise.all(Array.from({ length: 40 }, () => postExplain()));
  expect(responses.map(({ body }) => body)).toEqual(Array(40).fill(FIRST_OUTPUT));
  expect(app.llm.requests).toHaveLength(1);
});
