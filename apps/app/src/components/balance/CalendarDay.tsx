import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui';
import { getSignColor, getTranslucentColor } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { formatCompactYen } from '@/utils/balance/format-compact-yen';
import { formatCalendarDate } from '@/utils/calendar';
import { formatSignedYen } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

type CalendarDayProps = {
  date: string;
  /** Undefined for a day without sessions. */
  balanceYen: number | undefined;
  today: string;
  onPress: () => void;
};

export function CalendarDay({ date, balanceYen, today, onPress }: CalendarDayProps): ReactElement {
  const language = useLanguage();
  const isToday = date === today;
  const hasSessions = balanceYen !== undefined;
  const color = getSignColor(balanceYen ?? 0);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        formatCalendarDate(date, 'PPP', language),
        hasSessions && formatSignedYen(balanceYen),
      )}
      disabled={date > today}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 items-center gap-0.5 rounded-lg border py-1 active:opacity-60',
        isToday ? 'border-secondary' : 'border-surface',
      )}
      style={{ backgroundColor: getTranslucentColor(color, hasSessions ? 0.14 : 0) }}
    >
      <Text
        variant={isToday ? 'labelTiny' : 'caption'}
        color={date <= today ? 'textPrimary' : 'textTertiary'}
      >
        {Number(date.slice(8))}
      </Text>
      {hasSessions && (
        <Text
          variant="numberTiny"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          className="tracking-tighter"
        >
          {formatCompactYen(balanceYen, language)}
        </Text>
      )}
    </Pressable>
  );
}
