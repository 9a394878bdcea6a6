import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { checkIn, createMission } from '../../test/support/cards.ts';
import { createHall } from '../../test/support/halls.ts';
import { createMember } from '../../test/support/members.ts';
import { GUEST, useFeedApp } from '../../test/support/posts.ts';
import { connectSocket, waitForEvent } from '../../test/support/sockets.ts';

const app = useFeedApp();

const PLAY_REPORT = {
  games: 3000,
  big: 12,
  reg: 10,
  probs: [0.1, 0.1, 0.2, 0.2, 0.2, 0.2],
  verdict: 'keep',
  basis: 'default',
  evidenceStrength: 'strong',
};

function sendPosts(postCount) {
  return Promise.all(Array.from({ length: postCount }, () => app.sendPost()));
}

describe('POST /posts', () => {
  it('stores the post with its hall, model, photos and play report', async () => {
    const hall = await createHall(app);
    const photos = [await app.uploadPhoto(), await app.uploadPhoto()];
    const fields = {
      text: '朝一',
      tag: 'lottery',
      hallId: hall.id,
      modelId: 'my-juggler-v',
      photos,
      playReport: PLAY_REPORT,
    };
    const post = await app.createPost(fields);
    expect(await app.getPost(post)).toEqual({
      ...fields,
      id: post.id,
      lottery: null,
      authorId: app.author.id,
      authorName: 'Author',
      hallName: hall.name,
      createdAt: app.clock.getCurrentDate().toISOString(),
      likeCount: 0,
      replyCount: 0,
      isLiked: false,
      state: 'visible',
    });
  });

  it('refuses a guest', async () => {
    expect((await app.sendPost({}, GUEST)).status).toBe(401);
  });

  it('counts an emoji as one character', async () => {
    expect((await app.sendPost({ text: '🎰'.repeat(1000) })).status).toBe(201);
  });

  it('accepts a text that normalises to nothing', async () => {
    expect((await app.sendPost({ text: '〜' })).status).toBe(201);
  });

  it.each([
    ['text', { text: ' \n　' }],
    ['text', { text: 'あ'.repeat(1001) }],
    ['text', { text: 'a\0' }],
    ['text', { text: '\u200b\u200c\u200d' }],
    ['text', { text: '\u2060 \ufe0f' }],
    ['text', { text: '\u3164' }],
    ['photos', { photos: Array.from({ length: 5 }, () => `/media/${randomUUID()}`) }],
    ['photos.0', { photos: ['photo.jpg'] }],
    ['modelId', { playReport: PLAY_REPORT }],
    ['playReport.verdict', { modelId: 'my-juggler-v', playReport: { ...PLAY_REPORT, verdict: 'quit' } }],
    [
      'playReport.probs',
      { modelId: 'my-juggler-v', playReport: { ...PLAY_REPORT, probs: [1, 1, 1, 1, 1, 1] } },
    ],
  ])('names the invalid field %s (case %#)', async (field, overrides) => {
    expect(await app.sendPost(overrides)).toMatchObject({ status: 400, body: { details: { field } } });
  });

  it.each(['hallId', 'modelId'])('returns 404 for an unknown %s', async (field) => {
    expect((await app.sendPost({ [field]: 'unknown' })).status).toBe(404);
  });

  it('stores one post for concurrent repeats of a request', async () => {
    const request = {
      id: randomUUID(),
      photos: [await app.uploadPhoto()],
      modelId: 'my-juggler-v',
      playReport: PLAY_REPORT,
    };
    await Promise.all([app.createPost(request), app.createPost(request), app.createPost(request)]);
    expect(await app.listTexts()).toHaveLength(1);
  });

  it('returns already_published when a repeated id has a different text', async () => {
    const { id } = await app.createPost();
    expect((await app.sendPost({ id, text: 'Edited' })).body.code).toBe('already_published');
  });

  it("returns already_published for the id of another member's post", async () => {
    const { id } = await app.createPost();
    expect((await app.sendPost({ id }, app.reader)).body.code).toBe('already_published');
  });

  it("completes a postAtHall mission at the author's hall", async () => {
    const hall = await createHall(app);
    await createMission(app, { kind: 'postAtHall', hallId: hall.id, target: 1 });
    await checkIn(app, app.author, hall);
    const message = waitForEvent(await connectSocket(app, app.author), 'push');
    await app.createPost({ hallId: hall.id });
    expect((await message).type).toBe('missionDone');
  });

  it('emits post:new to a guest, without the content', async () => {
    const event = waitForEvent(await connectSocket(app), 'post:new');
    const { id } = await app.createPost({ tag: 'lottery' });
    expect(await event).toEqual({ id, authorId: app.author.id, hallId: null, modelId: null, tag: 'lottery' });
  });
});

describe('the daily limit', () => {
  it('admits exactly 20 of 25 concurrent posts', async () => {
    const responses = await sendPosts(25);
    expect(responses.filter(({ status }) => status === 201)).toHaveLength(20);
    expect(responses.filter(({ body }) => body.code === 'post_limit_reached')).toHaveLength(5);
  });

  it('is not restored by a deletion', async () => {
    const [{ body }] = await sendPosts(20);
    await app.http.delete(`/posts/${body.id}`).set(app.author.headers).expect(204);
    expect((await app.sendPost()).body.code).toBe('post_limit_reached');
  });

  it('admits the repeat of the 20th post', async () => {
    const [{ body }] = await sendPosts(20);
    expect((await app.sendPost({ id: body.id })).status).toBe(201);
  });

  it('resets at midnight in Asia/Tokyo', async () => {
    await sendPosts(20);
    app.clock.setTime('2027-01-08T23:59:59+09:00');
    expect((await app.sendPost()).status).toBe(429);
    app.clock.advanceTime(1000);
    expect((await app.sendPost()).status).toBe(201);
  });
});

describe('DELETE /posts/:postId', () => {
  it('removes the post from the feed', async () => {
    const { id } = await app.createPost();
    await app.http.delete(`/posts/${id}`).set(app.author.headers);
    expect(await app.listTexts()).toEqual([]);
  });

  it("keeps another member's post", async () => {
    const { id } = await app.createPost();
    await app.http.delete(`/posts/${id}`).set(app.reader.headers).expect(404);
    expect(await app.listTexts()).toHaveLength(1);
  });
});

describe('likes', () => {
  const sendLike = (method, post, member) =>
    app.http[method](`/posts/${post.id}/like`).set(member.headers).expect(200);

  it('counts each member once under concurrent repeats', async () => {
    const post = await app.createPost();
    const members = [app.reader, await createMember(app)];
    await Promise.all([...members, ...members, ...members].map((member) => sendLike('post', post, member)));
    expect((await app.getPost(post)).likeCount).toBe(2);
  });

  it('sets isLiked for the member who liked only', async () => {
    const post = await app.createPost();
    await sendLike('post', post, app.reader);
    expect([
      (await app.getPost(post, app.reader)).isLiked,
      (await app.getPost(post, app.author)).isLiked,
    ]).toEqual([true, false]);
  });

  it('subtracts a like once when it is removed twice', async () => {
    const post = await app.createPost();
    await sendLike('post', post, app.reader);
    await sendLike('delete', post, app.reader);
    expect((await sendLike('delete', post, app.reader)).body).toEqual({ isLiked: false, likeCount: 0 });
  });
});

describe('account deletion', () => {
  it("removes the member's posts", async () => {
    await app.createPost();
    await app.http.delete('/me').set(app.author.headers);
    expect(await app.listTexts()).toEqual([]);
  });

  it("subtracts the member's likes and replies from other posts", async () => {
    const post = await app.createPost();
    for (const member of [app.reader, app.reader, app.author]) {
      await app.http.post(`/posts/${post.id}/like`).set(member.headers);
      await app.sendReply(post, {}, member);
    }
    await app.http.delete('/me').set(app.reader.headers);
    expect(await app.getPost(post)).toMatchObject({ likeCount: 1, replyCount: 1 });
  });
});

describe('a lottery post', () => {
  it.each([
    { drawnNumber: 148, entrantCount: 320 },
    { drawnNumber: 480, entrantCount: 320 },
    { drawnNumber: null, entrantCount: 320 },
  ])('stores %j', async (lottery) => {
    expect((await app.createPost({ tag: 'lottery', lottery })).lottery).toEqual(lottery);
  });

  it.each([
    ['lottery', { drawnNumber: 0, entrantCount: 320 }],
    ['lottery', { drawnNumber: null, entrantCount: null }],
    ['other', { drawnNumber: 148, entrantCount: 320 }],
  ])('with the tag %s refuses %j', async (tag, lottery) => {
    expect((await app.sendPost({ tag, lottery })).status).toBe(400);
  });
});
