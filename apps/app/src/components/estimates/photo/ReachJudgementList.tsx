import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { useStoredEstimates } from '@/hooks/estimates/use-estimates';
import { useLanguage } from '@/hooks/use-language';
import { formatDateTime } from '@/utils/format-date';
import { formatGames } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { JUDGEMENT_TONES } from './ReachJudgementCard';

type ReachJudgementListProps = { sessionId: string };

/** Lists a session's judged photos, newest first. */
export function ReachJudgementList({ sessionId }: ReachJudgementListProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const rows = (useStoredEstimates(sessionId) ?? []).flatMap(({ id, createdAt, snapshot, reachJudgement }) =>
    reachJudgement ? (
      <ListRow
        key={id}
        icon="image"
        tone={JUDGEMENT_TONES[reachJudgement]}
        title={t(`photo.${reachJudgement}`)}
        description={joinDetails(formatGames(snapshot.games), formatDateTime(createdAt, language))}
        onPress={() => navigation.navigate('EstimateResult', { estimateId: id })}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <Card className="px-4 py-1">{rows}</Card> : null;
}
