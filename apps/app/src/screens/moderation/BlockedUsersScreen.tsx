import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedUserList } from '@/components/moderation/BlockedUserList';
import { MemberGate } from '@/components/posts/MemberGate';
import { Screen, ScreenHeader } from '@/components/ui';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('moderation.blockedUsers')} />
      <MemberGate>
        <BlockedUserList />
      </MemberGate>
    </Screen>
  );
}
