import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallResultsCard } from '@/components/balance/HallResultsCard';
import { HallNotes } from '@/components/halls/notes/HallNotes';
import { SectionTitle } from '@/components/ui';
import type { HallReference } from '@/utils/halls/hall-reference';
import { SavedDaysCard } from './SavedDaysCard';

type MyHallSectionProps = { hall: HallReference };

/** Shows the player's own results, saved days and notes for `hall`. */
export function MyHallSection({ hall }: MyHallSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SectionTitle title={t('myHall.title')} />
      <HallResultsCard hall={hall} />
      <SavedDaysCard hall={hall} />
      <HallNotes hall={hall} />
    </View>
  );
}
