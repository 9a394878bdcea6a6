import { isConflictCopy, type PlaySession } from './play-session';

/** An 'orphan' is a copy whose origin is deleted. */
export type ConflictStatus = 'origin' | 'copy' | 'orphan';

export function getConflictStatus(
  session: PlaySession,
  otherVersion: PlaySession | undefined,
): ConflictStatus | undefined {
  if (isConflictCopy(session)) return otherVersion ? 'copy' : 'orphan';
  return otherVersion ? 'origin' : undefined;
}
