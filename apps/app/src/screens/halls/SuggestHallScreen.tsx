import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewHallForm } from '@/components/halls/suggestions/NewHallForm';
import { Screen, ScreenHeader } from '@/components/ui';

export function SuggestHallScreen({
  route,
}: StaticScreenProps<{ hallName?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('hallSuggestions.suggestHall')} />
      <NewHallForm initialName={route.params?.hallName ?? ''} />
    </Screen>
  );
}
