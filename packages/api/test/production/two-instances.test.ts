import { beforeAll, expect, it } from 'vitest';
import { claimReward, createClaimants, createMission, createPack, getStockCounts } from '../support/cards.ts';
import { LLM_OUTPUT } from '../support/example-requests.ts';
import { createMember } from '../support/members.ts';
import { createImage, sendPost } from '../support/posts.ts';
import { useProductionApp } from '../support/server-process.ts';
import { generateEmail, requestCode, signIn, verifyCode } from '../support/sign-in.ts';
import { connectSocket, waitForEvent, waitForRelay } from '../support/sockets.ts';

const app = useProductionApp();
let first;
let second;

beforeAll(async () => {
  const environment = { AI_ADDRESS_DAILY_LIMIT: 1 };
  [first, second] = await Promise.all([app.startServer(environment), app.startServer(environment)]);
});

it('verifies a code that the other instance sent', async () => {
  const email = generateEmail();

  expect((await verifyCode(second, email, await requestCode(first, email))).status).toBe(200);
});

it('accepts a token until the other instance revokes it', async () => {
  const headers = { Authorization: `Bearer ${(await signIn(first)).token}` };
  await second.http.get('/me').set(headers).expect(200);

  await first.http.post('/auth/sign-out').set(headers).expect(204);

  expect((await second.http.get('/me').set(headers)).status).toBe(401);
});

// The instances use the system clock, so the retry covers a day that ends between the two requests.
it("counts the other instance's requests against a limit", { retry: 1 }, async () => {
  const request = { text: 'Text', lang: 'ja' };
  app.llm.setOutput(LLM_OUTPUT);
  await first.http.post('/ai/translate').send(request).expect(200);

  expect((await second.http.post('/ai/translate').send(request)).body.code).toBe('ai_daily_limit_reached');
});

it('grants exactly stockTotal packs to concurrent claims on both instances', async () => {
  const pack = await createPack(app, { stockTotal: 5 });
  const mission = await createMission(app, { rewardPackId: pack.id });
  const members = await createClaimants(app, mission, 12);

  const responses = await Promise.all(
    members.map((member, index) => claimReward(index % 2 ? first : second, member, mission)),
  );

  expect(responses.filter(({ body }) => body.code === 'sold_out')).toHaveLength(7);
  expect(await getStockCounts(app, pack)).toEqual({ stockLeft: 0, claimedCount: 5 });
});

it('sends post:new to the sockets of both instances', async () => {
  const sockets = [await connectSocket(first), await connectSocket(second)];
  await waitForRelay(app.nest, sockets[1]);
  const events = Promise.all(sockets.map((socket) => waitForEvent(socket, 'post:new')));

  const { body: post } = await sendPost(first, await createMember(app)).expect(201);

  expect(await events).toMatchObject([{ id: post.id }, { id: post.id }]);
});

it('serves a photo that the other instance stored', async () => {
  const { headers } = await createMember(app);
  const image = await createImage().jpeg().toBuffer();

  const { body } = await first.http.post('/media').set(headers).attach('file', image, 'photo.jpg');

  expect(await second.http.get(body.url).set(headers)).toMatchObject({ status: 200, type: 'image/jpeg' });
});
