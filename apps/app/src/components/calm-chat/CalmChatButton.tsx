import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

type CalmChatButtonProps = { sessionId?: string };

export function CalmChatButton({ sessionId }: CalmChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="leaf-outline"
      label={t('calm.title')}
      onPress={() => navigation.navigate('CalmChat', { sessionId })}
    />
  );
}
