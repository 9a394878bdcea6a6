import { MAX_CHECKIN_DISTANCE_M, MAX_POSITION_CORRECTION_M } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall } from '@/api/generated/client';
import { PositionSheet } from '@/components/halls/suggestions/PositionSheet';
import { BottomSheet, Button, Card, ListRow, Notice, Stat, Text } from '@/components/ui';
import type { CheckinOutcome } from '@/hooks/cards/use-checkin';
import { formatDistance } from '@/utils/format-distance';

type TooFarSheetProps = {
  hall: Hall;
  outcome: Extract<CheckinOutcome, { type: 'tooFar' }>;
  onRetry: () => void;
  onClose: () => void;
};

/** Explains a check-in that the server rejected with too_far_from_hall. */
export function TooFarSheet({ hall, outcome, onRetry, onClose }: TooFarSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isCorrectingPosition, setIsCorrectingPosition] = useState(false);
  if (isCorrectingPosition) return <PositionSheet hall={hall} onClose={onClose} />;

  const distance = formatDistance(outcome.distanceM);
  const limit = formatDistance(MAX_CHECKIN_DISTANCE_M);
  return (
    <BottomSheet
      title={t('errors.too_far_from_hall')}
      onClose={onClose}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <Card tone="warning" className="flex-row gap-3 p-4">
        <Stat
          label={t('missions.distanceLabel')}
          value={distance}
          variant="numberLarge"
          color="warning"
          className="flex-1"
        />
        <Stat label={t('missions.rangeLabel')} value={limit} variant="numberLarge" className="flex-1" />
      </Card>
      <Text color="textSecondary">{t('missions.distance', { hallName: hall.name, distance, limit })}</Text>
      {hall.isLocationApproximate && <Notice message={t('missions.approximate')} />}
      {outcome.distanceM <= MAX_POSITION_CORRECTION_M && (
        <Card className="px-4 py-1">
          <ListRow
            icon="locate"
            tone="info"
            title={t('hallSuggestions.insideHall')}
            description={t('hallSuggestions.positionHint')}
            onPress={() => setIsCorrectingPosition(true)}
          />
        </Card>
      )}
    </BottomSheet>
  );
}
