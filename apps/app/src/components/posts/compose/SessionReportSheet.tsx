import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, EmptyState, ListRow, Text } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useLanguage } from '@/hooks/use-language';
import { useGroupRecords } from '@/hooks/use-records';
import { estimateCollection, getEstimateGroup } from '@/stores/estimates/estimates';
import { formatDateTime } from '@/utils/format-date';
import { formatGames } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionReport, type SessionReport } from '@/utils/posts/session-report';

/** The sheet lists only this many of the newest sessions. An older one can be posted from its own screen. */
const RECENT_SESSION_COUNT = 20;

type SessionRowProps = { session: PlaySession; onPress: () => void };

function SessionRow({ session, onPress }: SessionRowProps): ReactElement {
  const language = useLanguage();
  const { name } = useMachine(session);
  const description = joinDetails(
    formatDateTime(session.startedAt, language),
    formatGames(session.games),
    session.hallName,
  );
  return (
    <ListRow icon="stats-chart" tone="primary" title={name} description={description} onPress={onPress} />
  );
}

type SessionReportSheetProps = { onSelect: (report: SessionReport) => void; onClose: () => void };

export function SessionReportSheet({ onSelect, onClose }: SessionReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const models = useModels();
  const sessions = (useRecentSessions() ?? []).slice(0, RECENT_SESSION_COUNT);
  const estimates = useGroupRecords(
    estimateCollection,
    sessions.map(({ id }) => getEstimateGroup(id)),
  );
  const rows = sessions.flatMap((session) => {
    const report = createSessionReport(session, models, estimates);
    return report ? [<SessionRow key={session.id} session={session} onPress={() => onSelect(report)} />] : [];
  });

  return (
    <BottomSheet title={t('compose.playReport')} onClose={onClose}>
      <Text variant="bodySmall" color="textTertiary">
        {t('compose.playReportBody')}
      </Text>
      {rows.length > 0 ? (
        <View>{rows}</View>
      ) : (
        <EmptyState
          icon="stats-chart"
          title={t('compose.noSessionsTitle')}
          message={t('compose.noSessionsBody')}
        />
      )}
    </BottomSheet>
  );
}
