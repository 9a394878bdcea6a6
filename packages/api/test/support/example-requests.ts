import { randomUUID } from 'node:crypto';
import { checkIn, completeMission, createMission } from './cards.ts';
import { ESTIMATE_REQUEST, NEUTRAL_ESTIMATE_OUTPUT } from './estimates.ts';
import { createHall } from './halls.ts';
import { resolveSchema } from './openapi.ts';
import { createImage } from './posts.ts';
import { buildChange, buildEstimate, buildSession } from './sync.ts';

/** Within the check-in radius of the hall that createHall inserts. */
export const AUTHOR_POSITION = { lat: 35.6812345, lng: 139.7671234 };

/** Satisfies the output schema of every LLM task. */
export const LLM_OUTPUT = {
  ...NEUTRAL_ESTIMATE_OUTPUT,
  text: 'Text',
  needsSupport: false,
  summary: 'Summary',
  keyPoints: ['Key point'],
  areReelsLegible: true,
  judgement: 'no',
  reason: 'Reason',
};

/** Values, by field name, for the rules that OpenAPI cannot express. */
const FIELD_EXAMPLES = {
  email: 'player@example.com',
  code: '123456',
  modelId: ESTIMATE_REQUEST.modelId,
  snapshot: ESTIMATE_REQUEST.snapshot,
  lat: 35.6812,
  lng: 139.7671,
  prefecture: '東京都',
  address: '東京都千代田区',
  openTime: '10:00',
  closeTime: '22:45',
  games: 3000,
  probs: ESTIMATE_REQUEST.localPrior,
  verdict: 'undecided',
  photos: [],
  postIds: randomUUID(),
  photo: (await createImage().jpeg().toBuffer()).toString('base64'),
  rows: [1, 2, 3, 4, 5].map((unit) => ({ unit, modelId: ESTIMATE_REQUEST.modelId, games: 3000, diff: unit })),
};

/** Inserts a check-in and a reported post with a photo and a reply, all by `app.author`. Returns their ids by field name. */
export async function createExampleRecords(app) {
  const hall = await createHall(app);
  const mission = await createMission(app);
  await completeMission(app, app.reader, mission);
  await checkIn(app, app.author, hall, AUTHOR_POSITION).expect(201);
  const photoUrl = await app.uploadPhoto();
  const post = await app.createPost({ hallId: hall.id, photos: [photoUrl] });
  const { body: reply } = await app.sendReply(post, {}, app.author).expect(201);
  await app.createReports({ postId: post.id }, 1);
  return {
    hallId: hall.id,
    missionId: mission.id,
    mediaId: photoUrl.split('/').at(-1),
    postId: post.id,
    replyId: reply.id,
    userId: app.author.id,
  };
}

/** Returns a value that satisfies the schema, with every optional field. `examples` overrides fields by name. */
export function createExampleValue(unresolvedSchema, examples = {}) {
  const schema = resolveSchema(unresolvedSchema);
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return createExampleValue(variants[0], examples);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date') return '2027-01-08';
  if (schema.format === 'date-time') return '2027-01-08T03:00:00.000Z';
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          examples[name] ?? createExampleValue(property, examples),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () => createExampleValue(schema.items, examples));
    case 'string':
      return '1'.repeat(schema.minLength || 1);
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

/** Returns `parameters` and a `body` that pass the validation of `route`. Client-generated ids are new on each call. */
export function createExampleRequest(route, recordIds) {
  const examples = {
    ...FIELD_EXAMPLES,
    changes: [buildChange(buildSession())],
    sessions: [buildChange(buildSession())],
    estimates: [buildChange(buildEstimate())],
    ...recordIds,
  };
  const properties = Object.fromEntries(route.parameters.map(({ name, schema }) => [name, schema]));
  return {
    parameters: createExampleValue({ type: 'object', properties }, examples),
    body: route.bodySchema && createExampleValue(route.bodySchema, examples),
  };
}

/** Sends `body` as JSON, or `payload` unchanged. Injection avoids a write error when the server refuses a large body. */
export async function sendRequest(
  app,
  route,
  { parameters, body, payload = JSON.stringify(body), contentType = route.contentType },
  caller,
) {
  const queryNames = route.parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
  const response = await app.nest.inject({
    method: route.method,
    url: route.path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(parameters[name])),
    query: Object.fromEntries(
      queryNames.filter((name) => name in parameters).map((name) => [name, parameters[name]]),
    ),
    headers: { ...caller.headers, ...(payload !== undefined && { 'Content-Type': contentType }) },
    payload,
  });
  const status = response.statusCode;
  const isJsonError = status >= 400 && response.headers['content-type'].startsWith('application/json');
  return { status, code: isJsonError ? response.json().code : undefined, text: response.body };
}
