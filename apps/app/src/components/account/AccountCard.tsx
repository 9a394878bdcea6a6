import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark, Button, Card, Icon, Text } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';
import { AccountSummary } from './AccountSummary';

/** Opens the account screen for a member, and the sign-in screen for a guest. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();

  if (user) {
    return (
      <Card
        tone="primary"
        accessibilityHint={t('account.title')}
        onPress={() => navigation.navigate('Account')}
        className="flex-row items-center gap-2 p-4"
      >
        <AccountSummary user={user} />
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </Card>
    );
  }
  return (
    <Card tone="primary">
      <View className="flex-row items-center gap-3">
        <BrandMark size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t('account.guestTitle')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('account.guestBody')}
          </Text>
        </View>
      </View>
      <Button size="small" label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
