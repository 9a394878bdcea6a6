import { beforeEach } from 'vitest';
import { createHall } from './halls.ts';
import { createMember } from './members.ts';

export async function createRejectedSuggestion(app, { headers }) {
  const change = { kind: 'closure', hallId: (await createHall(app)).id, isClosed: true };
  await app.http.post('/hall-suggestions').set(headers).send(change).expect(204);
  const { body } = await app.http.get('/me/hall-suggestions').set(headers);
  await app.http.post(`/moderation/hall-suggestions/${body.items[0].id}/reject`).set(headers).expect(204);
}

/** Gives each test an empty queue, a new hall, a member and a moderator, and requests made as them. */
export function useHallSuggestions(app) {
  const context = {
    sendChange: (change, sender = context.member) =>
      app.http
        .post('/hall-suggestions')
        .set(sender.headers)
        .send({ hallId: context.hall.id, ...change }),

    getQueue: async (query) =>
      (
        await app.http
          .get('/moderation/hall-suggestions')
          .query(query ?? {})
          .set(context.moderator.headers)
          .expect(200)
      ).body,

    sendDecision: ({ id }, decision) =>
      app.http.post(`/moderation/hall-suggestions/${id}/${decision}`).set(context.moderator.headers),

    async queueChange(change, sender) {
      await context.sendChange(change, sender).expect(204);
      return (await context.getQueue()).items.at(-1);
    },

    async approveChange(change) {
      await context.sendDecision(await context.queueChange(change), 'approve').expect(204);
    },

    getHall: async (hallId = context.hall.id) => (await app.http.get(`/halls/${hallId}`).expect(200)).body,
  };

  beforeEach(async () => {
    await app.database.query('DELETE FROM hall_suggestions');
    context.hall = await createHall(app);
    context.member = await createMember(app);
    context.moderator = await createMember(app, { role: 'moderator' });
  });

  return context;
}
