import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';

export function SupportNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice icon="heart-circle" title={t('helpLines.noticeTitle')} message={t('helpLines.noticeBody')}>
      <Button
        variant="secondary"
        size="small"
        icon="call"
        label={t('helpLines.open')}
        onPress={() => navigation.navigate('HelpLines')}
      />
    </Notice>
  );
}
