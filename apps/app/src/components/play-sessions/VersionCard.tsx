import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, Text } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatDateTime } from '@/utils/format-date';
import { formatNumber } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { formatTotals } from '@/utils/play-sessions/format-totals';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type VersionCardProps = {
  title: string;
  session: PlaySession;
  otherVersion?: PlaySession;
  children?: ReactNode;
};

/** One version of a sync conflict. Its hall, unit, notes and tags appear only where `otherVersion` differs. */
export function VersionCard({ title, session, otherVersion, children }: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { counters } = useMachine(session);
  const { koyaku, unit } = session;
  const details = joinDetails(
    ...counters
      .filter(({ key }) => key in koyaku)
      .map((counter) => `${getCatalogLabel(counter, language)} ${formatNumber(koyaku[counter.key])}`),
    unit !== null && unit !== otherVersion?.unit && t('playSessions.unitLabel', { unit }),
    ...(['hallName', 'machineNotes', 'hallNotes', 'memo'] as const).map(
      (field) => session[field] !== otherVersion?.[field] && session[field],
    ),
    ...(session.tags ?? []).filter((tag) => !otherVersion?.tags?.includes(tag)),
  );

  return (
    <Card tone="info" className="gap-2 p-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{title}</Text>
          <BalanceText yen={calculateBalance(session).balanceYen} />
        </View>
        <Text variant="numberSmall">{formatTotals(session, counters, language)}</Text>
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {t('syncConflicts.changedAt', { time: formatDateTime(session.updatedAt, language) })}
        </Text>
      </View>
      {children}
    </Card>
  );
}
