import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

type SuggestionSentProps = { onClose: () => void };

export function SuggestionSent({ onClose }: SuggestionSentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={t('hallSuggestions.sent')}
      message={t('hallSuggestions.sentBody')}
      action={{ label: t('common.close'), onPress: onClose }}
    />
  );
}
