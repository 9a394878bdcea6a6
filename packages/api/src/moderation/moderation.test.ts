import { beforeEach, describe, expect, it } from 'vitest';
import { createHall } from '../../test/support/halls.ts';
import { createMember } from '../../test/support/members.ts';
import { GUEST, useFeedApp } from '../../test/support/posts.ts';

const app = useFeedApp();
let moderator, post, target;

beforeEach(async () => {
  moderator = await createMember(app, { role: 'moderator' });
  const { id: hallId } = await createHall(app);
  post = await app.createPost({ hallId, modelId: 'my-juggler-v', photos: [await app.uploadPhoto()] });
  target = { postId: post.id };
});

function sendDecision(decision, body = target, member = moderator) {
  return app.http.post(`/moderation/${decision}`).set(member.headers).send(body);
}

async function listQueue() {
  return (await app.http.get('/moderation/reports').set(moderator.headers)).body.items;
}

async function getState() {
  return (await app.getPost(post, app.author)).state;
}

async function listReportStatuses() {
  return (await app.database.query('SELECT DISTINCT status FROM reports')).rows.map(({ status }) => status);
}

describe('POST /reports', () => {
  it.each([
    [4, 'reported'],
    [5, 'hidden'],
  ])('sets the state after %i reports to %s', async (reportCount, state) => {
    await app.createReports(target, reportCount);
    expect(await getState()).toBe(state);
  });

  it("refuses a member's second report of a post", async () => {
    await app.sendReport(target);
    expect((await app.sendReport({ ...target, reason: 'other' })).body.code).toBe('already_reported');
  });

  it("refuses a report of the member's own post", async () => {
    expect((await app.sendReport(target, app.author)).status).toBe(403);
  });

  it('refuses a reply that belongs to another post', async () => {
    const { body } = await app.sendReply(await app.createPost(), {}, app.author);
    expect((await app.sendReport({ ...target, replyId: body.id })).status).toBe(404);
  });
});

describe('a report with the reason authorBlocked', () => {
  it('queues the post', async () => {
    await app.sendReport({ ...target, reason: 'authorBlocked' });
    expect(await listQueue()).toMatchObject([
      { postId: post.id, reasons: [{ reason: 'authorBlocked', reportCount: 1 }] },
    ]);
  });

  it('does not count towards hiding the post', async () => {
    await app.createReports({ ...target, reason: 'authorBlocked' }, 5);
    expect(await app.listTexts()).toEqual([post.text]);
  });
});

describe('a hidden post', () => {
  beforeEach(async () => {
    await app.createReports(target, 5);
  });

  it.each([
    ['the feed', () => ({})],
    ['search', () => ({ q: 'text' })],
    ['the hall page', () => ({ hall: post.hallId })],
    ['the model page', () => ({ model: post.modelId })],
  ])('is listed in %s for its author only', async (_, getQuery) => {
    const lists = await Promise.all(
      [GUEST, app.reader, moderator, app.author].map((viewer) => app.listTexts(getQuery(), viewer)),
    );
    expect(lists).toEqual([[], [], [], ['Text']]);
  });

  it.each([
    ['detail', () => `/posts/${post.id}`],
    ['replies', () => `/posts/${post.id}/replies`],
    ['photo', () => post.photos[0]],
    ['thumbnail', () => `${post.photos[0]}/thumbnail`],
  ])('serves its %s to its author only', async (_, getPath) => {
    const responses = await Promise.all(
      [GUEST, app.reader, app.author].map(({ headers }) => app.http.get(getPath()).set(headers)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 200]);
  });

  it('rejects a like, reply or report', async () => {
    const responses = await Promise.all([
      app.http.post(`/posts/${post.id}/like`).set(app.reader.headers),
      app.sendReply(post),
      app.sendReport(target),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('serves its photo to a moderator until the decision', async () => {
    expect((await app.http.get(post.photos[0]).set(moderator.headers)).status).toBe(200);
    await sendDecision('hide');
    expect((await app.http.get(post.photos[0]).set(moderator.headers)).status).toBe(404);
  });

  it('does not serve its photo to a banned moderator', async () => {
    const { headers } = await createMember(app, { role: 'moderator', banned: true });
    expect((await app.http.get(post.photos[0]).set(headers)).status).toBe(404);
  });

  it('is restored by Dismiss, which closes the reports', async () => {
    await sendDecision('dismiss');
    expect([await getState(), await listReportStatuses()]).toEqual(['visible', ['dismissed']]);
  });

  it('needs five new reports after Dismiss', async () => {
    await sendDecision('dismiss');
    await app.createReports(target, 1);
    expect(await getState()).toBe('reported');
  });
});

describe('the queue', () => {
  it('lists a post once, with its content and reasons', async () => {
    await app.createReports(target, 2);
    await app.sendReport({ ...target, reason: 'privacy' });
    expect(await listQueue()).toMatchObject([
      {
        postId: post.id,
        replyId: null,
        text: 'Text',
        authorName: 'Author',
        photos: post.photos,
        reasons: [
          { reason: 'spam', reportCount: 2 },
          { reason: 'privacy', reportCount: 1 },
        ],
      },
    ]);
  });

  it('pages through each post once, ordered by its oldest open report', async () => {
    const postIds = [];
    for (let index = 0; index < 21; index += 1) {
      postIds.push((await app.createPost({}, await createMember(app))).id);
      await app.sendReport({ postId: postIds[index] });
    }
    await app.createReports({ postId: postIds[0] }, 1);

    const listPage = async (cursor) =>
      (await app.http.get('/moderation/reports').query({ cursor }).set(moderator.headers)).body;
    const firstPage = await listPage();
    const secondPage = await listPage(firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(postIds);
  });

  it("keeps a report after the reporter's account is deleted", async () => {
    await app.sendReport(target);
    await app.http.delete('/me').set(app.reader.headers).expect(204);
    expect(await listQueue()).toHaveLength(1);
  });

  it('is emptied by Hide, which hides the post and actions the reports', async () => {
    await app.sendReport(target);
    await sendDecision('hide');
    expect([await listQueue(), await getState(), await listReportStatuses()]).toEqual([
      [],
      'hidden',
      ['actioned'],
    ]);
  });

  it('keeps the first of two decisions', async () => {
    await app.sendReport(target);
    await sendDecision('hide');
    await sendDecision('dismiss').expect(404);
    expect(await getState()).toBe('hidden');
  });

  it('refuses a member', async () => {
    const responses = await Promise.all([
      app.http.get('/moderation/reports').set(app.reader.headers),
      sendDecision('hide', target, app.reader),
      sendDecision('dismiss', target, app.reader),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});

describe('a reported reply', () => {
  let replyTarget;

  beforeEach(async () => {
    replyTarget = { ...target, replyId: (await app.sendReply(post)).body.id };
    await app.createReports(replyTarget, 5);
  });

  it('is listed in the queue', async () => {
    expect(await listQueue()).toMatchObject([
      { ...replyTarget, text: 'Reply', authorName: 'Reader', photos: [] },
    ]);
  });

  it('is visible to its author only after five reports', async () => {
    expect([await app.listReplies(post), await app.listReplies(post, app.reader)]).toMatchObject([
      [],
      [{ state: 'hidden' }],
    ]);
  });

  it('leaves the post visible, with a lower replyCount', async () => {
    expect(await app.getPost(post)).toMatchObject({ state: 'visible', replyCount: 0 });
  });

  it('is restored by Dismiss', async () => {
    await sendDecision('dismiss', replyTarget);
    expect(await app.listReplies(post)).toMatchObject([{ state: 'visible' }]);
  });
});
