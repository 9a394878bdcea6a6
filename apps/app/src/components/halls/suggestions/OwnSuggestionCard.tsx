import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnHallSuggestion } from '@/api/generated/client';
import { Card, Tag, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/utils/format-date';
import { describeChange } from '@/utils/halls/describe-change';
import { SuggestionKindTag } from './SuggestionKindTag';

const STATUS_TAGS = {
  pending: { tone: 'neutral', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'error', icon: 'close' },
} as const;

type OwnSuggestionCardProps = { suggestion: OwnHallSuggestion; hasHallName?: boolean; onPress?: () => void };

export function OwnSuggestionCard({
  suggestion: { kind, status, observedOn, hallName, change },
  hasHallName = false,
  onPress,
}: OwnSuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = change && describeChange(t, change);
  return (
    <Card testID="own-suggestion" onPress={onPress} className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Tag {...STATUS_TAGS[status]} label={t(`mySuggestions.${status}`)} />
        <SuggestionKindTag kind={kind} />
        <Text variant="caption" color="textTertiary" className="grow text-right">
          {formatDate(parseISO(observedOn), language)}
        </Text>
      </View>
      {hasHallName && <Text variant="label">{hallName}</Text>}
      {Boolean(description) && (
        <Text variant="bodySmall" color="textSecondary">
          {description}
        </Text>
      )}
    </Card>
  );
}
