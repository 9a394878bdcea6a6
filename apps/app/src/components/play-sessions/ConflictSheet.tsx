import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ConfirmSheet, Text } from '@/components/ui';
import { deletePlaySession } from '@/stores/play-sessions/play-sessions';
import { keepOnlyVersion, keepVersion } from '@/stores/play-sessions/session-conflicts';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { VersionCard } from './VersionCard';

type ConflictSheetProps = {
  session: PlaySession;
  /** Undefined when `session` is the copy of a deleted session. */
  otherVersion: PlaySession | undefined;
  onClose: () => void;
};

export function ConflictSheet({ session, otherVersion, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [discardedId, setDiscardedId] = useState<string>();

  function keepAllVersions(): void {
    onClose();
    keepVersion(session.id);
    if (otherVersion) keepVersion(otherVersion.id);
  }

  function discardThisVersion(): void {
    onClose();
    if (otherVersion) {
      navigation.dispatch(StackActions.replace('PlaySession', { sessionId: otherVersion.id }));
      keepOnlyVersion(otherVersion, session.id);
    } else {
      navigation.goBack();
      deletePlaySession(session.id);
    }
  }

  function discardOtherVersion(): void {
    onClose();
    if (otherVersion) keepOnlyVersion(session, otherVersion.id);
  }

  const isDiscardingThis = discardedId === session.id;
  if (isDiscardingThis || (otherVersion && discardedId === otherVersion.id)) {
    return (
      <ConfirmSheet
        title={t(isDiscardingThis ? 'syncConflicts.deleteThisTitle' : 'syncConflicts.deleteOtherTitle')}
        message={t('playSessions.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={isDiscardingThis ? discardThisVersion : discardOtherVersion}
        onClose={() => setDiscardedId(undefined)}
      />
    );
  }

  if (!otherVersion) {
    const footer = (
      <>
        <Button label={t('syncConflicts.keepOrphan')} onPress={keepAllVersions} />
        <Button
          variant="danger"
          label={t('playSessions.delete')}
          onPress={() => setDiscardedId(session.id)}
        />
      </>
    );
    return (
      <BottomSheet title={t('syncConflicts.orphanTitle')} onClose={onClose} footer={footer}>
        <Text variant="bodySmall" color="textSecondary">
          {t('syncConflicts.orphanBody')}
        </Text>
        <VersionCard title={t('syncConflicts.thisVersion')} session={session} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={t('syncConflicts.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('syncConflicts.keepBoth')} onPress={keepAllVersions} />}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('syncConflicts.body')}
      </Text>
      <VersionCard title={t('syncConflicts.thisVersion')} session={session} otherVersion={otherVersion}>
        <Button
          variant="secondary"
          size="small"
          label={t('syncConflicts.keepThis')}
          onPress={() => setDiscardedId(otherVersion.id)}
        />
      </VersionCard>
      <VersionCard title={t('syncConflicts.otherVersion')} session={otherVersion} otherVersion={session}>
        <Button
          variant="secondary"
          size="small"
          label={t('syncConflicts.keepOther')}
          onPress={() => setDiscardedId(session.id)}
        />
      </VersionCard>
    </BottomSheet>
  );
}
