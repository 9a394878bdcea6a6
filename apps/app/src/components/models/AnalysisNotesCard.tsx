import { analyzeModel, getSettingLabel, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, SectionTitle, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatNumber } from '@/utils/format-number';
import { ValueRow } from './ValueRow';

/** The approximate maximum number of games between a hall's opening and closing time. */
const FULL_DAY_GAMES = 9000;

type AnalysisNotesCardProps = { model: SlotModel };

export function AnalysisNotesCard({ model }: AnalysisNotesCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rankedCounters, breakEvenSetting } = analyzeModel(model);
  if (rankedCounters.length === 0)
    return <Notice tone="warning" icon="hourglass-outline" message={t('models.noUsableCounter')} />;

  const [best] = rankedCounters;
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('models.analysis')}
      </Text>
      <View className="gap-1">
        <Text variant="heading" color="onPrimaryContainer">
          {t('models.bestCounter', { label: getCatalogLabel(best.counter, language) })}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('models.requiredGames', {
            games: formatNumber(best.requiredGames),
            low: getSettingLabel(model, Math.min(...model.settings)),
            high: getSettingLabel(model, Math.max(...model.settings)),
          })}
        </Text>
      </View>
      {rankedCounters.length > 1 && <SectionTitle title={t('models.counterStrength')} />}
      {rankedCounters.length > 1 &&
        rankedCounters.map(({ counter, requiredGames }) => (
          <ValueRow
            key={counter.key}
            label={getCatalogLabel(counter, language)}
            value={t('models.aboutGames', { games: formatNumber(requiredGames) })}
            progress={best.requiredGames / requiredGames}
            barColor={counter === best.counter ? 'primary' : 'secondary'}
          />
        ))}
      {best.requiredGames > FULL_DAY_GAMES && (
        <Notice tone="warning" icon="hourglass-outline" message={t('models.exceedsFullDay')} />
      )}
      {breakEvenSetting !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {t('models.breakEven', { setting: getSettingLabel(model, breakEvenSetting) })}
        </Text>
      )}
      <Text variant="caption" color="textTertiary">
        {t('models.analysisNote')}
      </Text>
    </Card>
  );
}
