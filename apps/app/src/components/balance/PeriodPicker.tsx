import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipTabs, IconButton, Text } from '@/components/ui';
import { usePeriodLabel } from '@/hooks/balance/use-period-label';
import { getFirstDate, getMonthPeriod, PERIOD_UNITS, shiftPeriod, type Period } from '@/utils/balance/period';

type PeriodPickerProps = { period: Period; today: string; onChange: (period: Period) => void };

export function PeriodPicker({ period, today, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const nextPeriod = shiftPeriod(period, 1);
  return (
    <View>
      <ChipTabs
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`balance.${value}Tab`) }))}
        value={period.unit}
        onChange={(unit) => onChange({ ...getMonthPeriod(today), unit })}
      />
      <View className="min-h-12 flex-row items-center pl-4 pr-2">
        <Text role="heading" aria-live="polite" variant="heading" className="flex-1">
          {getPeriodLabel(period)}
        </Text>
        {period.unit !== 'all' && (
          <>
            <IconButton
              icon="chevron-back"
              isRepeatable
              label={t('balance.previous')}
              onPress={() => onChange(shiftPeriod(period, -1))}
            />
            <IconButton
              icon="chevron-forward"
              isRepeatable
              label={t('balance.next')}
              isDisabled={getFirstDate(nextPeriod) > today}
              onPress={() => onChange(nextPeriod)}
            />
          </>
        )}
      </View>
    </View>
  );
}
