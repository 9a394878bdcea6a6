import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardPack } from '@/api/generated/client';
import { Card, ProgressBar, Stat } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { countOwnedCards } from '@/utils/cards/card-collection';
import { formatNumber } from '@/utils/format-number';

type SeriesSummaryProps = { pack: CardPack };

export function SeriesSummary({ pack }: SeriesSummaryProps): ReactElement {
  const { t } = useTranslation();
  const ownedCount = countOwnedCards(pack);
  const isComplete = ownedCount === pack.cards.length;
  const tone = isComplete ? 'warning' : 'secondary';
  return (
    <Card tone={tone}>
      <View className="flex-row flex-wrap justify-between gap-3">
        <Stat
          label={t(isComplete ? 'cards.complete' : 'cards.collected')}
          value={`${ownedCount}/${pack.cards.length}`}
          variant="numberMedium"
        />
        <Stat
          label={t('cards.stock')}
          value={`${formatNumber(pack.stockLeft)}/${formatNumber(pack.stockTotal)}`}
          className="items-end"
        />
      </View>
      <ProgressBar progress={ownedCount / pack.cards.length} color={COLORS[tone]} height={6} />
    </Card>
  );
}
