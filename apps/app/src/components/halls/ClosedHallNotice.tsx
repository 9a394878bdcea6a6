import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';

type ClosedHallNoticeProps = { onSuggestReopening: () => void };

export function ClosedHallNotice({ onSuggestReopening }: ClosedHallNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="ban"
      title={t('errors.hall_closed')}
      message={t('hallSuggestions.closedBody')}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('hallSuggestions.reopening')}
        onPress={onSuggestReopening}
      />
    </Notice>
  );
}
