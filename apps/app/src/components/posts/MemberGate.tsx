import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';

type MemberGateProps = { children: ReactElement };

/** Asks for sign-in in place of `children`, as after a deep link or an expired token. */
export function MemberGate({ children }: MemberGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  if (user) return children;
  return (
    <EmptyState
      icon="person-circle"
      title={t('feed.signInTitle')}
      message={t('feed.signInBody')}
      action={{ label: t('feed.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
