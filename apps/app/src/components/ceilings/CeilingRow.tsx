import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCeilingCount, getCeilingName } from '@/i18n/catalog-labels';
import { formatCeilingRule, getProgressLabel } from '@/utils/play-sessions/count-labels';
import type { CeilingStatus } from '@/utils/play-sessions/session-ceilings';

type CeilingRowProps = {
  status: CeilingStatus;
  isDisabled: boolean;
  onIncrement: () => void;
  onEdit: () => void;
};

export function CeilingRow({
  status: { ceiling, limit, distance },
  isDisabled,
  onIncrement,
  onEdit,
}: CeilingRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isTapped = ceiling.countUnit === 'cycles' || ceiling.countUnit === 'koyaku';
  return (
    <View className="min-h-6 flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" color="textTertiary" className="max-w-full">
          {getCeilingName(ceiling, language)}
          {'  '}
          <Text variant="caption" color="textSecondary">
            {formatCeilingRule(ceiling, limit, language)}
          </Text>
        </Text>
        {distance && (
          <Text variant="labelSmall">
            {t('ceilings.remaining', { amount: formatCeilingCount(ceiling, distance.remaining, language) })}
          </Text>
        )}
      </View>
      {ceiling.countUnit === 'points' && (
        <IconButton icon="keypad" label={getProgressLabel(ceiling, language)} onPress={onEdit} />
      )}
      {isTapped && (
        <Button
          variant="secondary"
          size="small"
          label="+1"
          accessibilityLabel={`${getProgressLabel(ceiling, language)} +1`}
          isDisabled={isDisabled}
          isRepeatable
          onPress={onIncrement}
          className="min-w-11"
        />
      )}
    </View>
  );
}
