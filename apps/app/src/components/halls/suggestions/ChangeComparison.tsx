import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HallSuggestion } from '@/api/generated/client';
import { formatNumber } from '@/utils/format-number';
import { ComparisonTable } from './ComparisonTable';
import { ModelsComparison } from './ModelsComparison';
import { PositionComparison } from './PositionComparison';

type ChangeComparisonProps = Pick<HallSuggestion, 'hall' | 'change' | 'mergedModels'>;

/** Shows the hall's current values beside the suggested ones. */
export function ChangeComparison({ hall, change, mergedModels }: ChangeComparisonProps): ReactElement {
  const { t } = useTranslation();
  const formatStatus = (isClosed?: boolean): string =>
    t(isClosed ? 'hallSuggestions.closed' : 'hallSuggestions.operating');
  const formatCount = (count?: number | null): string | undefined =>
    typeof count === 'number' ? t('halls.units', { units: formatNumber(count) }) : undefined;

  switch (change.kind) {
    case 'hours': {
      const rows = (['openTime', 'closeTime'] as const).map((name) => ({
        label: t(`hallSuggestions.${name}`),
        current: hall?.[name],
        suggested: change[name],
      }));
      return <ComparisonTable rows={rows} />;
    }
    case 'machineCounts': {
      const rows = (['slot', 'pachinko'] as const).flatMap((kind) => {
        const suggested = formatCount(change[`${kind}Count`]);
        return suggested
          ? { label: t(`playSessions.${kind}`), current: formatCount(hall?.[`${kind}Count`]), suggested }
          : [];
      });
      return <ComparisonTable rows={rows} />;
    }
    case 'closure': {
      const row = {
        label: t('hallSuggestions.status'),
        current: formatStatus(hall?.isClosed),
        suggested: formatStatus(change.isClosed),
        isRemoval: change.isClosed,
      };
      return <ComparisonTable rows={[row]} />;
    }
    case 'installedModels':
      return (
        <ModelsComparison
          currentModels={hall?.installedModels ?? []}
          suggestedModels={mergedModels ?? change.installedModels}
        />
      );
    case 'position':
    case 'newHall':
      return <PositionComparison hall={hall} change={change} />;
  }
}
