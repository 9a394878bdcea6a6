import { noop, queryOptions, useQuery } from '@tanstack/react-query';
import { getHallDirectory, type DirectoryHall, type HallDirectory } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { readStoredDirectory, writeStoredDirectory } from '@/stores/halls/hall-directory';

export type DirectoryState = {
  /** Undefined until the first download. */
  halls: DirectoryHall[] | undefined;
  hasFailed: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** Reads the stored directory when a screen first uses it, which keeps the read out of the app's launch. */
export const STORED_DIRECTORY_QUERY = queryOptions({
  queryKey: ['stored-hall-directory'],
  // After a read error the data is null, so updateDirectory downloads the directory again.
  queryFn: () => readStoredDirectory().catch(() => null),
  networkMode: 'always',
  staleTime: 'static',
  structuralSharing: false,
  meta: { isMemoryOnly: true },
});

/** Downloads the directory unless the device has its current version. Returns true after a download. */
async function updateDirectory(): Promise<boolean> {
  const storedDirectory = await queryClient.query(STORED_DIRECTORY_QUERY);
  const directory: HallDirectory | '' = await getHallDirectory({
    headers: storedDirectory ? { 'If-None-Match': `"${storedDirectory.version}"` } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  // A 304 response has no body.
  if (!directory) return false;
  queryClient.setQueryData(STORED_DIRECTORY_QUERY.queryKey, directory);
  // After a failed write, the next launch downloads it again.
  await writeStoredDirectory(directory).catch(noop);
  return true;
}

/** Returns every hall, and checks for a new version on mount, reconnection and each return to the foreground. */
export function useHallDirectory(): DirectoryState {
  const { data: directory } = useQuery(STORED_DIRECTORY_QUERY);
  const { error, isPaused, refetch } = useQuery({
    queryKey: ['halls', 'directory'],
    queryFn: updateDirectory,
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
  return {
    halls: directory?.halls,
    hasFailed: directory === null && (isPaused || error !== null),
    error,
    refetch,
  };
}
