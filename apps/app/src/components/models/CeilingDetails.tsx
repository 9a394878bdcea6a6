import type { Ceiling } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCeilingCount, getCeilingName, getCeilingReward } from '@/i18n/catalog-labels';

type CeilingDetailsProps = { ceiling: Ceiling };

export function CeilingDetails({ ceiling }: CeilingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { limit, resetLimit, afterRegLimit, hasPlusAlpha, sourceCount } = ceiling;

  function formatLimit(count: number): string {
    return formatCeilingCount(ceiling, count, language) + (hasPlusAlpha ? '+α' : '');
  }

  return (
    <View accessible className="gap-1.5 border-t border-border py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="labelSmall" color="textSecondary">
          {getCeilingName(ceiling, language)}
        </Text>
        <Text variant="numberMedium" color="onPrimaryContainer">
          {formatLimit(limit)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag
          tone="secondary"
          label={t('models.ceilingReward', { reward: getCeilingReward(ceiling, language) })}
        />
        {resetLimit !== undefined && (
          <Tag label={t('models.resetLimit', { limit: formatLimit(resetLimit) })} />
        )}
        {afterRegLimit !== undefined && (
          <Tag label={t('models.afterRegLimit', { limit: formatLimit(afterRegLimit) })} />
        )}
        {sourceCount === 1 && <Tag tone="warning" label={t('models.singleSource')} />}
      </View>
    </View>
  );
}
