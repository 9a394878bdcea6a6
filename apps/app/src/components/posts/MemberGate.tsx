import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';

type MemberGateProps = { children: ReactElement };

/** Shows `children` to a member and a sign-in prompt to a guest, who can arrive by a deep link or a token's expiry. */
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
