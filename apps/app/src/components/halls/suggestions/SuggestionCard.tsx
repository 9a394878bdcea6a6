import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HallSuggestion } from '@/api/generated/client';
import { Button, Card, ListRow, Notice, Text } from '@/components/ui';
import { useSuggestionDecision } from '@/hooks/halls/suggestions/use-suggestion-queue';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import { ChangeComparison } from './ChangeComparison';
import { SuggestionKindTag } from './SuggestionKindTag';

type SuggestionCardProps = { suggestion: HallSuggestion };

export function SuggestionCard({
  suggestion: { id, observedOn, hall, change, mergedModels, isOutdated },
}: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { mutate, isPending, variables } = useSuggestionDecision(id);
  return (
    <Card testID="hall-suggestion" className="mt-3 gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SuggestionKindTag kind={change.kind} />
        <Text variant="caption" color="textTertiary">
          {formatDateWithWeekday(observedOn, language)}
        </Text>
      </View>
      {hall && (
        <ListRow
          title={hall.name}
          description={hall.address}
          onPress={() => navigation.navigate('Hall', { hallId: hall.id })}
        />
      )}
      {change.kind === 'newHall' && (
        <View className="py-2">
          <Text variant="label" selectable>
            {change.name}
          </Text>
          <Text variant="caption" color="textTertiary" selectable>
            {change.address}
          </Text>
        </View>
      )}
      <ChangeComparison hall={hall} change={change} mergedModels={mergedModels} />
      {isOutdated && <Notice tone="warning" icon="time" message={t('hallSuggestions.outdated')} />}
      <View className="flex-row gap-2 pt-1">
        {(['reject', 'approve'] as const).map((decision) => (
          <Button
            key={decision}
            variant={decision === 'approve' ? 'primary' : 'secondary'}
            size="small"
            label={t(`hallSuggestions.${decision}`)}
            onPress={() => mutate(decision)}
            isLoading={isPending && variables === decision}
            isDisabled={isPending && variables !== decision}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
