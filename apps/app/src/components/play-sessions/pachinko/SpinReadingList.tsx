import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Button, ListSection, Tag, Text } from '@/components/ui';
import { useMedalFormat } from '@/hooks/play-sessions/use-session-labels';
import { formatNumber, formatYen } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { SpinReading } from '@/utils/play-sessions/spin-rate';

const PAGE_SIZE = 5;

type SpinReadingListProps = { readings: SpinReading[]; onEdit: (index: number) => void };

/** Newest first. */
export function SpinReadingList({ readings, onEdit }: SpinReadingListProps): ReactElement {
  const { t } = useTranslation();
  const formatBalls = useMedalFormat('pachinko');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <ListSection title={t('pachinko.readings')}>
      {[...readings.entries()]
        .slice(-shownCount)
        .reverse()
        .map(([index, { type, displayedSpins, investment, heldBalls }]) => (
          <Pressable
            key={index}
            role="button"
            onPress={() => onEdit(index)}
            className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2 py-1 active:opacity-60"
          >
            <Text variant="labelSmall">
              {t('pachinko.spinCount', { spins: formatNumber(displayedSpins) })}
            </Text>
            {type !== 'spins' && (
              <Tag tone={type === 'jackpot' ? 'primary' : 'secondary'} label={t(`pachinko.${type}`)} />
            )}
            <Text variant="caption" color="textSecondary" className="grow text-right">
              {joinDetails(formatYen(investment), heldBalls > 0 && formatBalls(heldBalls))}
            </Text>
          </Pressable>
        ))}
      {shownCount < readings.length && (
        <Button
          variant="plain"
          size="small"
          label={t('pachinko.showEarlier')}
          onPress={() => setShownCount(shownCount + 4 * PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
