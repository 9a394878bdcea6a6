import { isAType } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { ReelPhotoCard } from '@/components/estimates/photo/ReelPhotoCard';
import { createSessionSnapshot, findSnapshotError } from '@/utils/play-sessions/session-snapshot';
import type { CounterTabProps } from './counter-tab';
import { NotesPanel } from './NotesPanel';

/** ReelPhotoCard comes first on an A-type machine, which has reach patterns, and last on the others. */
export function NotesTab({ session, machine: { slotModel }, onOpenSheet }: CounterTabProps): ReactElement {
  if (!slotModel) return <NotesPanel session={session} />;

  const photoCard = (
    <ReelPhotoCard
      sessionId={session.id}
      model={slotModel}
      hasValidCounts={!findSnapshotError(slotModel, createSessionSnapshot(session))}
      onEditCounts={() => onOpenSheet({ type: 'totals' })}
    />
  );
  return (
    <>
      {isAType(slotModel) && photoCard}
      <NotesPanel session={session} />
      {!isAType(slotModel) && photoCard}
    </>
  );
}
