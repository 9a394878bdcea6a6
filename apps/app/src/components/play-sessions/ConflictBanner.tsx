import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useSessionConflict } from '@/hooks/play-sessions/use-play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { ConflictLabel } from './ConflictLabel';
import { ConflictSheet } from './ConflictSheet';

type ConflictBannerProps = { session: PlaySession };

/** Renders nothing unless `session` has an unresolved sync conflict. */
export function ConflictBanner({ session }: ConflictBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const conflict = useSessionConflict(session);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Another device can resolve the conflict while the sheet is open.
  if (!conflict && isSheetOpen) setIsSheetOpen(false);
  if (!conflict) return null;

  return (
    <>
      <Card
        tone="warning"
        onPress={() => setIsSheetOpen(true)}
        className="mx-4 mb-2 min-h-11 flex-row items-center justify-between gap-2 px-3 py-1.5"
      >
        <ConflictLabel conflict={conflict} />
        <Text variant="labelSmall" color="onPrimaryContainer" className="shrink-0">
          {t('syncConflicts.choose')}
        </Text>
      </Card>
      {isSheetOpen && (
        <ConflictSheet session={session} conflict={conflict} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
