import type { HallReference } from '@/utils/halls/hall-reference';

/** Reads the hall of a play session or of route parameters. */
export function getHallReference({
  hallId,
  hallName,
}: {
  hallId?: string | null;
  hallName?: string | null;
}): HallReference | null {
  return hallId && hallName ? { id: hallId, name: hallName } : null;
}
