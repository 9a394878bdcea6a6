import { z } from 'zod';
import { getHallMarkerVersion, listHallMarkers, type HallMarker } from '@/api/generated/client';
import { RecordCollection } from '@/storage/record-collection';

/** The persisted query cache is bounded, so it would drop the markers or the lists that they displace. */
export const markerPageCollection = new RecordCollection({
  name: 'hall-marker-pages',
  scope: 'device',
  schema: z.object({
    id: z.string(),
    version: z.string(),
    // Validating each of several thousand markers would delay every launch.
    items: z.custom<HallMarker[]>(Array.isArray),
    nextCursor: z.string().nullable(),
  }),
});

/** Downloads the missing pages of the server's version, then removes those of other versions. Returns the version. */
export async function syncMarkerPages(signal: AbortSignal): Promise<string> {
  const { version } = await getHallMarkerVersion({ signal });
  let cursor: string | undefined;
  do {
    const id = `${version}/${cursor ?? ''}`;
    let page = markerPageCollection.get(id);
    if (!page) {
      page = { id, version, ...(await listHallMarkers({ cursor }, { signal })) };
      void markerPageCollection.save(page);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  for (const page of markerPageCollection.listLoaded()) {
    if (page.version !== version) void markerPageCollection.remove(page.id);
  }
  return version;
}
