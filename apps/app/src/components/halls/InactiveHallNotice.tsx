import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Button, Notice } from '@/components/ui';
import type { SuggestionTopic } from '@/hooks/halls/suggestions/use-hall-suggestion';

type InactiveHallNoticeProps = { hall: Hall; onSuggest: (topic: SuggestionTopic) => void };

/** Says that `hall` is closed or unconfirmed, with buttons that suggest its actual status. */
export function InactiveHallNotice({ hall: { isClosed }, onSuggest }: InactiveHallNoticeProps): ReactElement {
  const { t } = useTranslation();
  const topics = isClosed ? (['reopening'] as const) : (['reopening', 'closure'] as const);
  return (
    <Notice
      tone="warning"
      icon={isClosed ? 'ban' : 'help-circle'}
      title={t(isClosed ? 'errors.hall_closed' : 'halls.unconfirmedTitle')}
      message={t(isClosed ? 'hallSuggestions.closedBody' : 'halls.unconfirmedBody')}
    >
      <View className="flex-row flex-wrap gap-2">
        {topics.map((topic) => (
          <Button
            key={topic}
            variant="secondary"
            size="small"
            label={t(`hallSuggestions.${topic}`)}
            onPress={() => onSuggest(topic)}
            className="grow"
          />
        ))}
      </View>
    </Notice>
  );
}
