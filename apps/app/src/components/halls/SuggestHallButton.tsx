import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

type SuggestHallButtonProps = { onPress: () => void };

export function SuggestHallButton({ onPress }: SuggestHallButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="add"
      label={t('hallSuggestions.suggestHall')}
      onPress={onPress}
      className="mt-3"
    />
  );
}
