import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSummary } from '@/components/account/AccountSummary';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { DisplayNameSheet } from '@/components/account/DisplayNameSheet';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { SyncStatusCard } from '@/components/account/SyncStatusCard';
import {
  Card,
  IconButton,
  ListRow,
  ListSection,
  Notice,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';
import { requestSync } from '@/stores/account/sync-scheduler';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isSignedIn = user !== null;

  useEffect(() => {
    if (isSignedIn) void requestSync();
    else navigation.goBack();
  }, [isSignedIn, navigation]);

  if (!user) return null;
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('account.title')} />
      <ScreenScrollView>
        <Card tone="primary" className="flex-row items-center py-4 pl-4 pr-2">
          <AccountSummary user={user} />
          <IconButton
            icon="create-outline"
            label={t('account.changeName')}
            onPress={() => setOpenSheet('name')}
            isDisabled={user.banned}
          />
        </Card>
        {user.banned && <Notice tone="error" icon="ban" message={t('account.suspendedBody')} />}
        <SyncStatusCard />
        <ListSection>
          <ListRow
            icon="log-out"
            tone="neutral"
            title={t('account.signOut')}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            icon="trash"
            tone="error"
            title={t('account.delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </ListSection>
      </ScreenScrollView>
      {openSheet === 'name' && <DisplayNameSheet currentName={user.displayName} onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
