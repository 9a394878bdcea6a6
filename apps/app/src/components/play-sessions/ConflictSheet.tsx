import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BACK_AFTER_SAVE_ACTION, BottomSheet, Button, ConfirmSheet, Text } from '@/components/ui';
import type { SessionConflict } from '@/hooks/play-sessions/use-play-sessions';
import { deletePlaySession } from '@/stores/play-sessions/play-sessions';
import {
  keepBothVersions,
  keepOtherVersion,
  keepThisVersion,
} from '@/stores/play-sessions/session-conflicts';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { VersionCard } from './VersionCard';

type ConflictSheetProps = { session: PlaySession; conflict: SessionConflict; onClose: () => void };

export function ConflictSheet({
  session,
  conflict: { cause, otherVersion },
  onClose,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [discardedVersion, setDiscardedVersion] = useState<'This' | 'Other'>();

  function applyChoice(keepVersion: (session: PlaySession) => void): void {
    onClose();
    keepVersion(session);
  }

  function deleteSession(): void {
    navigation.dispatch(BACK_AFTER_SAVE_ACTION);
    deletePlaySession(session.id);
  }

  if (discardedVersion) {
    const discardThisVersion = otherVersion ? keepOtherVersion : deleteSession;
    return (
      <ConfirmSheet
        title={t(`syncConflicts.delete${discardedVersion}Title`)}
        message={t(otherVersion ? 'syncConflicts.deleteVersionBody' : 'playSessions.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={() => applyChoice(discardedVersion === 'This' ? discardThisVersion : keepThisVersion)}
        onClose={() => setDiscardedVersion(undefined)}
      />
    );
  }

  if (!otherVersion) {
    const footer = (
      <>
        <Button label={t('syncConflicts.keepSession')} onPress={() => applyChoice(keepThisVersion)} />
        <Button
          variant="danger"
          label={t('playSessions.delete')}
          onPress={() => setDiscardedVersion('This')}
        />
      </>
    );
    return (
      <BottomSheet title={t('syncConflicts.keepTitle')} onClose={onClose} footer={footer}>
        <Text variant="bodySmall" color="textSecondary">
          {t(cause === 'copy' ? 'syncConflicts.body' : 'syncConflicts.deletionBody')}
        </Text>
        <VersionCard title={t('syncConflicts.thisVersion')} session={session} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={t('syncConflicts.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('syncConflicts.keepBoth')}
          onPress={() => applyChoice(keepBothVersions)}
        />
      }
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('syncConflicts.body')}
      </Text>
      <VersionCard title={t('syncConflicts.thisVersion')} session={session} otherVersion={otherVersion}>
        <Button
          variant="secondary"
          size="small"
          label={t('syncConflicts.keepThis')}
          onPress={() => setDiscardedVersion('Other')}
        />
      </VersionCard>
      <VersionCard title={t('syncConflicts.otherVersion')} session={otherVersion} otherVersion={session}>
        <Button
          variant="secondary"
          size="small"
          label={t('syncConflicts.keepOther')}
          onPress={() => setDiscardedVersion('This')}
        />
      </VersionCard>
    </BottomSheet>
  );
}
