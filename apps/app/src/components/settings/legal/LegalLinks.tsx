import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="lock-closed"
        tone="success"
        title={t('legal.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow icon="people" title={t('legal.rules')} onPress={() => navigation.navigate('CommunityRules')} />
    </>
  );
}
