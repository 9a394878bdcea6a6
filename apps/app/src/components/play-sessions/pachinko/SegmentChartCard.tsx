import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useCatalogBorder } from '@/hooks/play-sessions/use-border';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { listSpinSegments } from '@/utils/play-sessions/spin-rate';

const MAX_BAR_HEIGHT = 110;
const COLUMN_WIDTH = 27;

/** The screen's gutters and the card's padding. */
const HORIZONTAL_INSET = 66;

type SegmentChartCardProps = { session: PlaySession };

/** The spin rate of the newest segments that fit. Those above the border are highlighted. */
export function SegmentChartCard({ session }: SegmentChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const catalogBorder = useCatalogBorder(session);
  const border = session.borderSpinRate ?? catalogBorder ?? Infinity;
  const rates = listSpinSegments(session)
    .filter(({ costYen }) => costYen > 0)
    .slice(-Math.floor((width - HORIZONTAL_INSET) / COLUMN_WIDTH))
    .map(({ spinCount, costYen }) => Math.round((spinCount * 1000) / costYen));
  const maxRate = Math.max(1, ...rates);
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('pachinko.segments')}
      </Text>
      {rates.length === 0 ? (
        <Text variant="bodySmall" color="textTertiary">
          {t('pachinko.segmentsEmpty')}
        </Text>
      ) : (
        <View accessible role="img" aria-label={rates.join(', ')} className="flex-row items-end">
          {rates.map((rate, index) => (
            <View key={index} className="items-center" style={{ width: COLUMN_WIDTH }}>
              <Text variant="numberTiny" color="textSecondary" allowFontScaling={false}>
                {rate}
              </Text>
              <View
                className={clsx('w-[22px] rounded', rate > border ? 'bg-secondary' : 'bg-textTertiary/40')}
                style={{ height: 2 + (MAX_BAR_HEIGHT * rate) / maxRate }}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
