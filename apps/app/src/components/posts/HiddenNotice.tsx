import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

export function HiddenNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="eye-off" message={t('moderation.hiddenNotice')} />;
}
