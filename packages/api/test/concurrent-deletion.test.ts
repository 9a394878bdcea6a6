import { expect, it } from 'vitest';
import { checkIn, claimReward, completeMission, createMission } from './support/cards.ts';
import { holdLocks, waitForBlockedQueries } from './support/database-locks.ts';
import { createHall } from './support/halls.ts';
import { createMember } from './support/members.ts';
import { createImage, useFeedApp } from './support/posts.ts';
import { buildChange, buildSession } from './support/sync.ts';

const ROUND_COUNT = 3;

const app = useFeedApp();
const photo = await createImage().jpeg().toBuffer();

const sendAs = (member, method, path, body) => app.http[method](path).set(member.headers).send(body);
const deleteAccount = (member) => sendAs(member, 'delete', '/me');
const syncSession = (member) =>
  sendAs(member, 'post', '/sessions/sync', { cursor: 0, changes: [buildChange(buildSession())] });

/** Returns two members, each of whom has liked, replied to and reported the post of the other. */
async function createLinkedMembers() {
  const members = [
    await createMember(app, { role: 'moderator' }),
    await createMember(app, { role: 'moderator' }),
  ];
  const hall = await createHall(app);
  const [claimedMission, doneMission] = [await createMission(app), await createMission(app)];
  for (const member of members) {
    await completeMission(app, member, claimedMission);
    await completeMission(app, member, doneMission);
    await syncSession(member).expect(200);
    Object.assign(member, {
      hall,
      doneMission,
      pack: (await claimReward(app, member, claimedMission)).body,
      post: await app.createPost({ photos: [await app.uploadPhoto(member)] }, member),
    });
  }
  for (const [member, other] of [members, members.toReversed()]) {
    await sendAs(member, 'post', `/posts/${other.post.id}/like`).expect(200);
    await app.sendReport({ postId: other.post.id }, member).expect(204);
    member.reply = (await app.sendReply(other.post, {}, member).expect(201)).body;
  }
  return members;
}

const WRITES = {
  'a sync': syncSession,
  'a rename': (member) => sendAs(member, 'patch', '/me', { displayName: 'Renamed' }),
  'an upload': (member) => app.sendFile(photo, member),
  'a post': (member) => app.sendPost({ hallId: member.hall.id }, member),
  'a post deletion': (member) => sendAs(member, 'delete', `/posts/${member.post.id}`),
  'a like': (member) => sendAs(member, 'post', `/posts/${member.post.id}/like`),
  'an unlike': (member, other) => sendAs(member, 'delete', `/posts/${other.post.id}/like`),
  'a reply': (member, other) => app.sendReply(other.post, {}, member),
  'a reply deletion': (member, other) =>
    sendAs(member, 'delete', `/posts/${other.post.id}/replies/${member.reply.id}`),
  'a report': (member, other) => app.sendReport({ postId: member.post.id, replyId: other.reply.id }, member),
  'a moderation decision': (member, other) =>
    sendAs(member, 'post', '/moderation/hide', { postId: other.post.id }),
  'a block': (member, other) => sendAs(member, 'put', `/me/blocks/${other.id}`),
  'a read marker': (member) => sendAs(member, 'post', '/me/notifications/read', { lastReadId: '999999' }),
  'a check-in': (member) => checkIn(app, member, member.hall),
  'a claim': (member) => claimReward(app, member, member.doneMission),
  'a pack opening': (member) => sendAs(member, 'post', `/packs/${member.pack.id}/open`),
  'a hall suggestion': (member) =>
    sendAs(member, 'post', '/hall-suggestions', { kind: 'closure', hallId: member.hall.id, isClosed: true }),
};

/** A write succeeds before the deletion, or fails with 401, 404 or 409 after it. A deadlock would return 503. */
function listUnexpectedErrors(responses) {
  return responses
    .filter(({ ok, status }) => !ok && ![401, 404, 409].includes(status))
    .map(({ body }) => body);
}

it.each(Object.entries(WRITES))(
  'deletes an account during %s by both linked members',
  async (_name, sendWrite) => {
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      const [member, other] = await createLinkedMembers();

      const [deletion, ...writes] = await Promise.all([
        deleteAccount(member),
        sendWrite(member, other),
        sendWrite(other, member),
      ]);

      expect([deletion.status, listUnexpectedErrors(writes)]).toEqual([204, []]);
    }
  },
);

it('deletes an account while its sync waits for a lock', async () => {
  const [member] = await createLinkedMembers();
  const releaseLocks = await holdLocks(app.database, 'SELECT FROM sync_counters FOR UPDATE');
  const sync = Promise.resolve(syncSession(member));
  await waitForBlockedQueries(app.database, 1);
  const deletion = Promise.resolve(deleteAccount(member));
  await waitForBlockedQueries(app.database, 2);

  await releaseLocks();

  expect([(await sync).status, (await deletion).status]).toEqual([200, 204]);
});

it('deletes two linked members at the same time', async () => {
  const members = await createLinkedMembers();
  const releaseLocks = await holdLocks(app.database, 'SELECT FROM posts FOR UPDATE');
  const deletions = Promise.all(members.map(deleteAccount));
  await waitForBlockedQueries(app.database, 2);

  await releaseLocks();

  expect((await deletions).map(({ status }) => status)).toEqual([204, 204]);
});
