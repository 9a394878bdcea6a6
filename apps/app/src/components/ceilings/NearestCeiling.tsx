import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCeilingCount } from '@/i18n/catalog-labels';
import { joinDetails } from '@/utils/join-details';
import { formatCeilingRule } from '@/utils/play-sessions/count-labels';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getNearestSessionCeiling, getSessionCeilings } from '@/utils/play-sessions/session-ceilings';

type NearestCeilingProps = { session: PlaySession; model: SlotModel };

/** Shows the nearest ceiling beside a verdict. While no count is known, shows the first ceiling without a distance. */
export function NearestCeiling({ session, model }: NearestCeilingProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (model.ceilings.length === 0) return null;

  const nearest = getNearestSessionCeiling(session, model);
  const { ceiling, limit } = nearest ?? getSessionCeilings(session, model)[0];
  const heading = nearest
    ? `${t('ceilings.distance')} ${formatCeilingCount(ceiling, nearest.remaining, language)}`
    : t('ceilings.ceiling');
  return (
    <Text variant="labelTiny" color="onPrimaryContainer">
      {joinDetails(heading, formatCeilingRule(ceiling, limit, language))}
    </Text>
  );
}
