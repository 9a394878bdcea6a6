import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOpenSuggestHall } from '@/hooks/halls/use-open-suggest-hall';

type SuggestPrivateHallButtonProps = { hallName: string };

export function SuggestPrivateHallButton({ hallName }: SuggestPrivateHallButtonProps): ReactElement {
  const { t } = useTranslation();
  const openSuggestHall = useOpenSuggestHall();
  return (
    <Button
      variant="plain"
      size="small"
      icon="add-circle-outline"
      label={t('hallSuggestions.suggestPrivateHall')}
      onPress={() => openSuggestHall(hallName)}
    />
  );
}
