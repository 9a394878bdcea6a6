import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useOtherVersion } from '@/hooks/play-sessions/use-other-version';
import { getConflictStatus } from '@/utils/play-sessions/conflict-status';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { ConflictLabel } from './ConflictLabel';
import { ConflictSheet } from './ConflictSheet';

type ConflictBannerProps = { session: PlaySession };

/** Renders nothing unless `session` is one version of an unresolved sync conflict. */
export function ConflictBanner({ session }: ConflictBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const otherVersion = useOtherVersion(session.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getConflictStatus(session, otherVersion);
  // Another device can resolve the conflict while the sheet is open.
  if (!status && isSheetOpen) setIsSheetOpen(false);
  if (!status) return null;

  return (
    <>
      <Card
        tone={status === 'origin' ? 'info' : 'warning'}
        onPress={() => setIsSheetOpen(true)}
        className="mx-4 mb-2 min-h-11 flex-row items-center justify-between gap-2 px-3 py-1.5"
      >
        <ConflictLabel status={status} />
        <Text variant="labelSmall" color="onPrimaryContainer" className="shrink-0">
          {t('syncConflicts.choose')}
        </Text>
      </Card>
      {isSheetOpen && (
        <ConflictSheet session={session} otherVersion={otherVersion} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
