import type { PlayTips } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { getFirstReel } from '@/utils/models/reel-instructions';
import { ReelDiagram } from './ReelDiagram';

type PlayTipsCardProps = { playTips: PlayTips };

function renderTip(text: string): ReactElement {
  return (
    <Text variant="bodySmall" color="textSecondary">
      {text}
    </Text>
  );
}

export function PlayTipsCard({ playTips }: PlayTipsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    stopOrder,
    aimSymbol,
    sideLampAimSymbol,
    watermelonAimReels = [],
    watermelonLabelJa = 'スイカ',
  } = playTips;
  return (
    <Card className="gap-2 p-4">
      <Text role="heading" variant="label" className="pb-1">
        {t('models.playTips')}
      </Text>
      {stopOrder && <ReelDiagram playTips={playTips} />}
      {stopOrder && renderTip(t(`models.${stopOrder}`))}
      {aimSymbol &&
        renderTip(
          aimSymbol === 'none'
            ? t('models.noAiming')
            : t('models.aimFirstReel', {
                reel: t(`models.${getFirstReel(playTips)}Reel`),
                symbol: t(`models.${aimSymbol}`),
              }),
        )}
      {watermelonAimReels.length > 0 &&
        renderTip(
          t('models.aimWatermelon', {
            reel: t(
              watermelonAimReels.length === 1 ? `models.${watermelonAimReels[0]}Reel` : 'models.otherReels',
            ),
            symbol: getCatalogLabel({ labelJa: watermelonLabelJa }, language),
          }),
        )}
      {playTips.hasOrderPenalty && (
        <Notice tone="warning" icon="warning-outline" message={t('models.orderPenalty')} />
      )}
      {sideLampAimSymbol && (
        <ReelDiagram playTips={{ aimSymbol: sideLampAimSymbol, watermelonAimReels: ['center', 'right'] }} />
      )}
      {sideLampAimSymbol &&
        sideLampAimSymbol !== 'none' &&
        renderTip(t('models.aimSideLamp', { symbol: t(`models.${sideLampAimSymbol}`) }))}
      {playTips.hasBonusTechnique && renderTip(t('models.bonusTechnique'))}
    </Card>
  );
}
