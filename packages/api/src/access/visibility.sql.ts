/**
 * The viewer's id, null for a guest, is always $1. The subquery keeps the planner from folding that null, which
 * would make it reject the cached generic plan and plan every request again.
 */
export const VIEWER_ID = '(SELECT $1::uuid)';

export const BLOCKED_USER_IDS = `ARRAY(SELECT blocked_id FROM user_blocks WHERE blocker_id = ${VIEWER_ID})`;

/** Excludes rows whose author the viewer has blocked, and hidden rows unless the viewer is their author. */
export function createVisibilityCondition(table: 'posts' | 'replies'): string {
  return `(${table}.state <> 'hidden' OR ${table}.author_id = ${VIEWER_ID})
      AND ${table}.author_id <> ALL (${BLOCKED_USER_IDS})`;
}
