import { normalizeSearchText } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallField } from '@/components/halls/HallField';
import { Card, DateField, Notice, Text } from '@/components/ui';
import type { InputDestination } from '@/hooks/hall-analysis/use-input-destination';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import { joinDetails } from '@/utils/join-details';

type DestinationCardProps = { destination: InputDestination };

/** The halls and the date under which the input will be saved. */
export function DestinationCard({ destination }: DestinationCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hall, date, statedHallNames, statedDates } = destination;
  const isHallOverridden =
    statedHallNames.length === 1 &&
    normalizeSearchText(statedHallNames[0]) !== normalizeSearchText(hall?.name ?? '');
  const isDateOverridden = statedDates.length === 1 && statedDates[0] !== date;
  const overriddenValues = joinDetails(
    isHallOverridden && statedHallNames[0],
    isDateOverridden && formatDateWithWeekday(statedDates[0], language),
  );

  function renderNamedHall(name: string): ReactElement {
    return (
      <View key={name} className="pt-2">
        <Text variant="caption" color="textTertiary">
          {t('hallInput.statedHall', { name })}
        </Text>
        <HallField
          value={destination.getNamedHall(name)}
          onChange={(namedHall) => namedHall && destination.changeNamedHall(name, namedHall)}
          allowsPrivateHall
        />
      </View>
    );
  }

  return (
    <>
      <Card className="px-4 py-1">
        {destination.isHallUsed && (
          <HallField value={hall} onChange={destination.changeHall} allowsPrivateHall />
        )}
        {statedHallNames.length > 1 && statedHallNames.map(renderNamedHall)}
        {destination.isDateUsed && <DateField value={date} onChange={destination.changeDate} />}
      </Card>
      {overriddenValues !== '' && (
        <Notice
          tone="warning"
          icon="warning"
          message={t('hallInput.statedOtherwise', { values: overriddenValues })}
        />
      )}
    </>
  );
}
