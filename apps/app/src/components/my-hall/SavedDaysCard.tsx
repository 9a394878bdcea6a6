import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/ui';
import { useHallOutlook } from '@/hooks/hall-analysis/use-hall-history';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import type { HallReference } from '@/utils/halls/hall-reference';

type SavedDaysCardProps = { hall: HallReference };

/** Renders nothing when no day of `hall` is saved. */
export function SavedDaysCard({ hall }: SavedDaysCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { dayCount, nextEventDate } = useHallOutlook(hall.id);
  if (dayCount === 0) return null;
  return (
    <ListSection>
      <ListRow
        icon="calendar"
        title={t('forecast.savedDays', { count: dayCount })}
        description={
          nextEventDate
            ? t('myHall.likelyEvent', { date: formatDateWithWeekday(nextEventDate, language) })
            : undefined
        }
        onPress={() => navigation.navigate('HallHistory', { hallId: hall.id, hallName: hall.name })}
      />
    </ListSection>
  );
}
