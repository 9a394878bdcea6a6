import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiReportQueue } from '@/components/ai/AiReportQueue';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { ChipTabs, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useAccount } from '@/hooks/use-account';

const QUEUES = ['contentQueue', 'aiQueue'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('contentQueue');
  return (
    <Screen>
      <ScreenHeader title={t('moderation.title')} />
      {user?.role === 'moderator' ? (
        <>
          <ChipTabs
            options={QUEUES.map((value) => ({ value, label: t(`moderation.${value}`) }))}
            value={queue}
            onChange={setQueue}
          />
          {queue === 'contentQueue' ? <ReportQueue /> : <AiReportQueue />}
        </>
      ) : (
        <EmptyState icon="lock-closed" title={t('moderation.moderatorsOnly')} />
      )}
    </Screen>
  );
}
