import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionQueue } from '@/components/halls/suggestions/SuggestionQueue';
import { AiReportQueue } from '@/components/moderation/AiReportQueue';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { ChipTabs, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';

const QUEUES = [
  { labelKey: 'moderation.contentQueue', Component: ReportQueue },
  { labelKey: 'hallSuggestions.queue', Component: SuggestionQueue },
  { labelKey: 'moderation.aiQueue', Component: AiReportQueue },
] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>(QUEUES[0]);
  return (
    <Screen>
      <ScreenHeader title={t('moderation.title')} />
      {user?.role === 'moderator' ? (
        <>
          <ChipTabs
            options={QUEUES.map((value) => ({ value, label: t(value.labelKey) }))}
            value={queue}
            onChange={setQueue}
          />
          <queue.Component />
        </>
      ) : (
        <EmptyState
          icon="lock-closed"
          title={t('moderation.moderatorsOnly')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
