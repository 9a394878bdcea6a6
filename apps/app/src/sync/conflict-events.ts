/** This device's version of the record `sourceId` continues as `copyId`. */
type ConflictCopyEvent = { idName: 'sessionId' | 'estimateId'; sourceId: string; copyId: string };

type ConflictCopyListener = (event: ConflictCopyEvent) => void;

const listeners = new Set<ConflictCopyListener>();

export function subscribeToConflictCopies(listener: ConflictCopyListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function emitConflictCopy(event: ConflictCopyEvent): void {
  for (const listener of listeners) listener(event);
}
