import { queryDatabase } from './database.ts';

const SHINJUKU_HALL = { latitude: 35.6915, longitude: 139.7015 };
const METERS_PER_DEGREE = 111_196;

/** Places the browser `distanceM` north of the hall sample_shinjuku. */
export async function setDistanceFromHall(context, distanceM, accuracy = 10) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    ...SHINJUKU_HALL,
    latitude: SHINJUKU_HALL.latitude + distanceM / METERS_PER_DEGREE,
    accuracy,
  });
}

export function setMissionProgress(member, missionId, count, state) {
  return queryDatabase('INSERT INTO mission_progress VALUES ($1, $2, $3, $4)', [
    member.id,
    missionId,
    count,
    state,
  ]);
}

/** Runs `callback` while every series has no stock. */
export async function runWithoutStock(callback) {
  await queryDatabase('UPDATE card_packs SET stock_left = 0');
  try {
    await callback();
  } finally {
    await queryDatabase(
      'UPDATE card_packs SET stock_left = stock_total - (SELECT count(*) FROM owned_packs)',
    );
  }
}

/** Returns the id of a new pack. With `cardIds` the pack is already drawn, so opening it shows those cards. */
export async function createOwnedPack(member, cardIds = []) {
  const [{ id }] = await queryDatabase(
    `INSERT INTO owned_packs (user_id, pack_id, claimed_at, opened_at) VALUES ($1, 'neon-reel-1', now(), $2) RETURNING id`,
    [member.id, cardIds.length > 0 ? new Date() : null],
  );
  await queryDatabase(
    `INSERT INTO owned_cards SELECT $1, draw_index, $2, card_id, now(), draw_index > 1
       FROM unnest($3::text[]) WITH ORDINALITY AS drawn (card_id, draw_index)`,
    [id, member.id, cardIds],
  );
  return id;
}
