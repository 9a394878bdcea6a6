import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardPack } from '@/api/generated/client';
import { Card, SectionTitle, Text } from '@/components/ui';
import { RARITIES_DESCENDING, RARITY_STYLES } from '@/constants/cards';

type OddsCardProps = { pack: CardPack };

export function OddsCard({ pack }: OddsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 p-4">
      <SectionTitle title={t('cards.odds')} />
      {RARITIES_DESCENDING.map((rarity) => (
        <View key={rarity} accessible className="flex-row items-center gap-2">
          <Text variant="wordmarkSmall" className="min-w-8" style={{ color: RARITY_STYLES[rarity].color }}>
            {rarity}
          </Text>
          <Text color="textSecondary" className="flex-1">
            {t(`cards.rarity${rarity}`)}
          </Text>
          <Text variant="number">{pack.rarityPercents[rarity]}%</Text>
        </View>
      ))}
      <Text variant="caption" color="textTertiary">
        {t('cards.oddsBody', { count: pack.cardsPerPack })}
      </Text>
    </Card>
  );
}
